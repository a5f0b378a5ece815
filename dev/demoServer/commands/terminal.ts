import { createFailure, listOperands } from './programHelpers';
import type { DemoProgram, DemoPrograms } from './types';

const FULL_SCREEN_PROGRAM_NAMES = ['vi', 'vim', 'nano', 'htop'];

/** The demo shell cannot pass keys to a running program, so a pager prints everything at once. */
export function createTerminalPrograms(): DemoPrograms {
  const printFiles: DemoProgram = (args, process) =>
    process.runAsUser(process.username, ['cat', ...listOperands(args)]);
  const programs: DemoPrograms = { less: printFiles, more: printFiles };
  for (const name of FULL_SCREEN_PROGRAM_NAMES) {
    programs[name] = () =>
      createFailure(
        `${name}: demo servers have no full-screen programs. Add a real server to use them.`,
      );
  }
  return programs;
}
