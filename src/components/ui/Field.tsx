import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radius, spacing, TOUCH_TARGET } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldProps {
  label: string;
  errorMessage?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ message }: { message: string }): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={CircleAlert} size={17} color="statusError" />
      <AppText variant="detail" color="statusError" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** The label above a form control, and its error or hint below. */
export function Field({
  label,
  errorMessage,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText
        aria-hidden
        variant="detailStrong"
        color={errorMessage ? 'statusError' : 'foregroundSecondary'}
      >
        {label}
      </AppText>
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="footnote" color="foregroundTertiary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flexShrink: 1 },
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.controlBackground,
  },
  focusedBox: { borderColor: colors.primaryGraphic },
  invalidBox: { borderColor: colors.statusError },
  value: { flex: 1, minWidth: 0, paddingHorizontal: spacing.md },
}));
