import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Row, StatusBadge } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { PASSCODE_LENGTH } from '../../services/lock/passcodeHash';
import { createThemedStyles, spacing } from '../../theme';
import { Keypad, type KeypadAction } from './Keypad';

const COUNTDOWN_INTERVAL_MS = 500;
/** A phone in landscape is lower, and shows the keypad beside the prompt. */
const MIN_HEIGHT_FOR_ONE_COLUMN = 500;

function useAttemptDelaySec(): number {
  const { appLock, platform } = useServices();
  const nextAttemptAt = useStore(appLock.store, state => state.nextAttemptAt);
  useCurrentTime(COUNTDOWN_INTERVAL_MS);
  return Math.max(0, Math.ceil((nextAttemptAt - platform.clock.getMonotonicTime()) / 1000));
}

interface Props {
  header?: ReactNode;
  prompt: string;
  cornerAction?: KeypadAction;
  /** Resolves the message to show if `passcode` is refused, and null if it is accepted. */
  submitPasscode(passcode: string): Promise<string | null>;
}

/** Collects a passcode, and submits it with its last digit. */
export function PasscodePad({ header, prompt, cornerAction, submitPasscode }: Props): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices().platform;
  const isOneColumn = useWindowDimensions().height >= MIN_HEIGHT_FOR_ONE_COLUMN;
  const delaySec = useAttemptDelaySec();
  const [digits, setDigits] = useState('');
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);
  useAnnouncement(refusalMessage ?? prompt);

  const [submitDigits, isSubmitting] = useAsyncAction(async (passcode: string) => {
    const message = await submitPasscode(passcode).finally(() => setDigits(''));
    setRefusalMessage(message);
    haptics.playFeedback(message === null ? 'success' : 'error');
  });

  function appendDigit(digit: string): void {
    const nextDigits = digits + digit;
    haptics.playFeedback('keyPress');
    setDigits(nextDigits);
    if (nextDigits.length === PASSCODE_LENGTH) {
      void submitDigits(nextDigits);
    }
  }

  return (
    <View style={[styles.pad, !isOneColumn && styles.twoColumns]}>
      <View style={styles.status}>
        {header}
        <AppText color="foregroundSecondary" isCentered>
          {refusalMessage ?? prompt}
        </AppText>
        <Row
          accessible
          role="img"
          aria-label={`${digits.length} of ${PASSCODE_LENGTH} digits entered`}
          gap={spacing.lg}
          style={styles.dots}
        >
          {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
          ))}
        </Row>
        <View style={styles.delay}>
          {delaySec > 0 && (
            <StatusBadge
              label={`Try again in ${delaySec} s`}
              icon={Timer}
              tone="warning"
              style={styles.delayBadge}
            />
          )}
        </View>
      </View>
      <Keypad
        isDisabled={delaySec > 0 || isSubmitting}
        cornerAction={cornerAction}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pad: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  twoColumns: { flexDirection: 'row', gap: spacing.xxl },
  status: { flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  dots: { paddingVertical: spacing.lg },
  dot: {
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.foregroundTertiary,
  },
  filledDot: { borderColor: colors.primaryGraphic, backgroundColor: colors.primaryGraphic },
  delay: { minHeight: 34 },
  delayBadge: { minHeight: 34, paddingHorizontal: spacing.lg },
}));
