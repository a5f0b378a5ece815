import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  message?: ReactNode;
  icon?: LucideIcon;
  tone?: Tone;
  buttons: ReactNode;
  onDismiss?(): void;
  children?: ReactNode;
}

/** A centred question with stacked buttons. Most callers want `useDialogs` instead. */
export function AlertCard({
  title,
  message,
  icon,
  tone,
  buttons,
  onDismiss,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      accessibilityLabel={title}
      onDismiss={onDismiss}
      style={[styles.layout, { marginTop: insets.top, marginBottom: insets.bottom }]}
    >
      <View style={styles.card}>
        <FormScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          {icon && (
            <View style={styles.icon}>
              <IconTile icon={icon} tone={tone} shape="circle" />
            </View>
          )}
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          {message ? (
            <AppText color="foregroundSecondary" isCentered>
              {message}
            </AppText>
          ) : null}
          {children}
        </FormScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  layout: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.cardBackground,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  icon: { alignItems: 'center' },
  buttons: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
}));
