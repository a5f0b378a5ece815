import Import from 'lucide-react-native/icons/import';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddKeySheet } from '../../components/keys/AddKeySheet';
import type { KeySource } from '../../components/keys/useAddKeyForm';
import { UnreadableRecordsNotice } from '../../components/sync/UnreadableRecordsNotice';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenScrollView,
  Section,
  TitleBar,
  TwoPane,
} from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { DrawerButton } from '../../navigation/NavigationButtons';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import type { SshKey } from '../../types/sshKey';
import { KeyDetail } from './KeyDetail';
import { KeyRow } from './KeyRow';

function NoKeys({ onAdd }: { onAdd(source: KeySource): void }): ReactNode {
  return (
    <EmptyState
      icon={KeyRound}
      title="No keys yet"
      message="A key logs you in without a password. Generate one, or bring one that you already use."
    >
      <Button
        label="Generate a key"
        variant="primary"
        icon={Plus}
        onPress={() => onAdd('generate')}
      />
      <Button label="Import a key" icon={Import} onPress={() => onAdd('paste')} />
    </EmptyState>
  );
}

export function KeysScreen({ navigation }: ScreenProps<'Keys'>): ReactNode {
  const { sshKeys } = useServices();
  const { isCompact } = useLayout();
  const [selectedKeyId, setSelectedKeyId] = useState<string | null>(null);
  const [addSheetSource, setAddSheetSource] = useState<KeySource | null>(null);
  const sortedKeys = [...useRecords(sshKeys)].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const detailKey = isCompact
    ? undefined
    : (sortedKeys.find(key => key.id === selectedKeyId) ?? sortedKeys.at(0));

  function showKey({ id }: SshKey): void {
    setSelectedKeyId(id);
    if (isCompact) {
      navigation.navigate('KeyDetail', { keyId: id });
    }
  }

  const addButton = (
    <IconButton
      icon={Plus}
      variant="accent"
      accessibilityLabel="Add key"
      onPress={() => setAddSheetSource('generate')}
    />
  );
  const list = (
    <Screen titleBar={<TitleBar title="Keys" leading={<DrawerButton />} trailing={addButton} />}>
      <UnreadableRecordsNotice collection={sshKeys} />
      {sortedKeys.length === 0 ? (
        <NoKeys onAdd={setAddSheetSource} />
      ) : (
        <ScreenScrollView contentContainerStyle={styles.list}>
          <Section>
            {sortedKeys.map(sshKey => (
              <KeyRow
                key={sshKey.id}
                sshKey={sshKey}
                isSelected={sshKey === detailKey}
                onPress={() => showKey(sshKey)}
              />
            ))}
          </Section>
        </ScreenScrollView>
      )}
    </Screen>
  );

  return (
    <>
      {detailKey ? (
        <TwoPane list={list} detail={<KeyDetail key={detailKey.id} sshKey={detailKey} />} />
      ) : (
        list
      )}
      {addSheetSource && (
        <AddKeySheet
          initialSource={addSheetSource}
          onAdded={showKey}
          onClose={() => setAddSheetSource(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
