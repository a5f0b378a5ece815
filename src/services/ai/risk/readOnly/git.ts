import type { ReadOnlyRule } from '../types';

/** These write a file, or make Git start a program of the caller's choice. */
const UNSAFE_OPTIONS =
  '-c -O --output --config-env --exec-path --ext-diff --upload-pack --open-files-in-pager';
const GLOBAL_OPTIONS = '-C -P --no-pager --git-dir --work-tree';
const FILTER_OPTIONS = '-l --list --contains --merged --no-merged --points-at';
const LISTING_OPTIONS = `${GLOBAL_OPTIONS} ${FILTER_OPTIONS} -a -r -v -n --all --remotes --verbose --show-current --sort --format --color`;
const CONFIG_SCOPE_OPTIONS = `${GLOBAL_OPTIONS} --global --system --local --show-origin`;
const CONFIG_READ_OPTIONS = '-l --list --get --get-all --get-regexp';

export const GIT_QUERIES: ReadOnlyRule[] = [
  {
    programs: 'git',
    subcommands: `status|log|show|diff|blame|shortlog|describe|grep|whatchanged|cherry|version,
      rev-parse|rev-list|ls-files|ls-tree|ls-remote|cat-file|show-ref|for-each-ref|merge-base|name-rev,
      count-objects|check-ignore|diff-tree, stash list|show, remote (none)|show|get-url, reflog (none)|show,
      worktree list, submodule (none)|status`,
    forbiddenOptions: UNSAFE_OPTIONS,
  },
  { programs: 'git', subcommands: 'branch|tag (none)', allowedOptions: LISTING_OPTIONS },
  {
    programs: 'git',
    subcommands: 'branch|tag',
    requiredOptions: FILTER_OPTIONS,
    allowedOptions: LISTING_OPTIONS,
  },
  {
    programs: 'git',
    subcommands: 'config',
    requiredOptions: CONFIG_READ_OPTIONS,
    allowedOptions: `${CONFIG_SCOPE_OPTIONS} ${CONFIG_READ_OPTIONS}`,
  },
  {
    programs: 'git',
    subcommands: 'config * (none)',
    allowedOptions: CONFIG_SCOPE_OPTIONS,
    when: ({ operands }) => operands[1].includes('.'),
  },
  {
    programs: 'git',
    subcommands: 'clean',
    requiredOptions: '-n --dry-run',
    allowedOptions: `${GLOBAL_OPTIONS} -n -d -x -X -f --dry-run`,
  },
];
