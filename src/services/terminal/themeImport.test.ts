import { SAMPLE_THEME, THEME_FILES } from '../../../test/support/themeFiles';
import { parseTerminalTheme } from './themeImport';

const { ghostty, windowsTerminal, iterm2 } = THEME_FILES;

describe.each([
  ['Harbour', ghostty],
  ['scheme.json', windowsTerminal],
  ['Harbour.itermcolors.txt', iterm2],
])('%s', (fileName, text) => {
  test('imports the name and every colour', () => {
    expect(parseTerminalTheme(fileName, text)).toMatchObject(SAMPLE_THEME);
  });

  test('imports the same theme with a BOM and CRLF line ends', () => {
    expect(parseTerminalTheme(fileName, `\ufeff${text.replaceAll('\n', '\r\n')}`)).toMatchObject(
      SAMPLE_THEME,
    );
  });
});

test('accepts uppercase Ghostty colours without #', () => {
  expect(parseTerminalTheme('Harbour', ghostty.toUpperCase().replaceAll('#', ''))).toMatchObject(
    SAMPLE_THEME,
  );
});

test('ignores a commented Ghostty line', () => {
  expect(parseTerminalTheme('Harbour', `${ghostty}\n# background = #ff0000`)).toMatchObject(
    SAMPLE_THEME,
  );
});

test('finds the one scheme in a settings.json with comments', () => {
  const settings = `// Settings\n{ "profiles": {}, "schemes": [${windowsTerminal},] }`;

  expect(parseTerminalTheme('settings.json', settings)).toMatchObject(SAMPLE_THEME);
});

test('replaces a selection colour that would hide the text', () => {
  const theme = parseTerminalTheme('Harbour', `${ghostty}\nselection-background = #ffffff`);

  expect(theme.selection).not.toBe('#ffffff');
});

test.each([
  ['missing: palette 3.', ghostty.replace(/^palette = 3=.*$/m, '')],
  ['missing: brightCyan.', windowsTerminal.replace('brightCyan', 'other')],
  ['missing: Background Color.', iterm2.replace('Background', 'Badge')],
  ['background isn’t a hex colour', ghostty.replace('#101820', 'navy')],
  ['mistake on line 3', windowsTerminal.replace('"Harbour",', '"Harbour"')],
  ['2 colour schemes', `[${windowsTerminal}, ${windowsTerminal}]`],
  ['XML is damaged', '<html><body>Not found</body></html>'],
  ['UTF-16', Buffer.from(ghostty, 'utf16le').toString()],
  ['no background, text or palette colours', ''],
  ['The limit is 256 KB', ' '.repeat(300_000)],
])('rejects a bad file with "%s"', (expectedDetail, text) => {
  expect(() => parseTerminalTheme('theme', text)).toThrow(
    expect.objectContaining({ detail: expect.stringContaining(expectedDetail) }),
  );
});
