import { CONTAINER_QUERIES } from './readOnly/containers';
import { DATABASE_QUERIES } from './readOnly/databases';
import { DISK_QUERIES } from './readOnly/disks';
import { FILE_QUERIES } from './readOnly/files';
import { GIT_QUERIES } from './readOnly/git';
import { NETWORK_QUERIES } from './readOnly/network';
import { PACKAGE_QUERIES } from './readOnly/packages';
import { SYSTEM_QUERIES } from './readOnly/system';
import { TEXT_QUERIES } from './readOnly/text';
import { indexRules, type RuleIndex } from './ruleMatching';
import { ACCOUNT_RULES } from './rules/accounts';
import { CLOUD_RULES } from './rules/cloud';
import { CONTAINER_RULES } from './rules/containers';
import { DATABASE_RULES } from './rules/databases';
import { DISK_RULES } from './rules/disks';
import { FILE_RULES } from './rules/files';
import { GIT_RULES } from './rules/git';
import { NETWORK_RULES } from './rules/network';
import { ORDINARY_CHANGE_RULES } from './rules/ordinaryChanges';
import { PACKAGE_RULES } from './rules/packages';
import { POWER_RULES } from './rules/power';

export const POSIX_RULES: RuleIndex = {
  destructive: indexRules([
    ...FILE_RULES,
    ...DISK_RULES,
    ...POWER_RULES,
    ...NETWORK_RULES,
    ...ACCOUNT_RULES,
    ...PACKAGE_RULES,
    ...GIT_RULES,
    ...CONTAINER_RULES,
    ...DATABASE_RULES,
    ...CLOUD_RULES,
  ]),
  mutating: indexRules(ORDINARY_CHANGE_RULES),
  readOnly: indexRules([
    ...FILE_QUERIES,
    ...TEXT_QUERIES,
    ...SYSTEM_QUERIES,
    ...DISK_QUERIES,
    ...NETWORK_QUERIES,
    ...PACKAGE_QUERIES,
    ...GIT_QUERIES,
    ...CONTAINER_QUERIES,
    ...DATABASE_QUERIES,
  ]),
};
