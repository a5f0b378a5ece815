import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Section, SectionHeader, TextField } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useLayout } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useServices';
import type { ImportCandidate, ImportPreview } from '../../../services/servers/importPreview';
import { importServers } from '../../../services/servers/importServers';
import { READABLE_WIDTH, spacing } from '../../../theme';
import { ERROR_MESSAGES } from '../../../utils/errors/errorMessages';
import { formatCount } from '../../../utils/format';
import { CandidateRow } from './CandidateRow';
import { IdentityFileFields } from './IdentityFileFields';
import { ImportWarnings } from './ImportWarnings';
import { useImportChoices, type ImportChoicesState } from './useImportChoices';

interface HeaderProps {
  preview: ImportPreview;
  choices: ImportChoicesState;
  showsErrors: boolean;
}

function PreviewHeader({ preview, choices, showsErrors }: HeaderProps): ReactNode {
  const { candidates } = preview;
  const hasSelection = choices.newCandidates.length > 0;
  const selectionButton = choices.savedServers.size < candidates.length && (
    <Button
      label={hasSelection ? 'Select none' : 'Select all'}
      variant="accent"
      isCompact
      onPress={() => choices.setSelectedCandidates(new Set(hasSelection ? [] : candidates))}
      style={styles.selectionButton}
    />
  );
  return (
    <View style={styles.header}>
      {(hasSelection || choices.needsUsername) && (
        <Section title="Sign in" isForm>
          {choices.needsUsername && (
            <TextField
              label="Username"
              hint="For hosts without a User line. On your computer, ssh uses your account’s name."
              errorMessage={showsErrors ? choices.usernameErrorMessage : null}
              value={choices.usernameText}
              onChangeText={choices.setUsernameText}
            />
          )}
          <IdentityFileFields choices={choices} />
        </Section>
      )}
      <ImportWarnings preview={preview} />
      {candidates.length > 0 ? (
        <SectionHeader
          title={`${formatCount(candidates.length, 'server')} found`}
          accessory={selectionButton}
        />
      ) : (
        <Notice tone="neutral" icon={SearchX} {...ERROR_MESSAGES.sshConfigHasNoHosts} />
      )}
    </View>
  );
}

interface Props {
  preview: ImportPreview;
  onImported(serverCount: number): void;
}

export function PreviewStep({ preview, onImported }: Props): ReactNode {
  const services = useServices();
  const { screenMargin } = useLayout();
  const choices = useImportChoices(preview.candidates);
  const [showsErrors, setShowsErrors] = useState(false);
  const listRef = useRef<FlashListRef<ImportCandidate>>(null);
  const newCount = choices.newCandidates.length;

  const [handleImport, isImporting] = useAsyncAction(async () => {
    if (choices.usernameErrorMessage !== undefined) {
      setShowsErrors(true);
      listRef.current?.scrollToTop({ animated: true });
      return;
    }
    onImported((await importServers(services, preview.candidates, choices)).length);
  });

  return (
    <View style={styles.column}>
      <FlashList
        ref={listRef}
        data={preview.candidates}
        extraData={choices}
        keyExtractor={candidate => candidate.routeKey}
        renderItem={({ item }) => <CandidateRow candidate={item} choices={choices} />}
        ListHeaderComponent={
          <PreviewHeader preview={preview} choices={choices} showsErrors={showsErrors} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ paddingHorizontal: screenMargin }}
      />
      <Button
        label={newCount > 0 ? `Import ${formatCount(newCount, 'server')}` : 'Nothing to import'}
        variant="primary"
        isDisabled={newCount === 0}
        isLoading={isImporting}
        onPress={handleImport}
        style={[styles.importButton, { marginHorizontal: screenMargin }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  header: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  selectionButton: { marginVertical: -spacing.xs, marginRight: -spacing.md },
  importButton: { marginVertical: spacing.md },
});
