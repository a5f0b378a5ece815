import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ServerIcon from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDefaultProvider } from '../../../components/ai/useDefaultProvider';
import { UnreadableRecordsNotice } from '../../../components/sync/UnreadableRecordsNotice';
import {
  Button,
  EmptyState,
  Fill,
  ListRow,
  MenuButton,
  Row,
  ScreenScrollView,
  Section,
  StatusBadge,
} from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRecords } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import { getOrigin } from '../../../services/ai/providers/baseUrl';
import { spacing } from '../../../theme';
import type { AiProvider } from '../../../types/ai';
import { useDeleteProvider } from './useDeleteProvider';

export function useProvidersSummary(): string {
  const provider = useDefaultProvider();
  return provider ? `${provider.label} · ${provider.model}` : 'Not set up';
}

function ProviderRow({
  provider,
  isDefault,
}: {
  provider: AiProvider;
  isDefault: boolean;
}): ReactNode {
  const { aiProviders } = useServices();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const deleteProvider = useDeleteProvider();
  const openEditor = (): void => navigation.navigate('ProviderEditor', { providerId: provider.id });
  const host = getOrigin(provider.baseUrl).replace(/^https?:\/\//, '');
  return (
    <Row gap={0} style={styles.row}>
      <Fill>
        <ListRow
          title={provider.label}
          subtitle={`${provider.model} · ${host}`}
          icon={provider.kind === 'compatible' ? ServerIcon : Cloud}
          tone={provider.kind === 'compatible' ? 'violet' : 'info'}
          accessory={null}
          onPress={openEditor}
        />
      </Fill>
      {isDefault && <StatusBadge label="Default" tone="primary" />}
      <MenuButton
        accessibilityLabel={`Actions for ${provider.label}`}
        title={provider.label}
        items={[
          {
            label: 'Use by default',
            icon: Star,
            isDisabled: isDefault,
            onSelect: () => aiProviders.setDefaultProvider(provider.id).catch(dialogs.showError),
          },
          { label: 'Edit or test', icon: Pencil, onSelect: openEditor },
          {
            label: 'Delete',
            icon: Trash,
            isDestructive: true,
            onSelect: () => deleteProvider(provider),
          },
        ]}
      />
    </Row>
  );
}

export function ProvidersPane(): ReactNode {
  const { aiProviders } = useServices();
  const navigation = useAppNavigation();
  const providers = useRecords(aiProviders.records);
  const defaultProvider = useDefaultProvider();
  const addButton = (
    <Button
      label="Add provider"
      variant="primary"
      icon={Plus}
      onPress={() => navigation.navigate('ProviderEditor', {})}
    />
  );
  const unreadableNotice = <UnreadableRecordsNotice collection={aiProviders.records} />;

  if (providers.length === 0) {
    return (
      <EmptyState
        icon={Sparkles}
        title="No AI provider yet"
        message="Add OpenAI, Anthropic or a model server of your own to get help with commands, output and problems."
      >
        {addButton}
        {unreadableNotice}
      </EmptyState>
    );
  }
  return (
    <ScreenScrollView>
      {unreadableNotice}
      <Section title="Providers">
        {providers.map(provider => (
          <ProviderRow
            key={provider.id}
            provider={provider}
            isDefault={provider === defaultProvider}
          />
        ))}
      </Section>
      {addButton}
      <Section title="What a provider sees">
        <ListRow
          title="You agree first"
          subtitle="You see the exact text before the first request, and can view it after each one."
          icon={Hand}
          tone="neutral"
        />
        <ListRow
          title="Secrets are hidden"
          subtitle="Passwords, tokens and private keys that Rackside recognises are removed on this device."
          icon={EyeOff}
          tone="neutral"
        />
        <ListRow
          title="No access to your servers"
          subtitle="A provider can only suggest commands. Nothing runs until you tap Run."
          icon={ShieldCheck}
          tone="neutral"
        />
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
});
