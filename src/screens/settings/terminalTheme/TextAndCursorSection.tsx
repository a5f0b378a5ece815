import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Row,
  Section,
  SegmentedControl,
  Stepper,
  ToggleRow,
  type Segment,
} from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { useServices } from '../../../hooks/useServices';
import {
  FONT_SIZE_RANGE,
  LINE_HEIGHT_RANGE,
  type TerminalSettings,
} from '../../../services/terminalThemes/terminalSettings';
import { spacing } from '../../../theme';
import type { CursorShape } from '../../../types/terminalTheme';
import { ValueSlider, type ValueRange } from './ValueSlider';

const MIN_WIDTH_FOR_SLIDER = 420;
const CURSOR_SEGMENTS: Segment<CursorShape>[] = [
  { value: 'block', label: 'Block' },
  { value: 'bar', label: 'Bar' },
  { value: 'underline', label: 'Underline' },
];

interface NumberRowProps {
  label: string;
  value: number;
  valueText: string;
  range: ValueRange;
  onChange(value: number): void;
}

function NumberRow({ label, value, valueText, range, onChange }: NumberRowProps): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  // Steps of 0.1 accumulate floating-point error, which would leave the range at its ends.
  const changeValue = (nextValue: number): void => onChange(Number(nextValue.toFixed(1)));
  return (
    <Row gap={spacing.lg} onLayout={handleLayout} style={styles.row}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      {width >= MIN_WIDTH_FOR_SLIDER && (
        <ValueSlider label={label} value={value} range={range} onChange={changeValue} />
      )}
      <Stepper
        valueName={label.toLowerCase()}
        valueText={valueText}
        canDecrease={value > range.minimum}
        canIncrease={value < range.maximum}
        onStep={direction => changeValue(value + direction * range.step)}
      />
    </Row>
  );
}

export function TextAndCursorSection(): ReactNode {
  const { terminalSettings } = useServices();
  const dialogs = useDialogs();
  const settings = useStore(terminalSettings.store);

  function updateSettings(changes: Partial<TerminalSettings>): void {
    terminalSettings.updateValues(changes).catch(dialogs.showError);
  }

  return (
    <Section title="Text and cursor">
      <NumberRow
        label="Font size"
        value={settings.fontSize}
        valueText={`${settings.fontSize} pt`}
        range={FONT_SIZE_RANGE}
        onChange={fontSize => updateSettings({ fontSize })}
      />
      <NumberRow
        label="Line height"
        value={settings.lineHeight}
        valueText={`${settings.lineHeight.toFixed(1)}×`}
        range={LINE_HEIGHT_RANGE}
        onChange={lineHeight => updateSettings({ lineHeight })}
      />
      <Row style={styles.row}>
        <AppText variant="bodyStrong">Cursor</AppText>
        <SegmentedControl
          accessibilityLabel="Cursor shape"
          segments={CURSOR_SEGMENTS}
          value={settings.cursorShape}
          onChange={cursorShape => updateSettings({ cursorShape })}
          isStretched
          style={styles.cursorControl}
        />
      </Row>
      <ToggleRow
        title="Blink"
        isOn={settings.isCursorBlinking}
        onChange={isCursorBlinking => updateSettings({ isCursorBlinking })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1, minWidth: 84 },
  cursorControl: { flex: 1, maxWidth: 246 },
});
