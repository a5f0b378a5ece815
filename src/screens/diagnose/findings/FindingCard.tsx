import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PanelCard } from '../../../components/ai/PanelCard';
import { AppText, IconTile, Row } from '../../../components/ui';
import type { Finding } from '../../../services/diagnose/findings';
import { createThemedStyles, spacing, TONES } from '../../../theme';
import { BlockList } from './BlockList';
import { FixCard, type FixContext } from './FixCard';
import { SEVERITIES } from './severities';

interface Props {
  finding: Finding;
  context: FixContext;
}

function FindingHeader({ finding }: Pick<Props, 'finding'>): ReactNode {
  const styles = useStyles();
  const { severity, title, summary, evidence } = finding;
  const { tone, icon } = SEVERITIES[severity];
  return (
    <Row gap={spacing.md} style={styles.topAligned}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Row style={styles.topAligned}>
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color={TONES[tone].text} style={styles.severity}>
            {severity}
          </AppText>
        </Row>
        {summary !== '' && (
          <AppText variant="detail" color="foregroundSecondary" selectable>
            {summary}
          </AppText>
        )}
        {evidence.length > 0 && (
          <View style={styles.evidence}>
            <AppText variant="monospaceSmall" color="foregroundTertiary" selectable>
              {evidence.join('\n')}
            </AppText>
          </View>
        )}
      </View>
    </Row>
  );
}

/** One finding. Its first fix shares its card, and any other has a card inside. */
export function FindingCard({ finding, context }: Props): ReactNode {
  const { blocks } = finding;
  const firstFix = blocks.find(block => block.kind === 'command');
  const fixIndex = firstFix ? blocks.indexOf(firstFix) : blocks.length;
  const header = (
    <>
      <FindingHeader finding={finding} />
      <BlockList blocks={blocks.slice(0, fixIndex)} context={context} />
    </>
  );
  return (
    <View role="group" aria-label={finding.title}>
      {firstFix ? (
        <FixCard block={firstFix} context={context} header={header}>
          <BlockList blocks={blocks.slice(fixIndex + 1)} context={context} />
        </FixCard>
      ) : (
        <PanelCard isInSection>{header}</PanelCard>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
  title: { flex: 1 },
  severity: { marginTop: spacing.xxs },
  evidence: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderColor: colors.separator,
  },
}));
