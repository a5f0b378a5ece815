import { act, screen } from '@testing-library/react-native';
import { create } from 'zustand';
import { createMockTarget } from '../../../test/support/createAiTestServices';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { MarkdownAnswer } from './MarkdownAnswer';

async function renderAnswer(text: string) {
  const services = await createTestServices();
  const target = createMockTarget();
  const useText = create(() => text);
  const Answer = () => <MarkdownAnswer text={useText()} status="complete" target={target} />;
  const user = await renderWithServices(<Answer />, services);
  const setText = (nextText: string) => act(() => useText.setState(nextText));
  return { user, setText, openedUrls: services.platform.system.openedUrls };
}

test.each([
  '![chart](https://tracker.example.com/a.png)',
  '[![chart](https://tracker.example.com/a.png)](https://example.com)',
  '| a |\n|---|\n| ![chart](https://tracker.example.com/a.png) |',
])('loads no image for %j', async text => {
  await renderAnswer(text);

  expect(screen.getByText('[Image not loaded]')).toBeVisible();
  expect(screen.root.findAll(node => 'source' in node.props && node.props.source?.uri)).toEqual([]);
});

test('shows the address of a link before it opens', async () => {
  const { user, openedUrls } = await renderAnswer('See [the docs](https://example.com/docs).');

  await user.press(screen.getByRole('link', { name: 'the docs' }));

  expect(screen.getByText('https://example.com/docs')).toBeOnTheScreen();
  expect(openedUrls).toEqual([]);
});

test('opens a link that the user confirms', async () => {
  const { user, openedUrls } = await renderAnswer('See [the docs](https://example.com/docs).');

  await user.press(screen.getByRole('link', { name: 'the docs' }));
  await user.press(screen.getByRole('button', { name: 'Open link' }));

  expect(openedUrls).toEqual(['https://example.com/docs']);
});

test('does not offer to open a link to another app', async () => {
  const { user } = await renderAnswer('[Fix it](shortcuts://run-shortcut?name=x)');

  await user.press(screen.getByRole('link', { name: 'Fix it' }));

  expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open link' })).toBeNull();
});

test('keeps straight quotes and double dashes in prose', async () => {
  await renderAnswer('Pass "--force" -- carefully');

  expect(screen.getByText('Pass "--force" -- carefully')).toBeVisible();
});

test('keeps the numbers of a list', async () => {
  await renderAnswer('1. Stop\n2. Start');

  expect(screen.getByText('2.')).toBeVisible();
});

test('turns only shell code into review cards', async () => {
  await renderAnswer('```bash\ndf -h\n```\n```yaml\nport: 22\n```');

  expect(screen.getAllByRole('button', { name: 'Run' })).toHaveLength(1);
});

test('does not render a finished block again as the answer grows', async () => {
  const { setText } = await renderAnswer('First.\n\nSec');
  const propsBefore = screen.getByText('First.').props;

  setText('First.\n\nSecond.');

  expect(screen.getByText('Second.')).toBeVisible();
  expect(screen.getByText('First.').props).toBe(propsBefore);
});
