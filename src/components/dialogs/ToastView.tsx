import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { Toast } from '../../stores/Dialogs';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText, Icon, Row } from '../ui';

const CONFIRMATION_DURATION_MS = 2500;
/** Long enough to read two sentences. */
const ERROR_DURATION_MS = 7000;

interface Props {
  toast: Toast;
  onExpire(): void;
}

export function ToastView({ toast, onExpire }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useIsVisible();
  useAnnouncement(`${toast.title}. ${toast.message ?? ''}`);

  useEffect(() => {
    // An error that occurs behind the lock waits until the user can read it.
    if (toast.isError && !isVisible) {
      return undefined;
    }
    const timer = setTimeout(
      onExpire,
      toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isVisible, onExpire, toast]);

  return (
    <View style={[styles.layout, { top: insets.top + spacing.sm }]}>
      <Row role="alert" style={styles.toast}>
        <Icon
          icon={toast.isError ? CircleX : CircleCheck}
          color={toast.isError ? 'statusError' : 'primary'}
        />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{toast.title}</AppText>
          {toast.message ? (
            <AppText variant="detail" color="foregroundSecondary">
              {toast.message}
            </AppText>
          ) : null}
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  layout: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: 440,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.controlSelected,
    boxShadow: '0 6px 20px #00000040',
  },
  texts: { flexShrink: 1 },
}));
