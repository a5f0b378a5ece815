import { buildTerminalCommand } from './terminalCommand';

test('keeps a one-line script readable', () => {
  expect(buildTerminalCommand('df -h', 'bash', 'linux')).toBe("bash -c 'df -h'");
});

test('encodes PowerShell as UTF-16 for Windows', () => {
  const encodedScript = buildTerminalCommand('echo "é"\nexit', 'powershell', 'windows')
    .split(' ')
    .pop()!;

  expect(Buffer.from(encodedScript, 'base64').toString('utf16le')).toBe('echo "é"\nexit');
});

test('refuses another language on Windows', () => {
  expect(() => buildTerminalCommand('df -h', 'bash', 'windows')).toThrow(
    'not supported on Windows',
  );
});

test('refuses a script that cmd would cut off', () => {
  expect(() => buildTerminalCommand('a'.repeat(4000), 'powershell', 'windows')).toThrow(
    'exceeds 8191',
  );
});
