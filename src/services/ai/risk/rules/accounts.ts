import { matchArgument } from '../arguments';
import type { RiskRule } from '../types';

const LOCKS_ACCOUNT = 'Stops the account from logging in';
const namesAdminGroup = matchArgument(/^(sudo|wheel|admin|root)$/);

export const ACCOUNT_RULES: RiskRule[] = [
  {
    programs: 'userdel deluser',
    withOptions: '-r --remove --remove-home --remove-all-files',
    reason: 'Deletes the account and its files',
  },
  { programs: 'userdel rmuser', reason: 'Deletes the account' },
  {
    programs: 'deluser',
    when: ({ operands }) => operands.length === 1,
    reason: 'Deletes the account',
  },
  { programs: 'deluser', when: namesAdminGroup, reason: 'Takes away administrator rights' },
  {
    programs: 'gpasswd',
    withOptions: '-d --delete',
    when: namesAdminGroup,
    reason: 'Takes away administrator rights',
  },
  { programs: 'groupdel delgroup', reason: 'Deletes the group and the access that it gives' },
  { programs: 'pw homectl', subcommands: 'userdel|groupdel|remove', reason: 'Deletes the account' },
  {
    programs: 'dscl sysadminctl',
    withOptions: '-delete -deleteUser',
    reason: 'Deletes the account',
  },
  { programs: 'passwd', withOptions: '-l --lock', reason: LOCKS_ACCOUNT },
  { programs: 'passwd', withOptions: '-d --delete', reason: 'Removes the password of the account' },
  { programs: 'usermod', withOptions: '-L --lock', reason: LOCKS_ACCOUNT },
  {
    programs: 'usermod chage',
    withOptions: '-e -E --expiredate',
    when: matchArgument(/^(-[eE]|--expiredate=)?([01]|1970-.*)$/),
    reason: LOCKS_ACCOUNT,
  },
  { programs: 'usermod chsh', when: matchArgument(/\/(nologin|false)$/), reason: LOCKS_ACCOUNT },
  {
    programs: 'usermod',
    withOptions: '-G --groups',
    unlessOptions: '-a --append',
    reason: 'Removes the account from all its other groups',
  },
  {
    programs: 'touch',
    when: ({ paths }) => paths.includes('/etc/nologin'),
    reason: 'Blocks logins to the server',
  },
];
