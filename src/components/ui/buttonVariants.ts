import type { ColorName } from '../../theme';

export const BUTTON_VARIANTS = {
  primary: { background: 'primaryFill', content: 'onPrimary' },
  secondary: { background: 'controlBackground', content: 'foreground' },
  tinted: { background: 'primaryTint', content: 'primary' },
  destructive: { background: 'destructiveFill', content: 'onDestructive' },
  destructiveTinted: { background: 'statusErrorTint', content: 'statusError' },
  accent: { background: null, content: 'primary' },
  plain: { background: null, content: 'foregroundSecondary' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
