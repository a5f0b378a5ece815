import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Icon, Row, Section } from '../../../components/ui';
import type { ImportPreview } from '../../../services/servers/importPreview';

/** More would push the hosts off the screen. */
const INITIAL_WARNING_COUNT = 4;
/** A damaged file has a warning for each line, and these rows are not virtualised. */
const WARNINGS_PER_PAGE = 50;

export function ImportWarnings({
  preview: { warnings, ignoredKeywords },
}: {
  preview: ImportPreview;
}): ReactNode {
  const [shownCount, setShownCount] = useState(INITIAL_WARNING_COUNT);
  if (warnings.length === 0 && ignoredKeywords.length === 0) {
    return null;
  }
  const shownWarnings = warnings.slice(0, shownCount);
  return (
    <Section title="Not imported" isForm>
      {shownWarnings.map(warning => (
        <Row key={warning} style={styles.row}>
          <Icon icon={TriangleAlert} size={17} color="statusWarning" />
          <AppText variant="detail" color="foregroundSecondary" style={styles.text}>
            {warning}
          </AppText>
        </Row>
      ))}
      {shownWarnings.length < warnings.length && (
        <Button
          label={`Show ${Math.min(warnings.length - shownCount, WARNINGS_PER_PAGE)} more`}
          variant="accent"
          onPress={() => setShownCount(shownCount + WARNINGS_PER_PAGE)}
        />
      )}
      {ignoredKeywords.length > 0 && (
        <Row style={styles.row}>
          <Icon icon={Info} size={17} color="foregroundTertiary" />
          <AppText variant="detail" color="foregroundSecondary" style={styles.text}>
            Rackside has no setting for {ignoredKeywords.join(', ')}.
          </AppText>
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
