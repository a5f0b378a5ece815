import { runInNewContext } from 'node:vm';
import type { SnippetLanguage } from '../../../types/snippet';
import { listVariables } from './placeholders';
import { renderSnippet } from './renderSnippet';

function renderValue(body: string, value: string, language: SnippetLanguage = 'bash') {
  const { script, errorMessagesByName } = renderSnippet(
    { body, language },
    new Map([['value', value]]),
  );
  return { script, errorMessage: errorMessagesByName.get('value') };
}

test.each([
  'echo ${HOME}',
  "docker ps --format '{{.Names}}'",
  "docker inspect -f '{{range .Mounts}}{{json .}}{{println}}{{else}}none{{end}}' web",
  "ansible all -m debug -a 'msg={{ inventory_hostname }}'",
  "echo '${{matrix}}'",
  "echo '{% for key, item in hosts %}{{key}} {{item}} {{port==22}}{% endfor %}'",
])('finds no variable in %s', body => {
  expect(listVariables(body)).toEqual([]);
});

test('writes an escaped placeholder literally', () => {
  expect(renderValue("echo '{{\\item}}' {{value}}", 'a').script).toBe("echo '{{item}}' 'a'");
});

test.each(['grep {{value}} log', 'sudo rm -f "{{value}}"'])(
  'refuses a value that would become an option in %s',
  body => {
    expect(renderValue(body, '-r').errorMessage).toMatch(/as an option/);
  },
);

test.each([
  'grep -- {{value}} log',
  'grep -e {{value}} log',
  'ls {{value=-l}}',
  'ls ./{{value}}',
  'printf %s {{value}}',
])('accepts a leading dash in %s', body => {
  expect(renderValue(body, '-r').script).toContain("'-r'");
});

test('uses one default for every occurrence of a variable', () => {
  expect(
    renderSnippet({ body: 'echo {{name}} {{name=web}}', language: 'sh' }, new Map()).script,
  ).toBe("echo 'web' 'web'");
});

test('requires a value unless the default is empty', () => {
  expect(renderValue('ls /srv/{{value=app}}', ' ').errorMessage).toBe('Enter a value.');
  expect(renderValue('ls /srv/{{value=}}', '').script).toBe("ls /srv/''");
});

test('does not expand a placeholder inside a value', () => {
  expect(renderValue('echo {{value}} {{other=b}}', '{{other}}').script).toBe(
    "echo '{{other}}' 'b'",
  );
});

test('removes stray spaces and invisible characters from a value', () => {
  expect(renderValue('echo {{value}}', ' we\u200bb\r\n').script).toBe("echo 'web'");
});

test('refuses a value of several lines', () => {
  expect(renderValue('# {{value}}', 'a\nb').errorMessage).toMatch(/one line/);
});

test('refuses a value that completes the terminator of a heredoc', () => {
  expect(renderValue("cat <<'END'\nE{{value}}\nuptime\nEND", 'ND').errorMessage).toMatch(
    /here-document/,
  );
});

test.each([
  'echo $(( {{value}} + 1 ))',
  '(( {{value}} > 1 ))',
  '[[ "{{value}}" -gt 1 ]]',
  'for ((i = 0; i < {{value}}; i++)); do :; done',
])('accepts only a whole number in %s', body => {
  expect(renderValue(body, 'a[$(id)]').errorMessage).toBe('Enter a whole number.');
  expect(renderValue(body, '42').script).toBe(body.replace('{{value}}', '42'));
});

test.each<[SnippetLanguage, string]>([
  ['bash', "sudo -u app bash -c 'echo {{value}}'"],
  ['bash', "su -c 'echo {{value}}' app"],
  ['bash', 'docker exec web sh -c "echo {{value}}"'],
  ['bash', 'ssh backup echo {{value}}'],
  ['bash', 'eval echo {{value}}'],
  ['bash', "awk '/{{value}}/' log"],
  ['bash', "sed 's/a/{{value}}/' log"],
  ['bash', 'psql -c "select \'{{value}}\'"'],
  ['bash', 'sudo bash <<END\necho {{value}}\nEND'],
  ['bash', 'echo "echo {{value}}" | sudo sh'],
  ['bash', '{ echo "echo {{value}}"; } | tee log | sh'],
  ['bash', '. /dev/stdin <<END\necho {{value}}\nEND'],
  ['bash', '$SUDO sh -c "echo {{value}}"'],
  ['bash', '"$SHELL" -c "echo {{value}}"'],
  ['bash', 'sh -c {{value}}'],
  ['bash', 'name={{value}}; sudo sh -c "echo $name"'],
  ['bash', 'export name="{{value}}"; text="echo ${name}"; eval "$text"'],
  ['bash', 'text="echo {{value}}"; bash -c "$text"'],
  ['bash', 'name={{value}}; psql <<END\nselect $name\nEND'],
  ['bash', 'for name in {{value}}; do ssh backup ls "$name"; done'],
  ['bash', 'run() { eval "$@"; }; run echo {{value}}'],
  ['bash', 'days={{value}}; echo $((days * 24))'],
  ['bash', 'days={{value}}; [[ $days -gt 1 ]]'],
  ['bash', 'days={{value}}; let hours=days*24'],
  ['bash', 'declare -i days={{value}}'],
  ['bash', 'echo `echo {{value}}`'],
  ['bash', 'echo "${NAME:-{{value}}}"'],
  ['bash', 'echo \\{{value}}'],
  ['bash', 'echo "unclosed {{value}}'],
  ['bash', '#!/usr/bin/env fish\necho {{value}}'],
  ['python', 'os.system("echo {{value}}")'],
  ['python', 'name = {{value}}\nos.system("echo " + name)'],
  ['python', 'name = {{value}}\nsubprocess.run(f"echo {name}", shell=True)'],
  ['python', 'subprocess.run(["sh", "-c", "echo {{value}}"])'],
  ['python', 'print(r"{{value}}")'],
  ['perl', "s/'//; print {{value}}; # '"],
  ['ruby', 'puts `echo {{value}}`'],
  ['javascript', "/'/.test({{value}}) // '"],
  ['powershell', 'Invoke-Expression "echo {{value}}"'],
  ['powershell', 'echo "$(echo {{value}})"'],
])('accepts only a plain word where %s could run the value: %j', (language, body) => {
  expect(renderValue(body, 'a; id', language).errorMessage).toMatch(/as code/);
  expect(renderValue(body, 'web-01', language).script).toContain('web-01');
});

test.each([
  'sudo journalctl -u ssh --since {{value}}',
  "awk -v since={{value}} '$1 > since' log",
  "sed -n '1p' /var/log/{{value}}.log",
  'python3 report.py {{value}}',
  'python3 report.py -c {{value}}',
  'since={{value}}; $SUDO journalctl --since "$since" | sed "s/$HOSTNAME//"',
  'since={{value}}; sudo sh -c \'echo "$1"\' sh "$since"',
  'directory={{value}}; bash "$directory/run.sh"',
  'count=$(grep -c {{value}} log); echo $((count + 1))',
  'text={{value}}; text="$text!"; echo $((${#text} + 1))',
  "echo {{value}} | awk '{ print $1 }'",
])('accepts spaces in an ordinary argument: %s', body => {
  expect(renderValue(body, '1 hour ago').script).toContain("'1 hour ago'");
});

test.each(['{{value}}', "'{{value}}'", '"{{value}}"', '`{{value}}`'])(
  'passes a value as data to JavaScript in %s',
  body => {
    const value = '\'"`${1 + 1} é \\';

    expect(runInNewContext(renderValue(body, value, 'javascript').script!)).toBe(value);
  },
);

test.each([
  ['echo {{value}}', "echo 'it''s $a \"b\"'"],
  ["echo 'C:\\{{value}}'", "echo 'C:\\it''s $a \"b\"'"],
  ['echo "{{value}}"', 'echo "it\'s `$a `"b`""'],
])('quotes a value for PowerShell in %s', (body, expectedScript) => {
  expect(renderValue(body, 'it\'s $a "b"', 'powershell').script).toBe(expectedScript);
});

test('escapes the interpolation of Ruby', () => {
  expect(renderValue('puts "{{value}}"', '#{1}', 'ruby').script).toBe('puts "\\x23\\x7b1\\x7d"');
});
