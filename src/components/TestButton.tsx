import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { AppText, Button, Fill, Row, Spinner } from './ui';

interface Props {
  label: string;
  progressText: string;
  isRunning: boolean;
  onStart(): void;
  onStop(): void;
}

/** Starts the test of a form's values, and shows its progress with Stop. */
export function TestButton({ label, progressText, isRunning, onStart, onStop }: Props): ReactNode {
  if (!isRunning) {
    return <Button label={label} icon={PlugZap} onPress={() => onStart()} />;
  }
  return (
    <Row>
      <Spinner />
      <Fill>
        <AppText color="foregroundSecondary">{progressText}</AppText>
      </Fill>
      <Button label="Stop" accessibilityLabel="Stop test" onPress={() => onStop()} />
    </Row>
  );
}
