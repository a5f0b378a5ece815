import type { IParser } from '@xterm/headless';

/** The sequences for which xterm.js loops once for each count: REP, IL, DL, SU, SD, CHT and CBT. */
const REPEATING_FINALS = ['b', 'L', 'M', 'S', 'T', 'I', 'Z'];

/** More than any screen has rows or columns. */
const MAX_REPEAT_COUNT = 1000;

/** Drops sequences with an absurd count, since a dozen such bytes in a log would freeze the app. */
export function limitRepeatCounts(parser: IParser): void {
  for (const final of REPEATING_FINALS) {
    parser.registerCsiHandler({ final }, ([count]) => Number(count) > MAX_REPEAT_COUNT);
  }
}
