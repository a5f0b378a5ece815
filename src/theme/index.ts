export { getUsageTone, TONES, USAGE_WARNING_PERCENT } from './colors';
export type { ColorName, Colors, Tone } from './colors';
export { radius, READABLE_WIDTH, spacing, TOUCH_TARGET } from './layout';
export { createThemedStyles, useTheme } from './ThemeContext';
export { fonts, MAX_FONT_SCALE, textVariants } from './typography';
export type { TextVariant } from './typography';
