import { buildServer } from '../../../test/support/buildServer';
import { createTestServices } from '../../../test/support/createTestServices';
import { THEME_FILES } from '../../../test/support/themeFiles';
import { terminalThemeSchema } from '../../types/terminalTheme';
import { BUILT_IN_THEMES, RACKSIDE_THEMES } from './builtInThemes';
import { listLowContrastColors } from './themeColors';

test('every built-in theme is complete', () => {
  expect(BUILT_IN_THEMES.filter(theme => !terminalThemeSchema.safeParse(theme).success)).toEqual(
    [],
  );
});

test('no Rackside theme has a low-contrast colour', () => {
  expect(RACKSIDE_THEMES.flatMap(listLowContrastColors)).toEqual([]);
});

test('reports text that is too close to the background', () => {
  expect(listLowContrastColors({ ...RACKSIDE_THEMES[0], foreground: '#333333' })).toEqual([
    'foreground',
  ]);
});

test('keeps separate choices for dark and light appearance', async () => {
  const { terminalThemes } = await createTestServices();

  await terminalThemes.chooseTheme('dark', 'nord');

  expect(terminalThemes.resolveTheme('dark').name).toBe('Nord');
  expect(terminalThemes.resolveTheme('light').name).toBe('Paper');
});

test("prefers a server's own theme", async () => {
  const { terminalThemes, servers } = await createTestServices();
  const server = buildServer();
  await servers.saveRecord(server);
  await terminalThemes.chooseTheme('dark', 'nord');

  await terminalThemes.chooseServerTheme(server.id, 'ember');

  expect(terminalThemes.resolveTheme('dark', server.id).name).toBe('Ember');
});

test('returns to the default when the chosen theme is deleted', async () => {
  const { terminalThemes, platform } = await createTestServices();
  await platform.deviceFiles.queuePickedFile('Harbour', THEME_FILES.ghostty);
  const theme = await terminalThemes.importTheme();
  await terminalThemes.chooseTheme('dark', theme.id);

  await terminalThemes.customThemes.deleteRecord(theme.id);

  expect(terminalThemes.resolveTheme('dark').name).toBe('Rackside');
});
