import { FINDINGS } from './findings';
import type { Finding } from './types';

/** Variables that change only the format of a program's output, or where it connects. */
const HARMLESS_ASSIGNMENT =
  /^((LC_[A-Z]+|LANG|LANGUAGE|TZ|TERM|COLUMNS|LINES|NO_COLOR|CLICOLOR|SYSTEMD_COLORS|S_COLORS|S_TIME_FORMAT|TIME_STYLE|BLOCK_?SIZE|IFS|DEBIAN_FRONTEND|XDG_RUNTIME_DIR|DOCKER_HOST|AWS_PROFILE|AWS_REGION|ETCDCTL_API|MYSQL_PWD|REDISCLI_AUTH|PG(HOST|PORT|USER|PASSWORD|DATABASE))=|[A-Z_]{0,12}PAGER=(cat)?$)/;

/** Variables that the shell acts on, or that a login usually exports. */
const SPECIAL_VARIABLE =
  /^(path|ENV|HOME|SHELL|SHELLOPTS|TMOUT|VISUAL|KUBECONFIG|PS\d)$|^(LD_|DYLD_|BASH|GIT_|SSH_|SUDO_|LESS|HIST|PROMPT|PYTHON|PERL|XDG_)|(PATH|PAGER|EDITOR|_COMMAND|_OPTIONS|_OPTS|_CONFIG|_HOME|_PROXY|_proxy)$/;

/** Classifies `NAME=value` words that a program receives as its environment. */
export function classifyEnvironment(assignments: string[]): Finding[] {
  return assignments.every(assignment => HARMLESS_ASSIGNMENT.test(assignment))
    ? []
    : [FINDINGS.environmentChange];
}

/** Classifies `NAME=value` words that set shell variables. */
export function classifyShellVariables(assignments: string[]): Finding[] {
  return classifyEnvironment(
    assignments.filter(assignment => SPECIAL_VARIABLE.test(assignment.split('=')[0])),
  );
}
