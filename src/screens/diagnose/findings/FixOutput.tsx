import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CircleX from 'lucide-react-native/icons/circle-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ErrorNotice,
  Fill,
  Icon,
  Row,
  Separator,
  Spinner,
} from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { FixRun } from '../../../services/diagnose/FixRunner';
import { formatCount } from '../../../utils/format';
import { OutputBox } from '../OutputBox';

/** More lines than this would push the other findings far down. */
const COLLAPSED_LINE_COUNT = 12;

const OUTCOMES = {
  running: { label: 'Running…', icon: null, color: 'foregroundSecondary' },
  exited: { label: 'Finished', icon: CircleCheck, color: 'primary' },
  stopped: { label: 'Stopped', icon: CircleStop, color: 'foregroundSecondary' },
  failed: { label: 'Failed', icon: CircleX, color: 'statusError' },
} as const;

interface Props {
  run: FixRun;
  /** Whether `run.command` differs from the command that the model proposed. */
  wasEdited: boolean;
  canExplain: boolean;
  onStop(): void;
  onExplain(): void;
}

function CollapsibleOutput({ output }: { output: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const lines = output.split('\n');
  const earlierLines = formatCount(lines.length - COLLAPSED_LINE_COUNT, 'earlier line');
  return (
    <>
      {lines.length > COLLAPSED_LINE_COUNT && (
        <Button
          label={`${isExpanded ? 'Hide' : 'Show'} ${earlierLines}`}
          variant="accent"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <OutputBox output={isExpanded ? output : lines.slice(-COLLAPSED_LINE_COUNT).join('\n')} />
    </>
  );
}

export function FixOutput({ run, wasEdited, canExplain, onStop, onExplain }: Props): ReactNode {
  const { command, status, output, exitCode, error } = run;
  const { label, icon, color } = OUTCOMES[exitCode ? 'failed' : status];
  const outcome = exitCode === undefined ? label : `Exit code ${exitCode}`;
  const isRunning = status === 'running';
  useAnnouncement(label);
  return (
    <>
      <Separator />
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <Row style={styles.outcome}>
          {icon ? <Icon icon={icon} size={18} color={color} /> : <Spinner />}
          <Fill>
            <AppText variant="detailStrong" color={color}>
              {outcome}
            </AppText>
          </Fill>
          {isRunning && (
            <Button
              label="Stop"
              accessibilityLabel="Stop command"
              icon={Square}
              isIconFilled
              isCompact
              onPress={onStop}
            />
          )}
          {!isRunning && output !== '' && (
            <Button
              label="Explain"
              icon={Sparkles}
              isCompact
              isDisabled={!canExplain}
              onPress={onExplain}
            />
          )}
          {!isRunning && output === '' && (
            <AppText variant="footnote" color="foregroundTertiary">
              No output
            </AppText>
          )}
        </Row>
      )}
      {wasEdited && (
        <AppText variant="monospaceSmall" color="foregroundTertiary" selectable>
          $ {command}
        </AppText>
      )}
      {output !== '' && <CollapsibleOutput output={output} />}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { minHeight: 28 },
});
