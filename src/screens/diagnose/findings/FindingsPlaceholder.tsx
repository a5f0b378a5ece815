import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, IconTile } from '../../../components/ui';
import { spacing } from '../../../theme';

interface Props {
  title: string;
  message: string;
}

export function FindingsPlaceholder({ title, message }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={Stethoscope} shape="circle" />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="detail" color="foregroundSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: 6 },
  message: { maxWidth: 360 },
});
