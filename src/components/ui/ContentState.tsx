import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { hasErrorCode } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent in place of content that does not exist. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.centered}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconTile icon={icon} tone={tone} shape="largeCircle" />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="foregroundSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

export function LoadingState({
  message,
  children,
}: Pick<EmptyStateProps, 'message' | 'children'>): ReactNode {
  return (
    <View style={styles.centered}>
      <Spinner />
      <AppText color="foregroundSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry?(): void;
  children?: ReactNode;
}

export function ErrorState({ error, onRetry, children }: ErrorStateProps): ReactNode {
  const isOffline = hasErrorCode(error, 'noNetwork');
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      tone={isOffline ? 'neutral' : 'error'}
      {...describeError(error)}
    >
      {onRetry && (
        <Button label="Try again" variant="primary" icon={RotateCw} onPress={() => onRetry()} />
      )}
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: 340, gap: spacing.sm },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.md },
});
