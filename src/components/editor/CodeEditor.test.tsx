import { createTestServices } from '../../../test/support/createTestServices';
import { FakeEditorPage } from '../../../test/support/FakeEditorPage';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { CodeEditor } from './CodeEditor';

test('reports the whole text with LF line ends after an edit', async () => {
  const page = new FakeEditorPage();
  const onChangeText = jest.fn();
  await renderWithServices(
    <CodeEditor
      initialText={'uptime\r\n'}
      languageId="shell"
      accessibilityLabel="Script"
      onChangeText={onChangeText}
    />,
    await createTestServices({ EditorHost: page.Host }),
  );

  page.typeText('df -h');

  expect(onChangeText).toHaveBeenLastCalledWith('uptime\ndf -h');
});
