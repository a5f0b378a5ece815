import type { TextStyle } from 'react-native';

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  monospace: 'JetBrainsMono-Regular',
  monospaceBold: 'JetBrainsMono-Bold',
} as const;

/** Dynamic Type scales text up to this factor, which rows and bars can hold. */
export const MAX_FONT_SCALE = 1.4;

export const textVariants = {
  metricValue: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  monospace: { fontFamily: fonts.monospace, fontSize: 13, lineHeight: 20 },
  monospaceSmall: { fontFamily: fonts.monospace, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
