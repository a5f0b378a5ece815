import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { create } from 'zustand';
import { createMockTarget } from '../../../test/support/createAiTestServices';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { CommandReviewCard } from './CommandReviewCard';

async function renderCard(
  command: string,
  overrides: Partial<ComponentProps<typeof CommandReviewCard>> = {},
) {
  const services = await createTestServices();
  const target = createMockTarget();
  const useProps = create(() => ({ command, target, ...overrides }));
  const Card = () => <CommandReviewCard {...useProps()} />;
  const user = await renderWithServices(<Card />, services);
  return {
    services,
    target,
    pressButton: (name: string) => user.press(screen.getByRole('button', { name })),
    setProps: (changes: typeof overrides) => act(() => useProps.setState(changes)),
  };
}

test('runs nothing before the user taps Run', async () => {
  const { target } = await renderCard('df -h');

  expect(screen.getByText('Read-only')).toBeVisible();
  expect(target.runCommand).not.toHaveBeenCalled();
});

test('runs the text that it shows', async () => {
  const { target, pressButton } = await renderCard('df\u202e -h\x1b');

  await pressButton('Run');

  expect(screen.getByText('df -h')).toBeVisible();
  expect(target.runCommand).toHaveBeenCalledWith('df -h');
});

test('runs a destructive command after the second confirmation', async () => {
  const { target, pressButton } = await renderCard('rm -rf /tmp/x');

  await pressButton('Run');
  await pressButton('Run anyway');

  expect(target.runCommand).toHaveBeenCalledTimes(1);
});

test('does not run a destructive command that the user cancels', async () => {
  const { target, pressButton } = await renderCard('rm -rf /tmp/x');

  await pressButton('Run');
  await pressButton('Cancel');

  expect(target.runCommand).not.toHaveBeenCalled();
});

test('does not run a command if the server reconnected during the confirmation', async () => {
  const { target, pressButton, setProps } = await renderCard('rm -rf build');
  await pressButton('Run');

  setProps({ target: { ...target, isConnected: false } });
  setProps({ target });
  await pressButton('Run anyway');

  expect(target.runCommand).not.toHaveBeenCalled();
});

test('classifies an edit again', async () => {
  const { pressButton } = await renderCard('ls /srv');
  await pressButton('Edit');

  fireEvent.changeText(screen.getByLabelText('Command'), 'rm -rf /srv');

  expect(screen.getByText('Destructive')).toBeVisible();
});

test('discards an edit when a new command arrives', async () => {
  const { target, pressButton, setProps } = await renderCard('ls');
  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Command'), 'ls -la');

  setProps({ command: 'uptime' });
  await pressButton('Run');

  expect(target.runCommand).toHaveBeenCalledWith('uptime');
});

test('disables Run until a redaction placeholder is edited out', async () => {
  const { pressButton } = await renderCard('redis-cli -a [REDACTED] ping');
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();

  await pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText('Command'), 'redis-cli ping');

  expect(screen.getByRole('button', { name: 'Run' })).toBeEnabled();
});

test('disables Run while the server is disconnected', async () => {
  await renderCard('df -h', { target: createMockTarget({ isConnected: false }) });

  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

test.each(['streaming', 'truncated', 'cancelled', 'failed'] as const)(
  'offers no action for a %s reply',
  async replyStatus => {
    await renderCard('rm -rf /var/', { replyStatus });

    expect(screen.queryAllByRole('button')).toEqual([]);
  },
);

test('inserts without running', async () => {
  const { target, pressButton } = await renderCard('df -h');

  await pressButton('Insert');

  expect(target.insertCommand).toHaveBeenCalledWith('df -h');
  expect(target.runCommand).not.toHaveBeenCalled();
});

test('offers Copy for lines that cannot be inserted safely', async () => {
  const { services, target, pressButton } = await renderCard('cd /srv\nls');

  await pressButton('Insert');
  await pressButton('Copy');

  expect(services.platform.clipboard.text).toBe('cd /srv\nls');
  expect(target.insertCommand).not.toHaveBeenCalled();
});

test('asks for the second confirmation when Run replaces Insert', async () => {
  const { pressButton } = await renderCard('cd /srv\nrm -rf build');

  await pressButton('Insert');
  await pressButton('Run');

  expect(screen.getByText('Run destructive command?')).toBeOnTheScreen();
});
