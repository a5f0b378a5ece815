import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import type { PromptRequest } from '../../services/ssh/PromptQueue';
import { ConnectionPromptHost } from './ConnectionPromptHost';

const account = { serverName: 'web-01', username: 'deploy' };

async function renderPrompts(...requests: PromptRequest[]) {
  const services = await createTestServices();
  const answers = requests.map(request => services.prompts.requestAnswers(request));
  return { answers, user: await renderWithServices(<ConnectionPromptHost />, services) };
}

test('submits a password exactly as typed', async () => {
  const { user, answers } = await renderPrompts({ kind: 'password', ...account });

  await user.paste(screen.getByLabelText('Password'), ' pass word ');
  await user.press(screen.getByRole('button', { name: 'Log in' }));

  expect(await answers[0]).toEqual([' pass word ']);
});

test('does not submit an empty password', async () => {
  await renderPrompts({ kind: 'password', ...account });

  expect(screen.getByRole('button', { name: 'Log in' })).toBeDisabled();
});

test('shows the next prompt with an empty field', async () => {
  const { user } = await renderPrompts(
    { kind: 'password', ...account },
    { kind: 'password', ...account, serverName: 'db-primary' },
  );

  await user.paste(screen.getByLabelText('Password'), 'first');
  await user.press(screen.getByRole('button', { name: 'Log in' }));

  expect(screen.getByText('db-primary')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('shows all four lines of a second-factor prompt', async () => {
  const prompts = [
    {
      text: 'Duo login for deploy\r\n1. Push\r\n2. Phone call\r\nPasscode or option (1-2): ',
      isEchoed: true,
    },
  ];

  await renderPrompts({
    kind: 'challenge',
    ...account,
    challenge: { name: '', instructions: '', prompts },
  });

  expect(screen.getByText('Duo login for deploy\n1. Push\n2. Phone call')).toBeOnTheScreen();
  expect(screen.getByLabelText('Passcode or option (1-2)')).toBeOnTheScreen();
});

test('says that sudo rejected the last password', async () => {
  await renderPrompts({ kind: 'sudoPassword', ...account, wasRejected: true });

  expect(screen.getByText('That password didn’t work. Try again.')).toBeOnTheScreen();
});
