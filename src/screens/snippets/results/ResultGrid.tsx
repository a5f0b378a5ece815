import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { AppText, Fill, Row } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { createThemedStyles, MAX_FONT_SCALE, radius, spacing } from '../../../theme';
import type { BatchRun, BatchStep, BatchTarget } from '../../../types/batchRun';
import { ResultCell } from './ResultCell';

const SERVER_COLUMN_WIDTH = 100;
/** Fits "Failed" and "offline" at the default text size. */
const MIN_CELL_WIDTH = 132;
const CELL_GAP = 6;

interface RowProps {
  target: BatchTarget;
  steps: BatchStep[];
  /** Otherwise the cells wrap below the server's name. */
  isTable: boolean;
  selectedResultId: string | null;
  onSelect(resultId: string): void;
}

const TargetRow = memo(function TargetRowView({
  target,
  steps,
  isTable,
  selectedResultId,
  onSelect,
}: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={CELL_GAP} style={[styles.cardRow, !isTable && styles.wrappedRow]}>
      <View style={isTable ? styles.serverColumn : styles.serverLine}>
        <AppText variant="bodyStrong">{target.name}</AppText>
        <AppText variant="footnote" color="foregroundTertiary" numberOfLines={1}>
          {target.hostname}
        </AppText>
      </View>
      {steps.map(step => {
        const result = target.results.find(({ snippetId }) => snippetId === step.snippetId);
        return (
          (result || isTable) && (
            <View key={step.snippetId} style={isTable ? styles.stepColumn : styles.wrappedCell}>
              {result && (
                <ResultCell
                  target={target}
                  step={step}
                  result={result}
                  isSelected={result.id === selectedResultId}
                  showsTitle={!isTable}
                  onPress={() => onSelect(result.id)}
                />
              )}
            </View>
          )
        );
      })}
    </Row>
  );
});

function ColumnHeaders({ steps }: { steps: BatchStep[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={CELL_GAP} style={[styles.cardRow, styles.headerRow]}>
      <AppText variant="footnoteStrong" color="foregroundSecondary" style={styles.serverColumn}>
        Server
      </AppText>
      {steps.map(({ snippetId, title }) => (
        <View key={snippetId} style={styles.stepColumn}>
          <AppText
            variant="footnoteStrong"
            color="foregroundSecondary"
            numberOfLines={2}
            style={styles.stepTitle}
          >
            {title}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

interface Props extends Pick<RowProps, 'selectedResultId' | 'onSelect'> {
  run: BatchRun;
  /** Scrolls with the grid, above it. */
  header: ReactElement;
}

/** A virtualized list whose header, rows and footer together draw one card. */
export function ResultGrid({
  run: { steps, targets },
  header,
  selectedResultId,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const { screenMargin } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const cellWidth = MIN_CELL_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const tableWidth = SERVER_COLUMN_WIDTH + steps.length * (CELL_GAP + cellWidth);
  const isTable = tableWidth <= width - 2 * (screenMargin + spacing.lg);
  return (
    <Fill onLayout={handleLayout}>
      <FlatList
        data={targets}
        keyExtractor={target => target.serverId}
        contentContainerStyle={[styles.content, { paddingHorizontal: screenMargin }]}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.cardTop} />
            {isTable && <ColumnHeaders steps={steps} />}
          </>
        }
        ListFooterComponent={<View style={styles.cardBottom} />}
        renderItem={({ item: target }) => (
          <TargetRow
            target={target}
            steps={steps}
            isTable={isTable}
            selectedResultId={selectedResultId}
            onSelect={onSelect}
          />
        )}
      />
    </Fill>
  );
}

const useStyles = createThemedStyles(colors => {
  const cardPart = {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
  };
  return {
    content: { paddingVertical: spacing.md },
    cardTop: {
      ...cardPart,
      height: radius.card,
      marginTop: spacing.md,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    cardRow: { ...cardPart, paddingHorizontal: spacing.lg - 1, paddingVertical: CELL_GAP / 2 },
    cardBottom: {
      ...cardPart,
      height: radius.card,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    headerRow: { paddingTop: 0, paddingBottom: spacing.sm },
    serverColumn: { flexGrow: 1, width: SERVER_COLUMN_WIDTH },
    stepColumn: { flexGrow: 1, flexShrink: 1, width: MIN_CELL_WIDTH },
    stepTitle: { paddingLeft: 10 },
    wrappedRow: {
      flexWrap: 'wrap',
      alignItems: 'stretch',
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    serverLine: { width: '100%' },
    wrappedCell: { flexGrow: 1, width: MIN_CELL_WIDTH },
  };
});
