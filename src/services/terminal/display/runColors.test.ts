import { RACKSIDE_THEMES } from '../../terminalThemes/builtInThemes';
import { resolveRunColors } from './runColors';

const BLACK_ON_GREEN = { columnIndex: 0, cells: ['A'], foreground: 0, background: 2, flags: 0 };
const findTheme = id => RACKSIDE_THEMES.find(theme => theme.id === id);

test('keeps black text on the bright green of a dark theme', () => {
  const theme = findTheme('rackside');

  expect(resolveRunColors(BLACK_ON_GREEN, theme).text).toBe(theme.ansiColors[0]);
});

test('lightens black text on the dark green of a light theme', () => {
  expect(resolveRunColors(BLACK_ON_GREEN, findTheme('paper')).text).toBe('#ffffff');
});
