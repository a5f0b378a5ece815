import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { CodeBlock } from '../../../components/code/CodeBlock';
import { AppText, Button, Sheet } from '../../../components/ui';
import { useCopyText } from '../../../hooks/useCopyText';
import { truncateMiddle } from '../../../services/ai/conversation/outgoingText';
import { convertToPlainText } from '../../../services/batch/outputText';
import type { ProbeResult, ProbeStatus } from '../../../services/diagnose/types';
import { OutputBox } from '../OutputBox';
import { PROBE_STATUSES } from './probeStatuses';

/** One Text view holds the output, and a much taller one is slow to draw. Copy takes all of it. */
const MAX_SHOWN_LENGTH = 16_000;

const STATUS_EXPLANATIONS: Partial<Record<ProbeStatus, string>> = {
  idle: 'This runs when you tap Diagnose. It changes nothing on the server.',
  running: 'Waiting for the server…',
  missing: 'This tool isn’t on the server. The other probes don’t depend on it.',
  denied: 'Your account can’t read all of this, so the output is incomplete.',
  timedOut: 'This took too long and was stopped.',
};

interface Props {
  result: ProbeResult;
  onClose(): void;
}

export function ProbeSheet({ result, onClose }: Props): ReactNode {
  const copyText = useCopyText();
  const { probe, status, stdout, stderr, exitCode, usedSudo } = result;
  const { label, tone, icon } = PROBE_STATUSES[status];
  const output = [stderr, stdout].map(convertToPlainText).filter(Boolean).join('\n');
  const explanation =
    STATUS_EXPLANATIONS[status] ?? (output ? null : 'The command printed nothing.');
  const facts = [label, usedSudo && 'with sudo', exitCode !== null && `exit code ${exitCode}`];
  return (
    <Sheet
      title={probe.title}
      subtitle={facts.filter(Boolean).join(' · ')}
      icon={icon}
      tone={tone}
      footer={output && <Button label="Copy output" icon={Copy} onPress={() => copyText(output)} />}
      onClose={onClose}
    >
      <CodeBlock code={probe.command} language="bash" canCopy />
      {explanation && (
        <AppText variant="detail" color="foregroundSecondary">
          {explanation}
        </AppText>
      )}
      {output !== '' && <OutputBox output={truncateMiddle(output, MAX_SHOWN_LENGTH)} />}
    </Sheet>
  );
}
