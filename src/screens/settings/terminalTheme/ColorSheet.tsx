import { colord, type HslColor } from 'colord';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Row, Sheet, TextField } from '../../../components/ui';
import {
  getThemeColor,
  parseHexColor,
  type ColorKey,
} from '../../../services/terminalThemes/themeColors';
import { spacing } from '../../../theme';
import type { TerminalTheme } from '../../../types/terminalTheme';
import { getColorLabel } from './ColorSwatches';
import { ContrastNotice } from './ContrastNotice';
import { ThemePreview } from './ThemePreview';
import { ValueSlider } from './ValueSlider';

const CHANNELS = [
  { key: 'h', label: 'Hue', range: { minimum: 0, maximum: 360, step: 1 } },
  { key: 's', label: 'Saturation', range: { minimum: 0, maximum: 100, step: 1 } },
  { key: 'l', label: 'Lightness', range: { minimum: 0, maximum: 100, step: 1 } },
] as const;

interface Props {
  theme: TerminalTheme;
  colorKey: ColorKey;
  onChange(color: string): void;
  onClose(): void;
}

/** Edits one colour of `theme`, as hex digits or with sliders. */
export function ColorSheet({ theme, colorKey, onChange, onClose }: Props): ReactNode {
  const color = getThemeColor(theme, colorKey);
  const [hexText, setHexText] = useState(color);
  // Kept beside the colour, because a grey has no hue to read back.
  const [hsl, setHsl] = useState<HslColor>(() => colord(color).toHsl());
  const [showsError, setShowsError] = useState(false);

  function changeHexText(text: string): void {
    setHexText(text);
    const parsedColor = parseHexColor(text);
    if (parsedColor) {
      setHsl(colord(parsedColor).toHsl());
      onChange(parsedColor);
    }
  }

  function changeChannel(key: keyof HslColor, value: number): void {
    // A slider also reports a value that was set from the hex field, whose colour is more exact.
    if (value !== hsl[key]) {
      const nextHsl = { ...hsl, [key]: value };
      const nextColor = colord(nextHsl).toHex();
      setHsl(nextHsl);
      setHexText(nextColor);
      onChange(nextColor);
    }
  }

  const isHexValid = parseHexColor(hexText) !== null;
  const finishEditing = (): void => (isHexValid ? onClose() : setShowsError(true));

  return (
    <Sheet
      title={getColorLabel(colorKey)}
      onClose={onClose}
      footer={<Button label="Done" variant="primary" onPress={finishEditing} />}
    >
      <ThemePreview theme={theme} showsSelection />
      <ContrastNotice theme={theme} />
      <TextField
        label="Hex colour"
        value={hexText}
        onChangeText={changeHexText}
        onSubmitEditing={finishEditing}
        errorMessage={showsError && !isHexValid ? 'Enter six hex digits, such as #1a2b3c.' : null}
        accessory={<View style={[styles.swatch, { backgroundColor: color }]} />}
        isCode
      />
      <View>
        {CHANNELS.map(({ key, label, range }) => (
          <Row key={key}>
            <AppText variant="detailStrong" color="foregroundSecondary" style={styles.label}>
              {label}
            </AppText>
            <ValueSlider
              label={label}
              value={hsl[key]}
              range={range}
              onChange={value => changeChannel(key, value)}
            />
          </Row>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 56, height: 28, marginRight: spacing.sm, borderRadius: 7 },
  label: { minWidth: 84 },
});
