import {
  assertCommandFitsShell,
  assertCommandIsVisible,
  encodeExecution,
  encodeInsertion,
} from './commandInput';

const PLAIN = { shellName: 'sh', isBracketedPasteOn: false, hasTrustedBracketedPaste: false };
const BRACKETED = { shellName: 'bash', isBracketedPasteOn: true, hasTrustedBracketedPaste: true };
const INSIDE_TMUX = { ...BRACKETED, hasTrustedBracketedPaste: false };

test.each(['ls\rpwd', 'ls\x1b[201~', 'ls\x15pwd', 'ls \u202etxt', 'l\u200bs', 'ls\u{e0041}'])(
  'refuses the hidden character in %j',
  command => {
    expect(() => assertCommandIsVisible(command)).toThrow('control or invisible');
  },
);

test.each(['echo 服务器 🚀', '\ufeffcd /srv\r\n\tls\r\n'])('accepts %j', command => {
  expect(() => assertCommandIsVisible(command)).not.toThrow();
});

test('refuses a line that a minimal shell would cut short', () => {
  expect(() => assertCommandFitsShell(`echo ${'é'.repeat(600)}`, PLAIN)).toThrow('1000 bytes');
});

test('accepts a long line for bash inside tmux', () => {
  expect(() => assertCommandFitsShell(`echo ${'x'.repeat(5000)}`, INSIDE_TMUX)).not.toThrow();
});

test('inserts a command without its final line break', () => {
  expect(encodeInsertion('ls -l\r\n', PLAIN)).toBe('ls -l');
});

test('inserts several lines as a bracketed paste', () => {
  expect(encodeInsertion('cd\nls', BRACKETED)).toBe('\x1b[200~cd\rls\x1b[201~');
});

test.each([PLAIN, INSIDE_TMUX])('cannot insert several lines with %j', context => {
  expect(encodeInsertion('cd\nls', context)).toBeNull();
});

test.each([
  ['sh', '{\rcd\rls\r}\r'],
  ['powershell', '. {\rcd\rls\r}\r'],
  [null, 'cd\rls\r'],
])('types several lines for the shell %j', (shellName, expectedData) => {
  expect(encodeExecution('cd\nls\n', { ...PLAIN, shellName })).toBe(expectedData);
});

test.each(["awk '!seen[$0]++'", '[ ! -e a ] && [ a != b ]'])(
  'runs %j without a wrapper',
  command => {
    expect(encodeExecution(command, BRACKETED)).toBe(`\x1b[200~${command}\x1b[201~\r`);
  },
);
