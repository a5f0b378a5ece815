import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { spacing, TOUCH_TARGET } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';
import { useDefaultProvider } from './useDefaultProvider';

/** Shows the default provider and its model, and lets the user choose another. */
export function ProviderSwitcher(): ReactNode {
  const { aiProviders } = useServices();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const defaultProvider = useDefaultProvider();

  function handlePress(event: GestureResponderEvent): void {
    if (!defaultProvider) {
      navigation.navigate('ProviderEditor', {});
      return;
    }
    const providerItems = aiProviders.records.listRecords().map(({ id, label, model }) => ({
      label,
      detail: model,
      isChecked: id === defaultProvider.id,
      onSelect: () => aiProviders.setDefaultProvider(id).catch(dialogs.showError),
    }));
    const settingsItem = {
      label: 'Manage providers',
      icon: Settings,
      onSelect: () => navigation.navigate('SettingsSection', { sectionId: 'providers' }),
    };
    dialogs.showMenu({
      title: 'AI provider',
      items: [...providerItems, settingsItem],
      anchor: event.nativeEvent,
    });
  }

  return (
    <Touchable
      accessibilityHint="Changes the AI provider"
      onPress={handlePress}
      style={styles.switcher}
    >
      <AppText
        variant="footnoteStrong"
        color={defaultProvider ? 'foregroundSecondary' : 'primary'}
        numberOfLines={1}
        style={styles.label}
      >
        {defaultProvider
          ? `${defaultProvider.label} · ${defaultProvider.model}`
          : 'Set up a provider'}
      </AppText>
      {defaultProvider && <Icon icon={ChevronDown} size={14} color="foregroundTertiary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
