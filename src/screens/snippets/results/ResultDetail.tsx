import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResultOutput } from '../../../components/code/ResultOutput';
import {
  AppText,
  Button,
  Card,
  Fill,
  IconButton,
  IconTile,
  Notice,
  Row,
  Sheet,
} from '../../../components/ui';
import { useCopyText } from '../../../hooks/useCopyText';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { useOpenTerminal } from '../../../hooks/useOpenTerminal';
import { useRecord } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import {
  buildExplainAttachment,
  describeResult,
  formatResultText,
} from '../../../services/batch/batchReport';
import { isUnfinished } from '../../../services/batch/batchRuns';
import { spacing } from '../../../theme';
import type { BatchItem, BatchResult } from '../../../types/batchRun';
import { STATUS_APPEARANCES } from './statusAppearance';
import { useResultOutput } from './useResultOutput';

/** The four buttons side by side, in points. */
const MIN_SINGLE_ROW_WIDTH = 480;

interface Props {
  item: BatchItem;
  /** Otherwise it is a card below the grid. */
  isSheet: boolean;
  onExplain(attachment: string): void;
  /** Missing while a run is in progress. */
  onRunAgain?(results: BatchResult[]): void;
  onClose(): void;
}

function getPlaceholder(result: BatchResult, output: string | null): string {
  if (output === null) {
    return 'Loading…';
  }
  return isUnfinished(result) ? 'No output yet' : 'No output';
}

function ResultBody({ item, isSheet, onExplain, onRunAgain }: Props): ReactNode {
  const { target, result } = item;
  const copyText = useCopyText();
  const openTerminal = useOpenTerminal();
  const server = useRecord(useServices().servers, target.serverId);
  const loadedOutput = useResultOutput(result.id);
  const output = loadedOutput ?? '';
  const resultText = formatResultText(result, output);
  const [actionsWidth, handleActionsLayout] = useMeasuredWidth();
  const hasTwoRows = isSheet || actionsWidth < MIN_SINGLE_ROW_WIDTH;
  const buttonProps = { isCompact: !isSheet, style: hasTwoRows && styles.halfButton };
  return (
    <>
      {result.error && (
        <Notice
          {...STATUS_APPEARANCES.failed}
          title={result.error.title}
          message={result.error.message}
        />
      )}
      {(output !== '' || !result.error) && (
        <ResultOutput
          output={output}
          placeholder={getPlaceholder(result, loadedOutput)}
          isStreaming={isUnfinished(result)}
        />
      )}
      <Row onLayout={handleActionsLayout} style={styles.actions}>
        <Button
          {...buttonProps}
          label="Explain"
          variant="tinted"
          icon={Sparkles}
          isDisabled={!server || (resultText === '' && !result.exitCode)}
          onPress={() => onExplain(buildExplainAttachment(item, output))}
        />
        {!hasTwoRows && <Fill />}
        <Button
          {...buttonProps}
          label="Copy"
          icon={Copy}
          isDisabled={resultText === ''}
          onPress={() => copyText(resultText)}
        />
        <Button
          {...buttonProps}
          label="Open terminal"
          icon={SquareTerminal}
          isDisabled={!server}
          onPress={() => openTerminal(target.serverId)}
        />
        <Button
          {...buttonProps}
          label="Run again"
          icon={RotateCw}
          isDisabled={!server || !onRunAgain}
          onPress={() => onRunAgain?.([result])}
        />
      </Row>
    </>
  );
}

export function ResultDetail(props: Props): ReactNode {
  const {
    item: { target, step, result },
    isSheet,
    onClose,
  } = props;
  const { icon, tone } = STATUS_APPEARANCES[result.status];
  if (isSheet) {
    return (
      <Sheet
        title={step.title}
        subtitle={`${target.name} · ${describeResult(result)}`}
        icon={icon}
        tone={tone}
        hasOwnList={result.startedAt !== null}
        onClose={onClose}
      >
        <View style={[styles.sheetBody, result.startedAt !== null && styles.fullSheetBody]}>
          <ResultBody {...props} />
        </View>
      </Sheet>
    );
  }
  return (
    <Card isPadded style={styles.card}>
      <Row gap={spacing.md} style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <Fill>
          <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
            {step.title} on {target.name}
          </AppText>
          <AppText variant="footnote" color="foregroundTertiary">
            {describeResult(result)}
          </AppText>
        </Fill>
        <IconButton icon={X} accessibilityLabel="Close result" onPress={onClose} />
      </Row>
      <ResultBody {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: '50%', marginHorizontal: spacing.xl, marginVertical: spacing.sm },
  header: { marginVertical: -spacing.xs, marginRight: -spacing.sm },
  sheetBody: { gap: spacing.md },
  fullSheetBody: { flex: 1, padding: spacing.lg },
  actions: { flexWrap: 'wrap' },
  halfButton: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs },
});
