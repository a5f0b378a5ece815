import fs from 'node:fs';
import fc from 'fast-check';
import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import { buildPlan } from '../../../src/services/batch/batchRuns';
import { renderSnippet } from '../../../src/services/snippets/variables/renderSnippet';
import type { SnippetLanguage } from '../../../src/types/snippet';
import { addSshdServer } from '../../support/addSshdServer';
import { buildStep, startPlan } from '../../support/batchRuns';
import { createTestServices } from '../../support/createTestServices';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { startSshd, type Sshd } from '../../support/sshd';

/** Has the quotes, escapes and interpolations of every language. */
const SPECIAL_VALUE = `it's "a" $(echo b) \`echo c\` \${HOME} $_ @d #{1} {0} %s *; é 🚀 !e \\n \\`;

const SHELL_BODIES = {
  'no quotes': 'printf %s {{value}}',
  'single quotes': "printf %s '{{value}}'",
  'double quotes': 'printf %s "{{value}}"',
  'an assignment': 'text={{value}}; printf %s "$text"',
  'a substitution in double quotes': 'printf %s "$(printf %s {{value}})"',
  'the position after a parameter': 'printf %s "$unset_name{{value}}"',
  'a line after a comment with a quote': "# it's a comment\nprintf %s {{value}}",
  'a heredoc': 'cat <<END_OF_TEXT\n$unset_name{{value}}\nEND_OF_TEXT',
  'a quoted heredoc': "cat <<'END_OF_TEXT'\n{{value}}\nEND_OF_TEXT",
  'an indented heredoc in a pipeline': 'cat <<-END_OF_TEXT | cat\n\t{{value}}\n\tEND_OF_TEXT',
  'a heredoc of a group': '{ cat; } <<END_OF_TEXT\n{{value}}\nEND_OF_TEXT',
  'a heredoc in a substitution': 'printf %s "$(cat <<END_OF_TEXT\n{{value}}\nEND_OF_TEXT\n)"',
  'a substitution in a heredoc': 'cat <<END_OF_TEXT\n$(printf %s {{value}})\nEND_OF_TEXT',
  'a printf format': 'printf "{{value}}"',
  'a case branch': 'case a in a) printf %s {{value}} ;; esac',
  'an argument of a nested shell': `sh -c 'printf %s "$1"' sh {{value}}`,
};

let sshd: Sshd;

beforeAll(async () => {
  sshd = await startSshd();
});
afterAll(() => sshd.stop());

async function runBodies(bodies: string[], language: SnippetLanguage, value = SPECIAL_VALUE) {
  const services = await createTestServices({ sshTransport: createNodeSshTransport() });
  const server = await addSshdServer(services, sshd);
  const steps = bodies.map(body =>
    buildStep(renderSnippet({ body, language }, new Map([['value', value]])).script!, language),
  );
  return (await startPlan(services, buildPlan(steps, [server], false))).waitForResults();
}

async function runBody(body: string, language: SnippetLanguage = 'bash') {
  return (await runBodies([body], language))[0];
}

describeIfAvailable(['python3', 'perl', 'zsh'], 'interpreters', () => {
  test.each<[SnippetLanguage, string]>([
    ['sh', 'echo "${BASH_VERSION:-ran}"; exit 3'],
    ['bash', 'words=(ran); echo "${words[0]}"; exit 3'],
    ['zsh', 'print ran; exit 3'],
    ['python', 'print("ran")\nraise SystemExit(3)'],
    ['perl', 'print "ran"; exit 3;'],
  ])('runs %s and reports its exit code', async (language, body) => {
    expect(await runBody(body, language)).toMatchObject({ output: 'ran', exitCode: 3 });
  });

  test('prefers the shebang to the language', async () => {
    expect((await runBody('#!/usr/bin/env python3\nprint(6 * 7)', 'bash')).output).toBe('42');
  });

  test.each<[SnippetLanguage, string]>([
    ['python', 'print({{value}})'],
    ['python', "print('{{value}}')"],
    ['python', 'print(f"{\'\'}{{value}}")'],
    ['python', '# it\'s a comment\nprint("""{{value}}""")'],
    ['perl', 'print {{value}};'],
    ['perl', "print '{{value}}';"],
    ['perl', 'print "{{value}}";'],
    ['zsh', 'printf %s "{{value}}"'],
  ])('passes a value as data to %s in %j', async (language, body) => {
    expect((await runBody(body, language)).output).toBe(SPECIAL_VALUE);
  });
});

test('applies the options of a shebang', async () => {
  expect(await runBody('#!/bin/sh -e\nfalse\necho continued')).toMatchObject({
    output: '',
    exitCode: 1,
  });
});

test('names an interpreter that is not installed', async () => {
  expect(await runBody('#!/opt/missing/lua\nprint(1)')).toMatchObject({
    output: expect.stringContaining('/opt/missing/lua'),
    exitCode: 127,
  });
});

test('runs a script that checks whether it was sourced', async () => {
  expect((await runBody('[[ "${BASH_SOURCE[0]}" == "$0" ]] && echo executed')).output).toBe(
    'executed',
  );
});

test('runs a script that starts itself again', async () => {
  const body = '#!/bin/sh\n[ -n "$BASH_VERSION" ] || exec bash "$0" "$@"\necho ran; exit 3';

  expect(await runBody(body)).toMatchObject({ output: 'ran', exitCode: 3 });
});

test('deletes the file of a script that starts itself again', async () => {
  const { output: path } = await runBody('[ -n "$1" ] || exec "$0" again\necho "$0"');

  expect(path).toMatch(/snippet\.\w+$/);
  expect(fs.existsSync(path)).toBe(false);
});

test('runs a body with a byte order mark and CRLF', async () => {
  expect((await runBody('\ufeff#!/bin/bash\r\nif true; then\r\n  echo ran\r\nfi\r\n')).output).toBe(
    'ran',
  );
});

test.each(['sh', 'bash'] as const)(
  'keeps the remaining lines of a %s script from its stdin',
  async language => {
    expect((await runBody('cat\nread -r line\necho "line:$line"', language)).output).toBe('line:');
  },
);

test('runs a body of 64 KB', async () => {
  expect((await runBody(`${"# it's filler\n".repeat(4680)}echo ran`)).output).toBe('ran');
});

test('keeps the order of stdout and stderr', async () => {
  expect((await runBody('echo 1; echo 2 >&2; echo 3')).output).toBe('1\n2\n3');
});

test('keeps the start and the end of a long output', async () => {
  expect((await runBody('seq 200000')).output).toMatch(
    /^1\n2\n[^]*characters left out[^]*\n200000$/,
  );
});

test.each([
  ...Object.entries(SHELL_BODIES),
  ['ANSI-C quotes', "printf %s $'{{value}}'"],
  ['a here-string', 'cat <<< {{value}}'],
])('passes a value as data in %s', async (_, body) => {
  expect((await runBody(body)).output).toBe(SPECIAL_VALUE);
});

test.each(['sh', 'bash'] as const)('passes random punctuation as data to %s', async language => {
  const bodies = Object.values(SHELL_BODIES);
  const values = fc
    .string({ unit: fc.constantFrom(...'\'"`$\\(){}#!;* z'), minLength: 1, maxLength: 30 })
    .map(text => text.trim() || 'z');

  await fc.assert(
    fc.asyncProperty(values, async value => {
      const results = await runBodies(bodies, language, value);

      expect(results.map(result => result.output)).toEqual(bodies.map(() => value));
    }),
    { numRuns: 4, seed: 1, endOnFailure: true },
  );
});
