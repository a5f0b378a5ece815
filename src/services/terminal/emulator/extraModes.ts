import type { IFunctionIdentifier, IParser } from '@xterm/headless';
import type { CursorShape } from '../../../types/terminalTheme';

/** The modes that xterm.js implements and does not expose. */
export interface ExtraModes {
  isCursorVisible: boolean;
  /** The program's choice. Null means the user's setting. */
  cursorStyle: { shape: CursorShape; isBlinking: boolean } | null;
  usesSgrMouse: boolean;
}

type CsiParameters = (number | number[])[];

const CURSOR_VISIBLE_MODE = 25;
const SGR_MOUSE_MODE = 1006;
const DEFAULT_CURSOR = { isCursorVisible: true, cursorStyle: null };

/** Indexed by the parameter of DECSCUSR. */
const CURSOR_STYLES: ExtraModes['cursorStyle'][] = [
  null,
  { shape: 'block', isBlinking: true },
  { shape: 'block', isBlinking: false },
  { shape: 'underline', isBlinking: true },
  { shape: 'underline', isBlinking: false },
  { shape: 'bar', isBlinking: true },
  { shape: 'bar', isBlinking: false },
];

/** Returns an object that follows the output. Each handler returns false, so xterm.js runs its own. */
export function observeExtraModes(parser: IParser): Readonly<ExtraModes> {
  const modes: ExtraModes = { ...DEFAULT_CURSOR, usesSgrMouse: false };

  function observeSequence(
    id: IFunctionIdentifier,
    onSequence: (parameters: CsiParameters) => void,
  ): void {
    parser.registerCsiHandler(id, parameters => {
      onSequence(parameters);
      return false;
    });
  }

  function setPrivateModes(parameters: CsiParameters, isEnabled: boolean): void {
    if (parameters.includes(CURSOR_VISIBLE_MODE)) {
      modes.isCursorVisible = isEnabled;
    }
    if (parameters.includes(SGR_MOUSE_MODE)) {
      modes.usesSgrMouse = isEnabled;
    }
  }

  observeSequence({ prefix: '?', final: 'h' }, parameters => setPrivateModes(parameters, true));
  observeSequence({ prefix: '?', final: 'l' }, parameters => setPrivateModes(parameters, false));
  observeSequence({ intermediates: ' ', final: 'q' }, ([styleIndex]) => {
    modes.cursorStyle = CURSOR_STYLES[Number(styleIndex)] ?? null;
  });
  // The soft reset (DECSTR), then the full reset (RIS).
  observeSequence({ intermediates: '!', final: 'p' }, () => Object.assign(modes, DEFAULT_CURSOR));
  parser.registerEscHandler({ final: 'c' }, () => {
    Object.assign(modes, DEFAULT_CURSOR, { usesSgrMouse: false });
    return false;
  });
  return modes;
}
