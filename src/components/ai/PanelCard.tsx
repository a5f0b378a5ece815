import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText, Card, Icon, IconButton, Row } from '../ui';

/** Appended to a `#rrggbb` colour: 35% opacity. */
const ACCENT_BORDER_ALPHA = '59';

interface Props extends ViewProps {
  /** Marks the card that awaits the user. */
  isAccented?: boolean;
  /** Gives the card the corners and the border of the sections around it. */
  isInSection?: boolean;
}

/** The rounded card around a command or a reply. */
export function PanelCard({ isAccented, isInSection, ...viewProps }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card
      style={[styles.card, !isInSection && styles.floating, isAccented && styles.accented]}
      {...viewProps}
    />
  );
}

interface HeaderProps {
  title: string;
  icon?: LucideIcon;
  subtitle?: string;
  accessory?: ReactNode;
  onClose?(): void;
}

export function PanelCardHeader({
  title,
  icon,
  subtitle,
  accessory,
  onClose,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      {icon && <Icon icon={icon} size={18} color="primary" />}
      <Row style={styles.titles}>
        <AppText role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText color="foregroundTertiary" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
        {accessory}
      </Row>
      {onClose && (
        <View style={styles.closeButton}>
          <IconButton icon={X} accessibilityLabel="Close" onPress={() => onClose()} />
        </View>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 10, padding: 14 },
  floating: { borderRadius: radius.pill, borderColor: colors.separator },
  accented: { borderColor: colors.primaryGraphic + ACCENT_BORDER_ALPHA },
  header: { minHeight: 24 },
  titles: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  title: { flexShrink: 1 },
  subtitle: { flex: 1 },
  // The 44-point target extends into the card's padding.
  closeButton: { margin: -10, marginLeft: -spacing.xs },
}));
