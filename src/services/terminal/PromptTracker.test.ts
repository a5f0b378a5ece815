import { createTestTerminal } from '../../../test/support/terminalModel';

const PROMPT = 'deploy@web:~$ ';
const ALTERNATE_SCREEN = '\x1b[?1049h';

test.each([
  PROMPT,
  '$ ',
  '[root@db log]# ',
  'web-01% ',
  'admin@mac ~ % ',
  '❯ ',
  'deploy@web ~/app> ',
  'web:~> ',
  'PS C:\\Users\\admin> ',
  'admin@WIN C:\\Users\\admin>',
  `deploy@web:/srv/${'long/'.repeat(20)}$ `,
])('recognises the prompt %j', async promptText => {
  const { prompt } = await createTestTerminal(promptText);

  expect(prompt.readEmptyPrompt()).toBe(promptText);
});

test('recognises a prompt inside tmux', async () => {
  const { prompt } = await createTestTerminal(ALTERNATE_SCREEN + PROMPT);

  expect(prompt.readEmptyPrompt()).toBe(PROMPT);
});

test.each([
  ['a password prompt', '[sudo] password for deploy: '],
  ['a question', 'Continue? [Y/n] '],
  ['a continuation prompt', '> '],
  ['Python', '>>> '],
  ['MySQL', 'mysql> '],
  ['psql', 'postgres=# '],
  ['a progress report', 'Downloading 42% '],
  ['a running command', `${PROMPT}sleep 100\r\n`],
  ['a comment in an editor', `${ALTERNATE_SCREEN}# `],
  ['text after the cursor', `${PROMPT}ls\b\b`],
])('sees no empty prompt at %s', async (_name, output) => {
  const { prompt } = await createTestTerminal(output);

  expect(prompt.readEmptyPrompt()).toBeNull();
});

test('sees no empty prompt after typed text that looks like one', async () => {
  const { prompt, input, writeOutput } = await createTestTerminal(PROMPT);

  input.sendData('echo $ ');
  await writeOutput('echo $ ');

  expect(prompt.readEmptyPrompt()).toBeNull();
});

test('sees no empty prompt before the echo of an entered command', async () => {
  const { prompt, input } = await createTestTerminal(PROMPT);

  input.sendData('vim\r');

  expect(prompt.readEmptyPrompt()).toBeNull();
});

test('sees an empty prompt after typed text is erased', async () => {
  const { prompt, input, writeOutput } = await createTestTerminal(PROMPT);

  input.sendData('l');
  input.sendKey({ name: 'backspace' });
  await writeOutput('l\b\x1b[K');

  expect(prompt.readEmptyPrompt()).toBe(PROMPT);
});

test('sees an empty prompt after a pager quits', async () => {
  const { prompt, input, writeOutput } = await createTestTerminal(ALTERNATE_SCREEN);

  input.sendData('q');
  await writeOutput(`\x1b[?1049l${PROMPT}`);

  expect(prompt.readEmptyPrompt()).toBe(PROMPT);
});

test('remembers an unusual prompt that the user has confirmed', async () => {
  const { prompt } = await createTestTerminal('➜  ~ ');

  prompt.confirmPrompt();

  expect(prompt.readEmptyPrompt()).toBe('➜  ~ ');
});

test.each(['Password: ', 'Continue? [Y/n] ', '> '])(
  'never remembers %j as a prompt',
  async text => {
    const { prompt } = await createTestTerminal(text);

    prompt.confirmPrompt();

    expect(prompt.readEmptyPrompt()).toBeNull();
  },
);
