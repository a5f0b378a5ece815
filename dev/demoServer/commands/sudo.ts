import { DEMO_PASSWORD } from '../demoHosts';
import type { DemoMachine } from '../DemoMachine';
import { createFailure, getOptionValue, hasFlag, listOperands } from './programHelpers';
import type { DemoPrograms, DemoStreams } from './types';

/** sudo's default `passwd_tries`. */
const MAX_PASSWORD_ATTEMPTS = 3;

/** Applies the host's `sudoPolicy`. Resolves sudo's error message, or null if access is granted. */
export async function checkSudoAccess(
  { host }: DemoMachine,
  username: string,
  readPassword: DemoStreams['readSudoPassword'],
): Promise<string | null> {
  if (username === 'root' || host.sudoPolicy === 'noPassword') {
    return null;
  }
  for (let attemptCount = 0; attemptCount < MAX_PASSWORD_ATTEMPTS; attemptCount++) {
    const password = (await readPassword?.()) ?? null;
    if (password === null) {
      return 'sudo: a password is required';
    }
    if (password === DEMO_PASSWORD) {
      return host.sudoPolicy === 'denied' ? `${username} is not in the sudoers file.` : null;
    }
  }
  return `sudo: ${MAX_PASSWORD_ATTEMPTS} incorrect password attempts`;
}

export function createSudoPrograms(machine: DemoMachine): DemoPrograms {
  /** Stands in for sudo's timestamp: one command line asks only once. */
  const authenticatedSignals = new WeakSet<AbortSignal>();

  return {
    async sudo(args, process) {
      const [commandName] = listOperands(args, ['-u', '-p', '-g']);
      const options = commandName ? args.slice(0, args.indexOf(commandName)) : args;
      if (!authenticatedSignals.has(process.signal)) {
        const readPassword = hasFlag(options, 'n') ? undefined : process.readSudoPassword;
        const refusal = await checkSudoAccess(machine, process.username, readPassword);
        if (refusal) {
          return createFailure(refusal);
        }
        authenticatedSignals.add(process.signal);
      }
      return process.runAsUser(getOptionValue(options, '-u') ?? 'root', args.slice(options.length));
    },
  };
}
