import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Row';
import { Separator } from './Separator';

interface HeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function SectionHeader({ title, accessory }: HeaderProps): ReactNode {
  return (
    <Row style={styles.inset}>
      <AppText role="heading" variant="caption" color="foregroundTertiary" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </Row>
  );
}

interface Props extends Partial<HeaderProps> {
  footer?: string;
  /** Pads the card for form fields. Otherwise each child is a row, with separators between. */
  isForm?: boolean;
  children: ReactNode;
}

/** A grouped card with an optional caption above it and a footnote below. */
export function Section({ title, accessory, footer, isForm, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionHeader title={title} accessory={accessory} />}
      <Card isPadded={isForm}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && !isForm && <Separator />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="footnote" color="foregroundTertiary" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
});
