import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  CheckMark,
  Fill,
  IconTile,
  Row,
  StatusBadge,
  Touchable,
} from '../../../components/ui';
import type { ImportCandidate } from '../../../services/servers/importPreview';
import { toggleCandidate } from '../../../services/servers/importServers';
import { formatAddress } from '../../../services/ssh/hostIdentity';
import { spacing } from '../../../theme';
import { OS_FAMILIES } from '../osFamilies';
import type { ImportChoicesState } from './useImportChoices';

interface Props {
  candidate: ImportCandidate;
  choices: ImportChoicesState;
}

function CandidateDetails({ candidate, choices }: Props): ReactNode {
  const { name, username = choices.defaultUsername, jumpCandidate, needsProxyCommand } = candidate;
  const savedServer = choices.savedServers.get(candidate);
  const isImported = choices.selectedCandidates.has(candidate) && !savedServer;
  return (
    <>
      <IconTile icon={OS_FAMILIES.linux.icon} tone={isImported ? 'primary' : 'neutral'} />
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="monospaceSmall" color="foregroundTertiary">
          {username ? `${username}@${formatAddress(candidate)}` : formatAddress(candidate)}
        </AppText>
        {jumpCandidate && (
          <AppText variant="footnote" color="foregroundSecondary">
            Through {jumpCandidate.name}
          </AppText>
        )}
        {savedServer && savedServer.name !== name && (
          <AppText variant="footnote" color="foregroundSecondary">
            In your list as {savedServer.name}
          </AppText>
        )}
        {needsProxyCommand && !savedServer && (
          <AppText variant="footnote" color="statusWarning">
            Would connect without its ProxyCommand
          </AppText>
        )}
      </Fill>
    </>
  );
}

export function CandidateRow({ candidate, choices }: Props): ReactNode {
  const { selectedCandidates, savedServers, setSelectedCandidates } = choices;
  const isSelected = selectedCandidates.has(candidate);
  const details = <CandidateDetails candidate={candidate} choices={choices} />;
  return (
    <Card style={styles.card}>
      {savedServers.has(candidate) ? (
        <Row accessible style={styles.row}>
          {details}
          <StatusBadge label="Added" tone="neutral" />
        </Row>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => setSelectedCandidates(toggleCandidate(selectedCandidates, candidate))}
          style={styles.row}
        >
          {details}
          <CheckMark isChecked={isSelected} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
