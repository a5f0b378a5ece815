import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Section, Touchable } from '../../../components/ui';
import {
  getColorName,
  getThemeColor,
  type ColorKey,
} from '../../../services/terminalThemes/themeColors';
import { createThemedStyles, radius, spacing } from '../../../theme';
import type { TerminalTheme } from '../../../types/terminalTheme';

export function getColorLabel(key: ColorKey): string {
  const name = getColorName(key);
  return name[0].toUpperCase() + name.slice(1);
}

interface Props {
  title: string;
  theme: TerminalTheme;
  colorKeys: readonly ColorKey[];
  onSelect(key: ColorKey): void;
}

export function ColorSwatches({ title, theme, colorKeys, onSelect }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Section title={title}>
      <View style={styles.grid}>
        {colorKeys.map(key => (
          <Touchable
            key={key}
            aria-label={`${getColorLabel(key)}, ${getThemeColor(theme, key)}`}
            onPress={() => onSelect(key)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: getThemeColor(theme, key) }]} />
            <AppText variant="footnote" color="foregroundSecondary" isCentered>
              {getColorLabel(key)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  cell: { width: '25%', gap: spacing.xs },
  swatch: {
    height: 40,
    marginHorizontal: spacing.sm,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.separator,
  },
}));
