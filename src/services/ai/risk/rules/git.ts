import { hasOption, matchArgument } from '../arguments';
import type { RiskRule } from '../types';

const DISCARDS_CHANGES = 'Discards changes that are not committed';
const OVERWRITES_REMOTE = 'Overwrites or deletes history on the remote';
const DELETES_RECOVERY_DATA = 'Deletes the data that recovers lost commits';

export const GIT_RULES: RiskRule[] = [
  { programs: 'git', subcommands: 'reset', withOptions: '--hard', reason: DISCARDS_CHANGES },
  {
    programs: 'git',
    subcommands: 'clean',
    unlessOptions: '-n --dry-run',
    reason: 'Deletes files that Git does not track',
  },
  {
    programs: 'git',
    subcommands: 'checkout|switch|rm, worktree remove, submodule deinit',
    withOptions: '-f --force --discard-changes',
    unlessOptions: '--cached',
    reason: DISCARDS_CHANGES,
  },
  {
    programs: 'git',
    subcommands: 'checkout',
    when: matchArgument(/^(--|\.|\*)$/),
    reason: DISCARDS_CHANGES,
  },
  {
    programs: 'git',
    subcommands: 'restore',
    when: invocation =>
      !hasOption(invocation, '-S --staged') || hasOption(invocation, '-W --worktree'),
    reason: DISCARDS_CHANGES,
  },
  {
    programs: 'git',
    subcommands: 'push',
    withOptions: '-f -d --force --force-with-lease --delete --mirror --prune',
    unlessOptions: '-n --dry-run',
    reason: OVERWRITES_REMOTE,
  },
  {
    programs: 'git',
    subcommands: 'push',
    when: matchArgument(/^[+:]./),
    reason: OVERWRITES_REMOTE,
  },
  {
    programs: 'git',
    subcommands: 'branch',
    when: invocation =>
      hasOption(invocation, '-D') ||
      (hasOption(invocation, '-d --delete') && hasOption(invocation, '-f --force')),
    reason: 'Deletes the branch even if it is not merged',
  },
  { programs: 'git', subcommands: 'stash drop|clear', reason: 'Deletes stashed changes' },
  {
    programs: 'git',
    subcommands: 'filter-branch|filter-repo',
    reason: 'Rewrites the history of the repository',
  },
  {
    programs: 'git',
    subcommands: 'reflog expire|delete, prune',
    unlessOptions: '-n --dry-run',
    reason: DELETES_RECOVERY_DATA,
  },
  {
    programs: 'git',
    subcommands: 'gc',
    when: matchArgument(/^--prune=(now|all)$/),
    reason: DELETES_RECOVERY_DATA,
  },
  {
    programs: 'git',
    subcommands: 'update-ref',
    withOptions: '-d',
    reason: 'Deletes a branch or tag',
  },
];
