import type { Terminal } from '@xterm/headless';
import type { TerminalTheme } from '../../../types/terminalTheme';
import { PALETTE_SIZE, resolveColor } from './palette';

const PALETTE_OSC = 4;
const THEME_COLOR_OSCS = [
  { identifier: 10, colorName: 'foreground' },
  { identifier: 11, colorName: 'background' },
  { identifier: 12, colorName: 'cursor' },
] as const;

/**
 * Answers the colour queries with which programs such as vim detect a light or dark theme. Requests
 * to change a colour are ignored. OSC 52 has no handler, so a server cannot reach the clipboard.
 */
export function answerColorQueries(
  xterm: Terminal,
  getTheme: () => TerminalTheme | undefined,
): void {
  function sendReply(prefix: string, hexColor: string): void {
    const channels = hexColor.replace(/#(..)(..)(..)/, '$1$1/$2$2/$3$3');
    xterm.input(`\x1b]${prefix};rgb:${channels}\x1b\\`, false);
  }

  for (const { identifier, colorName } of THEME_COLOR_OSCS) {
    xterm.parser.registerOscHandler(identifier, payload => {
      const theme = getTheme();
      if (theme && payload === '?') {
        sendReply(String(identifier), theme[colorName]);
      }
      return true;
    });
  }

  xterm.parser.registerOscHandler(PALETTE_OSC, payload => {
    const theme = getTheme();
    const fields = payload.split(';', 2 * PALETTE_SIZE);
    for (let fieldIndex = 0; theme && fieldIndex < fields.length; fieldIndex += 2) {
      const colorIndex = parseInt(fields[fieldIndex], 10);
      if (fields[fieldIndex + 1] === '?' && colorIndex >= 0 && colorIndex < PALETTE_SIZE) {
        sendReply(`${PALETTE_OSC};${colorIndex}`, resolveColor(colorIndex, theme));
      }
    }
    return true;
  });
}
