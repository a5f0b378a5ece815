export const DARK_COLORS = {
  screenBackground: '#000000',
  navigationBackground: '#0A0A0A',
  cardBackground: '#141414',
  cardBorder: '#141414',
  controlBackground: '#222225',
  controlSelected: '#3A3A3E',
  separator: '#2A2A2D',
  foreground: '#F5F5F7',
  foregroundSecondary: '#B8B8BE',
  foregroundTertiary: '#98989F',
  primary: '#30D158',
  primaryTint: '#132B1A',
  statusWarning: '#FFB340',
  statusWarningTint: '#33250E',
  statusError: '#FF7B72',
  statusErrorTint: '#361917',
  statusInfo: '#6CB6FF',
  statusInfoTint: '#13263B',
  violet: '#CDA6FF',
  violetTint: '#281D3A',
  cyan: '#5ED6DC',
  primaryFill: '#30D158',
  onPrimary: '#04210C',
  destructiveFill: '#D1302A',
  onDestructive: '#FFFFFF',
  /** For lines, bars and dots. In the light palette, the two graphic colours are too weak for text. */
  primaryGraphic: '#30D158',
  warningGraphic: '#FFB340',
  toggleTrack: '#3A3A3E',
  thumb: '#FFFFFF',
  backdrop: '#0000008C',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  screenBackground: '#F5F5F7',
  navigationBackground: '#FBFBFC',
  cardBackground: '#FFFFFF',
  cardBorder: '#E6E6EA',
  controlBackground: '#EAEAEE',
  controlSelected: '#FFFFFF',
  separator: '#DCDCE1',
  foreground: '#1C1C1E',
  foregroundSecondary: '#4B4B50',
  foregroundTertiary: '#636369',
  primary: '#0B7030',
  primaryTint: '#E0F6E5',
  statusWarning: '#8A4F00',
  statusWarningTint: '#FFF0D6',
  statusError: '#BE1E26',
  statusErrorTint: '#FDE9E8',
  statusInfo: '#0A5CC2',
  statusInfoTint: '#E3EFFD',
  violet: '#7340CC',
  violetTint: '#F0E9FC',
  cyan: '#08707A',
  primaryGraphic: '#17963F',
  warningGraphic: '#CC7000',
  toggleTrack: '#C7C7CC',
};

export type Tone = 'primary' | 'warning' | 'error' | 'info' | 'violet' | 'neutral';

export const TONES: Record<Tone, { text: ColorName; tint: ColorName; graphic: ColorName }> = {
  primary: { text: 'primary', tint: 'primaryTint', graphic: 'primaryGraphic' },
  warning: { text: 'statusWarning', tint: 'statusWarningTint', graphic: 'warningGraphic' },
  error: { text: 'statusError', tint: 'statusErrorTint', graphic: 'statusError' },
  info: { text: 'statusInfo', tint: 'statusInfoTint', graphic: 'statusInfo' },
  violet: { text: 'violet', tint: 'violetTint', graphic: 'violet' },
  neutral: {
    text: 'foregroundSecondary',
    tint: 'controlBackground',
    graphic: 'foregroundTertiary',
  },
};

export const USAGE_WARNING_PERCENT = 80;
const USAGE_ERROR_PERCENT = 90;

export function getUsageTone(usedPercent: number, normalTone: Tone = 'neutral'): Tone {
  if (usedPercent >= USAGE_ERROR_PERCENT) {
    return 'error';
  }
  return usedPercent >= USAGE_WARNING_PERCENT ? 'warning' : normalTone;
}
