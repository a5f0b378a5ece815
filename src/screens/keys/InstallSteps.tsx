import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Fill, Icon, Row, Section, Spinner } from '../../components/ui';
import type { InstallStep } from '../../services/keys/KeyInstaller';
import { spacing } from '../../theme';

export type StepStatus = 'waiting' | 'running' | 'done' | 'failed';

const STEPS: { step: InstallStep; title: string }[] = [
  { step: 'connect', title: 'Connect with the current login' },
  { step: 'append', title: 'Add the key to authorized_keys' },
  { step: 'verify', title: 'Log in with this key' },
];

const STATUS_ICONS: Record<StepStatus, ReactNode> = {
  waiting: <Icon icon={Circle} color="foregroundTertiary" />,
  running: <Spinner color="statusInfo" />,
  done: <Icon icon={CircleCheck} color="primary" />,
  failed: <Icon icon={CircleX} color="statusError" />,
};

interface Props {
  currentStep: InstallStep;
  currentStatus: StepStatus;
}

export function InstallSteps({ currentStep, currentStatus }: Props): ReactNode {
  const currentIndex = STEPS.findIndex(({ step }) => step === currentStep);

  function getStatus(index: number): StepStatus {
    if (index === currentIndex) {
      return currentStatus;
    }
    return index < currentIndex ? 'done' : 'waiting';
  }

  return (
    <Section>
      {STEPS.map(({ step, title }, index) => (
        <Row
          key={step}
          accessible
          aria-label={`${title}, ${getStatus(index)}`}
          gap={spacing.md}
          style={styles.step}
        >
          {STATUS_ICONS[getStatus(index)]}
          <Fill>
            <AppText color={index > currentIndex ? 'foregroundTertiary' : 'foreground'}>
              {title}
            </AppText>
          </Fill>
        </Row>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { padding: spacing.lg },
});
