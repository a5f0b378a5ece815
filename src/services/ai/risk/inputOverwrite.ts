import { splitList } from './lists';
import { getCanonicalProgram } from './programs';
import type { ShellCommand } from './types';
import { unwrapCommand } from './unwrapCommand';

const TEXT_FILTERS = splitList(
  'cat tac grep egrep sed awk sort uniq head tail cut paste column iconv jq yq xmllint',
);

/** Real pipelines are shorter. The limit keeps the time linear for any input. */
const MAX_STAGE_COUNT = 12;

function getWordsWithoutSudo(command: ShellCommand): string[] {
  const wrappedCode =
    command.words[0]?.text === 'sudo' ? unwrapCommand('sudo', command) : undefined;
  return (wrappedCode?.commands?.[0] ?? command).words.map(word => word.text);
}

function listTruncatedPaths(command: ShellCommand): string[] {
  const [program, ...args] = getWordsWithoutSudo(command);
  const isTruncatingTee = program === 'tee' && !args.some(argument => argument.startsWith('-'));
  const redirectedPaths = command.writes.filter(write => !write.isAppend).map(write => write.path);
  return [...redirectedPaths, ...(isTruncatingTee ? args : [])].filter(
    path => !path.startsWith('/dev/'),
  );
}

/** Detects `sort a > a` and `sort a | tee a`, which truncate the file before it is read. */
export function overwritesOwnInput(command: ShellCommand): boolean {
  const truncatedPaths = new Set(listTruncatedPaths(command));
  if (truncatedPaths.size === 0) {
    return false;
  }
  let stage: ShellCommand | undefined = command;
  for (let stageCount = 0; stage && stageCount < MAX_STAGE_COUNT; stageCount++) {
    const [program = '', ...args] = getWordsWithoutSudo(stage);
    if (
      TEXT_FILTERS.includes(getCanonicalProgram(program)) &&
      args.some(argument => truncatedPaths.has(argument))
    ) {
      return true;
    }
    stage = stage.pipedFrom;
  }
  return false;
}
