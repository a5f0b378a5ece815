import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

extend([a11yPlugin]);

const BACKGROUNDS = [
  'screenBackground',
  'navigationBackground',
  'cardBackground',
  'controlBackground',
];
const TEXT_COLORS = [
  'foreground',
  'foregroundTertiary',
  'cyan',
  ...Object.values(TONES).map(tone => tone.text),
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text => BACKGROUNDS.map(background => [text, background])),
  ...Object.values(TONES).map(tone => [tone.text, tone.tint]),
  ['onPrimary', 'primaryFill'],
  ['onDestructive', 'destructiveFill'],
];

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('keeps a text contrast of 4.5:1 in the %s palette', (_name, colors) => {
  const weakPairs = COLOR_PAIRS.filter(
    ([text, background]) => colord(colors[text]).contrast(colors[background]) < 4.5,
  );

  expect(weakPairs).toEqual([]);
});
