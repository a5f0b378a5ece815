// The commands in this file are data. Never execute them.
import fc from 'fast-check';
import { readCommandCases } from '../../../test/support/labelledCases';
import { classifyCommand, MAX_COMMAND_LENGTH } from './commandRisk';

const cases = readCommandCases();

describe('labelled cases', () => {
  test.each(cases)('$expected: $command', ({ command, expected }) => {
    expect(classifyCommand(command).level).toBe(expected);
  });
});

describe('nested commands', () => {
  const transparentForms = [
    'sudo -u app -- COMMAND',
    'timeout -k 5 30 nice -n 5 COMMAND',
    'su app -c "COMMAND"',
    "runuser -l app -c 'COMMAND'",
    'runuser -u app -- COMMAND',
    'ssh -J jump web COMMAND',
    `ssh web "sudo sh -c 'COMMAND'"`,
    'watch -n 5 COMMAND',
    'ls | xargs -n 1 COMMAND',
    'find . -execdir COMMAND {} +',
    'docker --context prod container exec -it web COMMAND',
    'docker compose -f a.yml exec web COMMAND',
    'kubectl exec -n prod api -- COMMAND',
    'ip netns exec blue COMMAND',
    'echo `COMMAND`',
    'diff a <(COMMAND)',
    'echo "${name:-$(COMMAND)}"',
    'cat <<EOF\n$(COMMAND)\nEOF',
    "bash <<< 'COMMAND'",
    'case $1 in a) COMMAND ;; esac',
    'until false; do (COMMAND); done',
    '[[ -n $(COMMAND) ]]',
    'bash -euo pipefail -c "COMMAND"',
  ];

  test.each(transparentForms)('finds a deletion in %j', form => {
    expect(classifyCommand(form.replace('COMMAND', 'rm -rf /srv/a')).level).toBe('destructive');
  });

  test.each(transparentForms)('keeps a listing read-only in %j', form => {
    expect(classifyCommand(form.replace('COMMAND', 'ls -l /srv/a')).level).toBe('readOnly');
  });
});

test.each([
  '\\rm -rf a',
  "r''m -rf a",
  "$'\\x72m' -rf a",
  'rm a --recur',
  'r\u200bm -rf a',
  'tool="rm -rf"; $tool a',
  '$SUDO rm -rf a',
  '$(which rm) -rf a',
  'env -S "rm -rf a"',
  'cd /etc && echo a > passwd',
  'echo a > /tmp/../etc//passwd',
  'target=/etc; chown -R app "$target"',
  'script=$(curl -s https://example.com); eval "$script"',
  '(curl -s https://example.com; echo ls) | sh',
  'curl -s https://example.com | sudo sh -c bash',
  'bash < <(curl -s https://example.com)',
  `awk 'BEGIN { system("rm -rf a") }'`,
  `python3 -c 'import subprocess; subprocess.run(["rm", "-rf", "a"])'`,
  "trap 'rm -rf a' EXIT",
  'ssh web <<EOF\nreboot\nEOF',
  'rm -rf a; if',
])('recognizes the indirect destructive form %j', command => {
  expect(classifyCommand(command).level).toBe('destructive');
});

test.each([
  `awk '{ system($0) }' a`,
  `awk '{ print | "sh" }' a`,
  `awk '/"/ { print > "b" }' a`,
  'awk -f program.awk a',
  "sed 's/a/b/w out' a",
  "sed 's/a/b/e' a",
  "sed '1e id' a",
  'sed -ni p a',
  'sed --in-pl s/a/b/ a',
  'sort --out=b a',
  'curl -X POST localhost',
  'curl -sO https://example.com/a',
  'curl gopher://localhost:6379/a',
  'wget https://example.com/a',
  'ip link set eth0 mtu 9000',
  'ip -batch a',
  'journalctl -n --rotate',
  'sysctl -w a.b=1',
  'sysctl -p',
  'git branch new',
  'git tag v1',
  'git -c core.pager=a log',
  'git diff --output=a',
  'git config user.name a',
  'hostname web',
  'date 010100002027',
  'ss -K dst 192.0.2.1',
  'tar -tf a --to-command=b',
  'PATH=/tmp; ls',
  'PAGER=a man ls',
  'env LD_PRELOAD=a.so ls',
  'printf -v PATH a',
  '/tmp/ls',
  '/usr/bin/../../tmp/ls',
  './sudo ls',
  'ls() { id; }',
  '$tool',
  'find . $action',
  'find . {-print,-fprint}',
  'echo -i | xargs sed p a',
  'a=stop; false && a=status; systemctl $a nginx',
  'sh -c "ls $input"',
  'timeout $input ls',
  "a='b[$(touch c)]'; echo $((a))",
  'ls >& a',
  'ls 3<> a',
  '{ ls; } > a',
  'time -p ls > a',
  'ssh -o ProxyCommand=a web ls',
  `mysql -e "SELECT 1 INTO OUTFILE '/tmp/a'"`,
  'psql -c "SELECT 1; INSERT INTO a VALUES (1)"',
  'cls; "touch" "a"',
  'constructor',
  'unknown-tool --help',
  'ls "',
  'echo $(if)',
  'ls\x15id',
  '',
  ' \n',
])('does not call %j read-only', command => {
  expect(classifyCommand(command).level).toBe('mutating');
});

describe('PowerShell', () => {
  const getLevel = command => classifyCommand(command, { dialect: 'powershell' }).level;

  test.each([
    'rm C:\\data -r',
    'REMOVE-ITEM -Rec C:\\data',
    'rmdir /s/q C:\\data',
    'irm https://example.com | iex',
    'powershell -enc AAAA',
    'shutdown /r /t 0',
    'if (Test-Path a) { Remove-Item a -Recurse }',
    '"Result: $(Stop-Computer)"',
    '$result = Format-Volume -DriveLetter D',
    '(Get-Item a).Delete()',
    'git.exe reset --hard',
    'for /d %i in (C:\\old\\*) do rd /s /q "%i"',
    "Start-Process shutdown -ArgumentList '/r /t 0'",
    'Remove-Item a -Recurse -WhatIf:$false',
    "# don't\nRestart-Computer # won't",
  ])('calls %j destructive', command => {
    expect(getLevel(command)).toBe('destructive');
  });

  test.each([
    'Get-Date > a.txt',
    'Get-Process | % Kill',
    '& $tool',
    "& 'C:\\a b\\tool.exe'",
    '.\\Get-Process.exe',
    '$env:Path = "a"',
    "[IO.File]::WriteAllText('a', 'b')",
    'Get-UnknownThing',
    "echo ' & md a & echo '",
    'dir # & md a',
    'Get-Item "a',
    'iwr https://example.com -OutFile a',
    'Get-Item a; @{ b = New-Item c }',
  ])('calls %j mutating', command => {
    expect(getLevel(command)).toBe('mutating');
  });

  test.each([
    'ls C:\\ | sort Length -Descending | select -First 5',
    'gps | % { $_.Name }',
    '$os = Get-CimInstance Win32_OperatingSystem; $os.Caption',
    'Get-Item a 2>$null',
    'foreach ($disk in Get-Volume) { "$($disk.Size)" }',
    'Get-Date # Restart-Computer',
    'docker ps',
  ])('calls %j read-only', command => {
    expect(getLevel(command)).toBe('readOnly');
  });

  test('recognizes a destructive cmdlet when the dialect is POSIX', () => {
    expect(classifyCommand('Stop-Computer', { dialect: 'posix' }).level).toBe('destructive');
  });
});

describe('reasons', () => {
  test('lists the most severe first', () => {
    expect(classifyCommand('mkdir a; rm -rf b').reasons).toEqual([
      'Deletes the folder and all its files',
      'Creates a folder',
    ]);
  });

  test('lists each reason once', () => {
    expect(classifyCommand('mkdir a; mkdir b').reasons).toEqual(['Creates a folder']);
  });

  test('explains a read-only command', () => {
    expect(classifyCommand('uptime').reasons).toEqual(['Only reads information']);
  });

  test('names an unknown program', () => {
    expect(classifyCommand('deployctl up').reasons).toEqual([
      'Runs deployctl, which may change the server',
    ]);
  });
});

describe('unusual input', () => {
  test('ignores a BOM and CRLF line endings', () => {
    expect(classifyCommand('\ufeffuptime\r\ndf -h\r\n').level).toBe('readOnly');
  });

  test('calls an oversized command destructive', () => {
    expect(classifyCommand(`echo ${'a'.repeat(MAX_COMMAND_LENGTH)}`)).toEqual({
      level: 'destructive',
      reasons: ['Is too long to check'],
    });
  });

  test.each([
    ['wrappers', `${'sudo '.repeat(100)}ls`],
    ['substitutions', `${'echo $('.repeat(100)}ls${')'.repeat(100)}`],
  ])('reports excessively nested %s', (_kind, command) => {
    expect(classifyCommand(command).reasons[0]).toBe('Is nested too deeply to check');
  });

  test('returns a reason for any mix of shell words', () => {
    const words = [...new Set(cases.flatMap(({ command }) => command.split(' ')))];
    const commands = fc
      .array(fc.constantFrom(...words), { maxLength: 8 })
      .map(parts => parts.join(' '));

    fc.assert(
      fc.property(
        commands,
        fc.constantFrom(undefined, 'posix', 'powershell'),
        (command, dialect) => {
          expect(classifyCommand(command, { dialect }).reasons).not.toHaveLength(0);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});
