import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing, TONES, useTheme, type Tone } from '../../theme';
import { describeError } from '../../utils/errors/describeError';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Spans the screen with square corners. */
  isBanner?: boolean;
  /** Compact buttons. They move to their own line when the text needs the width. */
  children?: ReactNode;
}

/** A tinted message inside a screen. */
export function Notice({ tone, icon, title, message, isBanner, children }: Props): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].tint];
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.notice, !isBanner && styles.rounded, { backgroundColor }]}>
      <Row gap={spacing.md} style={styles.content}>
        <Icon icon={icon} color={TONES[tone].text} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message ? (
            <AppText variant="detail" color="foregroundSecondary">
              {message}
            </AppText>
          ) : null}
        </View>
      </Row>
      {children ? <Row>{children}</Row> : null}
    </View>
  );
}

export function ErrorNotice({
  error,
  ...noticeProps
}: { error: unknown } & Pick<Props, 'isBanner' | 'children'>): ReactNode {
  return <Notice tone="error" icon={CircleX} {...describeError(error)} {...noticeProps} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  rounded: { borderRadius: radius.field },
  // With `flexShrink` as well, Yoga would take its width as 0 and never wrap the buttons.
  content: { flexGrow: 1, maxWidth: '100%', minHeight: 36 },
  texts: { flexShrink: 1, maxWidth: 440 },
});
