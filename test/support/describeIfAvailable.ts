import { listMissingRequirements } from './requirements';

/** A suite that needs `root` or extra programs. Without them it skips, or fails when CI is set. */
export function describeIfAvailable(
  requirements: string[],
  title: string,
  defineTests: () => void,
) {
  const missingNames = listMissingRequirements(requirements).join(', ');
  if (!missingNames) {
    describe(title, defineTests);
  } else if (process.env.CI) {
    throw new Error(`suite "${title}" needs ${missingNames}`);
  } else {
    // eslint-disable-next-line jest/no-disabled-tests
    test.skip(`${title} (needs ${missingNames})`, () => {});
  }
}
