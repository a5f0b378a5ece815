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
  '~ ➜ ',
  '➜  app git:(main) ✗ ',
  ' deploy \ue0b0 ~ \ue0b0 ',
  'deploy@web:/srv/password$ ',
  '(venv) deploy@web ~/app> ',
  'deploy@web ~/app> ',
  'web:~> ',
  'PS C:\\Users\\admin> ',
  'admin@WIN C:\\Users\\admin>',
  `deploy@web:/srv/${'long/'.repeat(20)}$ `,
])('recognises the prompt %j', async promptText => {
  const { prompt } = await createTestTerminal(promptText);

  expect(prompt.readEmptyPrompt()).toBe(promptText);
});

test.each([PROMPT, '$ ', '└─# ', '/ # '])('recognises %j inside tmux', async promptText => {
  const { prompt } = await createTestTerminal(ALTERNATE_SCREEN + promptText);

  expect(prompt.readEmptyPrompt()).toBe(promptText);
});

test('ignores a second prompt at the right edge', async () => {
  const { prompt } = await createTestTerminal(`${PROMPT}\x1b7\x1b[32G12:30:45\x1b8`);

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
  ['a numbered comment line in an editor', `${ALTERNATE_SCREEN} 12 # `],
  ['input from before a reconnect', `${ALTERNATE_SCREEN}${PROMPT}rm old.log # `],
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

test.each([
  ['q in the pager of git', ':', 'q'],
  ['q in the pager of systemctl', 'lines 1-9/9 (END)', 'q'],
  ['q in top', '\x1b[?25l', 'q'],
  ['Ctrl+D in psql', 'postgres=# ', '\x04'],
  ['Ctrl+Z in a running program', '', '\x1a'],
])('sees an empty prompt after %s', async (_name, output, key) => {
  const { prompt, input, writeOutput } = await createTestTerminal(output);

  input.sendData(key);
  await writeOutput(`\r\n${PROMPT}`);

  expect(prompt.readEmptyPrompt()).toBe(PROMPT);
});

test('sees no empty prompt after a q that no pager has read', async () => {
  const { prompt, input, writeOutput } = await createTestTerminal(`${PROMPT}sleep 5\r\n`);

  input.sendData('q');
  await writeOutput(PROMPT);

  expect(prompt.readEmptyPrompt()).toBeNull();
});

test('remembers an unusual prompt that the user has confirmed', async () => {
  const { prompt } = await createTestTerminal('[root@esxi:~] ');

  prompt.confirmPrompt();

  expect(prompt.readEmptyPrompt()).toBe('[root@esxi:~] ');
});

test.each([
  'Password: ',
  '[sudo] deploy 的密码：',
  'Continue? [Y/n] ',
  'Overwrite? [no] ',
  '> ',
  '>>> ',
  'MariaDB [shop]> ',
  'shop=> ',
  '127.0.0.1:6379> ',
  'Press Enter to continue',
  'Waiting... ',
])('never remembers %j as a prompt', async text => {
  const { prompt } = await createTestTerminal(text);

  prompt.confirmPrompt();

  expect(prompt.readEmptyPrompt()).toBeNull();
});
