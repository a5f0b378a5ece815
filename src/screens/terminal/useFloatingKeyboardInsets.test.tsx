import { calculateKeyboardInsets } from './useFloatingKeyboardInsets';

const WINDOW_SIZE = { width: 1200, height: 800 };
const VIEW = { x: 400, y: 100, width: 800, height: 640 };

test.each([
  ['docked', { screenX: 0, screenY: 450, width: 1200, height: 350 }, [0, 0]],
  ['floating low', { screenX: 800, screenY: 500, width: 320, height: 260 }, [0, 240]],
  ['floating high', { screenX: 800, screenY: 120, width: 320, height: 260 }, [280, 0]],
  ['floating beside the view', { screenX: 20, screenY: 400, width: 320, height: 260 }, [0, 0]],
  ['off the screen', { screenX: 800, screenY: 800, width: 320, height: 260 }, [0, 0]],
])(
  'pads the terminal for a keyboard that is %s',
  (_name, keyboard, [paddingTop, paddingBottom]) => {
    expect(calculateKeyboardInsets(VIEW, keyboard, WINDOW_SIZE)).toEqual({
      paddingTop,
      paddingBottom,
    });
  },
);
