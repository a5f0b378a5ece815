import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CheckMark, Row, SectionHeader, Touchable } from '../../../components/ui';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { createThemedStyles, radius, spacing } from '../../../theme';
import type { TerminalTheme } from '../../../types/terminalTheme';
import { SampleLine, type SampleSpan } from './SampleLine';

const TILE_GAP = spacing.md;
const MIN_WIDTH_FOR_THREE_COLUMNS = 540;
/** A longer name needs the width that the swatches take. */
const MAX_NAME_LENGTH_WITH_SWATCHES = 8;
const MIN_TILE_WIDTH_FOR_SWATCHES = 165;

const SAMPLE_LINES: SampleSpan[][] = [
  [['green', 'web-01'], ':', ['blue', '~'], '$ tail app.log'],
  [['magenta', 'GET '], ['cyan', '/health '], ['green', '200 '], '4ms'],
  [
    ['magenta', 'PUT '],
    ['cyan', '/orders '],
    ['red', '502 '],
    ['yellow', '930ms'],
  ],
];

interface TileProps {
  theme: TerminalTheme;
  isNarrow: boolean;
  isSelected: boolean;
  onPress(): void;
}

function ThemeTile({ theme, isNarrow, isSelected, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const backgroundStyle = { backgroundColor: theme.background };
  const showsSwatches =
    !isSelected && !isNarrow && theme.name.length <= MAX_NAME_LENGTH_WITH_SWATCHES;
  return (
    <Touchable
      role="radio"
      aria-label={theme.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.sample, backgroundStyle]}>
        {SAMPLE_LINES.map((spans, index) => (
          <SampleLine
            key={index}
            spans={spans}
            theme={theme}
            fontSize={isNarrow ? 8.5 : 11}
            rowHeight={18}
          />
        ))}
      </View>
      <Row gap={spacing.xs} style={styles.footer}>
        <AppText variant="detailStrong" numberOfLines={1} style={styles.name}>
          {theme.name}
        </AppText>
        {isSelected && <CheckMark isChecked />}
        {showsSwatches && (
          <Row gap={3} style={[styles.swatches, backgroundStyle]}>
            {theme.ansiColors.slice(1, 7).map((backgroundColor, index) => (
              <View key={index} style={[styles.swatch, { backgroundColor }]} />
            ))}
          </Row>
        )}
      </Row>
      <View
        style={[StyleSheet.absoluteFill, styles.outline, isSelected && styles.selectedOutline]}
      />
    </Touchable>
  );
}

interface Props {
  title: string;
  themes: TerminalTheme[];
  selectedThemeId: string;
  onSelect(themeId: string): void;
}

export function ThemeGrid({ title, themes, selectedThemeId, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const columnCount = width >= MIN_WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
  const isNarrow = width / columnCount - TILE_GAP < MIN_TILE_WIDTH_FOR_SWATCHES;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} onLayout={handleLayout} style={styles.grid}>
        {themes.map(theme => (
          <View
            key={theme.id}
            style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
          >
            <ThemeTile
              theme={theme}
              isNarrow={isNarrow}
              isSelected={theme.id === selectedThemeId}
              onPress={() => onSelect(theme.id)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
  tile: { overflow: 'hidden', borderRadius: radius.field, backgroundColor: colors.cardBackground },
  outline: { borderRadius: radius.field, borderWidth: 1, borderColor: colors.separator },
  selectedOutline: { borderWidth: 2, borderColor: colors.primaryGraphic },
  sample: { paddingVertical: 14, paddingLeft: spacing.md },
  footer: { minHeight: 39, paddingLeft: spacing.md, paddingRight: 10 },
  name: { flex: 1 },
  swatches: { padding: 5, borderRadius: radius.pill },
  swatch: { width: 8, height: 8, borderRadius: 4 },
}));
