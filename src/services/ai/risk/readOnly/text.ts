import { getOptionValues, rejectArgument } from '../arguments';
import { classifyEnvironment, classifyShellVariables } from '../environment';
import type { Invocation, ReadOnlyRule } from '../types';
import { isReadOnlySedScript } from './sedScript';

function hasReadOnlySedScript(invocation: Invocation): boolean {
  const expressions = getOptionValues(invocation, '-e --expression');
  return (expressions.length > 0 ? expressions : invocation.operands.slice(0, 1)).every(
    isReadOnlySedScript,
  );
}

/** A string, or a regular expression in a position where `/` cannot be a division. */
const AWK_LITERAL = /"(?:[^"\\\n]|\\.){0,256}"|(^|[~(,!{};&|\n] ?)\/(?:[^/\\\n]|\\.){1,256}\//g;

/** In awk, `>` redirects after `print` and compares everywhere else. */
function redirectsAwkOutput(statement: string): boolean {
  const printIndex = statement.search(/\bprintf?\b/);
  return printIndex !== -1 && statement.includes('>', printIndex);
}

function hasReadOnlyAwkProgram({ operands: [source = ''] }: Invocation): boolean {
  const code = source.replace(AWK_LITERAL, '$1""').replace(/\|\|/g, ' or ');
  return !/\bsystem\b|[|@]/.test(code) && !code.split(/[;{}]/).some(redirectsAwkOutput);
}

export const TEXT_QUERIES: ReadOnlyRule[] = [
  {
    programs: `cat tac nl head tail wc cut paste join comm tr fold fmt pr column col colrm expand unexpand rev
      grep egrep fgrep zgrep zegrep bzgrep xzgrep zcat gzcat bzcat xzcat zstdcat lz4cat diff zdiff cmp od
      hexdump hd strings jq numfmt seq expr bc factor cal yes more zless zmore whatis apropos tsort look`,
  },
  {
    programs: 'sed',
    allowedOptions:
      '-n -e -E -r -s -u -z --quiet --silent --expression --regexp-extended --null-data --unbuffered',
    when: hasReadOnlySedScript,
  },
  {
    programs: 'awk',
    allowedOptions: '-F -v --field-separator --assign',
    when: hasReadOnlyAwkProgram,
  },
  { programs: 'sort shuf iconv base64 base32', forbiddenOptions: '-o --output --compress-program' },
  { programs: 'uniq xxd', maxOperandCount: 1 },
  {
    programs: 'tee',
    when: ({ operands }) => operands.every(path => /^\/dev\/(null|stderr|stdout|tty)$/.test(path)),
  },
  {
    programs: 'less',
    forbiddenOptions: '-o -O --log-file --LOG-FILE',
    when: rejectArgument(/^\+.*[!|]/),
  },
  {
    programs: 'rg ag bat batcat',
    forbiddenOptions: '--pre --pager --hostname-bin --generate-config-file --build --clear',
  },
  { programs: 'man', allowedOptions: '-k -f -a -w' },
  { programs: 'yq', forbiddenOptions: '-i -s --inplace --in-place --split-exp' },
  { programs: 'xmllint', forbiddenOptions: '-o --output --shell' },
  {
    programs: 'python',
    when: ({ args }) => args[0] === '-m' && args[1] === 'json.tool',
    maxOperandCount: 1,
  },

  // Shell builtins.
  {
    programs:
      'echo true false : test [ sleep wait type which whereis help jobs times clear tput break continue return shift',
  },
  // `printf -v NAME` assigns a variable.
  { programs: 'printf', firstArgument: /^[^-$`{]/ },
  { programs: 'command', requiredOptions: '-v -V' },
  { programs: 'read local', when: ({ operands }) => classifyShellVariables(operands).length === 0 },
  { programs: 'export', when: ({ operands }) => classifyEnvironment(operands).length === 0 },
  { programs: 'set', allowedOptions: '-e -u -x -o', subcommands: '(none), pipefail (none)' },
  { programs: 'alias umask ulimit env declare', maxOperandCount: 0 },
  { programs: 'history', allowedOptions: '' },
  { programs: 'xargs', allowedOptions: '-0 -r', maxOperandCount: 0 },
];
