import { CLASSIC_PALETTES } from './classicPalettes';
import { convertPalette } from './palette';
import { RACKSIDE_PALETTES } from './racksidePalettes';

export const RACKSIDE_THEMES = RACKSIDE_PALETTES.map(convertPalette);
export const CLASSIC_THEMES = CLASSIC_PALETTES.map(convertPalette);
export const BUILT_IN_THEMES = [...RACKSIDE_THEMES, ...CLASSIC_THEMES];

export type AppAppearance = 'dark' | 'light';

export const DEFAULT_THEME_IDS: Record<AppAppearance, string> = {
  dark: 'rackside',
  light: 'paper',
};
