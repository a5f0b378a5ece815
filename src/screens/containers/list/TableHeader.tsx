import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { AppText, Row, Separator } from '../../../components/ui';
import { columnStyles } from './rowLayout';

function ColumnTitle({ title, style }: { title: string; style: StyleProp<TextStyle> }): ReactNode {
  return (
    <AppText
      variant="caption"
      color="foregroundTertiary"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={style}
    >
      {title}
    </AppText>
  );
}

export function TableHeader({ isWide }: { isWide: boolean }): ReactNode {
  const actionsStyle = isWide ? columnStyles.wideActions : columnStyles.actions;
  return (
    <View aria-hidden>
      <Row gap={0} style={styles.header}>
        <View style={columnStyles.cells}>
          <ColumnTitle title="Name and image" style={styles.name} />
          {isWide && <ColumnTitle title="Ports" style={columnStyles.ports} />}
          <ColumnTitle title="State" style={columnStyles.state} />
          <ColumnTitle title="CPU" style={[columnStyles.cpu, styles.rightAligned]} />
          <ColumnTitle title="Memory" style={[columnStyles.memory, styles.rightAligned]} />
        </View>
        <ColumnTitle title="Actions" style={[actionsStyle, styles.actions]} />
      </Row>
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 40 },
  name: { flex: 1 },
  rightAligned: { textAlign: 'right' },
  actions: { paddingLeft: 14 },
});
