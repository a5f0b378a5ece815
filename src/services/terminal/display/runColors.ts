import type { TerminalTheme } from '../../../types/terminalTheme';
import { chooseReadableColor } from '../../terminalThemes/themeColors';
import { DEFAULT_COLOR, resolveColor } from '../emulator/palette';
import { BOLD_FLAG, INVERSE_FLAG, type StyledRun } from './styledRow';

const BLACK_INDEX = 0;
const BRIGHT_BLACK_INDEX = 8;

export function hasBackground({ background, flags }: StyledRun): boolean {
  return background !== DEFAULT_COLOR || (flags & INVERSE_FLAG) !== 0;
}

function resolveForeground(run: StyledRun, background: string, theme: TerminalTheme): string {
  if (run.foreground !== BLACK_INDEX) {
    return run.foreground === DEFAULT_COLOR
      ? theme.foreground
      : resolveColor(run.foreground, theme);
  }
  // htop and tmux put black text on green or cyan, which are dark colours in a light theme.
  if (run.background > BLACK_INDEX) {
    return chooseReadableColor(background, theme.ansiColors[BLACK_INDEX], theme.background);
  }
  // Programs such as htop use bold black to mean grey.
  const isGrey = run.flags & BOLD_FLAG && !hasBackground(run);
  return theme.ansiColors[isGrey ? BRIGHT_BLACK_INDEX : BLACK_INDEX];
}

export function resolveRunColors(
  run: StyledRun,
  theme: TerminalTheme,
): { text: string; background: string } {
  const background =
    run.background === DEFAULT_COLOR ? theme.background : resolveColor(run.background, theme);
  const foreground = resolveForeground(run, background, theme);
  return run.flags & INVERSE_FLAG
    ? { text: background, background: foreground }
    : { text: foreground, background };
}
