import { latin1FromBytes } from 'just-bash';
import type { DemoMachine } from '../DemoMachine';
import { createFailure, joinLines } from './programHelpers';
import type { DemoOutput, DemoProcess, DemoPrograms } from './types';

const ACCESS_LOG_PATH = '/var/log/nginx/access.log';

/** Knows only the "Count status codes" snippet. */
function runPython(machine: DemoMachine, args: string[], { context }: DemoProcess): DemoOutput {
  const script = args[0] === '-c' ? args[1] : latin1FromBytes(context.stdin);
  if (!script.includes('Counter') || !script.includes(ACCESS_LOG_PATH)) {
    return createFailure('python3: demo servers run only the "Count status codes" snippet');
  }
  const countsByStatus = new Map<string, number>();
  for (const [, status] of machine.readTextFile(ACCESS_LOG_PATH).matchAll(/" (\d{3}) /g)) {
    countsByStatus.set(status, (countsByStatus.get(status) ?? 0) + 1);
  }
  return joinLines(
    [...countsByStatus].sort((first, second) => second[1] - first[1]).map(entry => entry.join(' ')),
  );
}

export function createSnippetPrograms(machine: DemoMachine): DemoPrograms {
  return {
    certbot: args => (args.includes('--quiet') ? '' : 'No renewals were attempted.\n'),
    pg_dump: () => 'PGDMP\n'.repeat(2048),
    python3: (args, process) => runPython(machine, args, process),
  };
}
