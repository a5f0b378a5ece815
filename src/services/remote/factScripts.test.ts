import { parsePosixFacts, parseWindowsFacts } from './factScripts';

test.each([
  ['Ubuntu', '24.04', 'Ubuntu 24.04'],
  ['Debian GNU/Linux', '12', 'Debian 12'],
  ['Arch Linux', '', 'Arch Linux'],
  ['macOS', '15.6.1', 'macOS 15'],
  ['macOS', '10.15.7', 'macOS 10.15'],
])('names %s %s as %s', (name, version, expected) => {
  expect(parsePosixFacts(`name=${name}\nversion=${version}\n`).osName).toBe(expected);
});

test.each([
  ['Windows Server 2022 Datacenter', 20348, 'Windows Server 2022'],
  ['Windows 10 Pro', 19045, 'Windows 10'],
  ['Windows 10 Pro', 26100, 'Windows 11'],
])('names %s, build %d, as %s', (name, build, expected) => {
  expect(parseWindowsFacts(`name=${name}\r\nbuild=${build}\r\n`).osName).toBe(expected);
});

test('reads the shell, the package manager and the privileges', () => {
  const facts = parsePosixFacts('shell=/usr/bin/fish\nisRoot=true\npackageManager=apt-get\n');

  expect(facts).toMatchObject({ shell: 'fish', packageManager: 'apt', isRoot: true });
});

test('has defaults for empty output', () => {
  expect(parsePosixFacts('')).toEqual({
    osName: 'Linux',
    shell: 'sh',
    packageManager: null,
    isRoot: false,
  });
});

test('shortens a long name and removes its control characters', () => {
  expect(parsePosixFacts(`name=\x1b${'x'.repeat(500)}`).osName).toBe('x'.repeat(40));
});
