import { indexByName } from './lists';

/** The command line of a program that runs another command. */
export interface Wrapper {
  valueOptions?: string;
  /** The number of operands before the wrapped command, such as the host of `ssh`. */
  ownOperandCount?: number;
  /** True if the wrapped words are joined and parsed again by a shell. */
  isShellSource?: boolean;
  /** Options whose value is a shell script. */
  scriptOptions?: string;
  /** Options with which the program runs no command, so that its own rules apply. */
  queryOptions?: string;
  /** Options with which the wrapper changes something, whatever the wrapped command does. */
  mutatingOptions?: string;
  /** Set if the wrapper always changes something. */
  reason?: string;
  /** True if the wrapper appends items from its input to the arguments. */
  appendsInput?: boolean;
}

const CONTAINER_EXEC_OPTIONS = '-e -u -w --env --env-file --user --workdir --detach-keys --index';
const CONTAINER_RUN_OPTIONS = `${CONTAINER_EXEC_OPTIONS} -v -p -m -h -l --volume --volumes-from --mount --name
  --network --net --publish --entrypoint --platform --pid --restart --memory --cpus --label --cap-add --device`;
const OTHER_ROOT_REASON = 'Runs a command in another environment';
const BACKGROUND_REASON = 'Starts a command in the background';

/** A key is a program, or `program:subcommand`. */
export const WRAPPERS = indexByName<Wrapper>({
  sudo: {
    valueOptions:
      '-u -g -p -C -D -R -T -U -r -t -h --user --group --prompt --chdir --chroot --host --role --type',
    queryOptions: '-l --list -e --edit -V',
    mutatingOptions: '-R --chroot',
  },
  'doas pkexec run0': { valueOptions: '-u -C --user' },
  su: {
    valueOptions: '-s -g -G -w --shell --group',
    scriptOptions: '-c --command --session-command',
    ownOperandCount: Infinity,
    mutatingOptions: '-s --shell',
  },
  runuser: {
    valueOptions: '-u -g -G -s --user --group --shell',
    scriptOptions: '-c --command',
    mutatingOptions: '-s --shell',
  },
  'gosu su-exec setuidgid': { ownOperandCount: 1 },
  sg: { ownOperandCount: 1, scriptOptions: '-c', isShellSource: true },
  env: {
    valueOptions: '-u -C -P --unset --chdir',
    scriptOptions: '-S --split-string',
    mutatingOptions: '-S --split-string -P',
  },
  command: { queryOptions: '-v -V' },
  'builtin busybox toybox setsid unbuffer caffeinate chronic k3s k0s microk8s': {},
  exec: { valueOptions: '-a', reason: 'Replaces the current shell' },
  nohup: { reason: BACKGROUND_REASON },
  nice: { valueOptions: '-n --adjustment' },
  ionice: { valueOptions: '-c -n --class --classdata', queryOptions: '-p -P -u --pid' },
  'chrt taskset': { ownOperandCount: 1, queryOptions: '-p --pid' },
  stdbuf: { valueOptions: '-i -o -e' },
  'timeout gtimeout': { valueOptions: '-s -k --signal --kill-after', ownOperandCount: 1 },
  time: { valueOptions: '-f -o --format --output', mutatingOptions: '-o --output' },
  flock: {
    valueOptions: '-w -E --timeout',
    ownOperandCount: 1,
    scriptOptions: '-c --command',
    reason: 'Takes a lock on a file',
  },
  script: {
    scriptOptions: '-c --command',
    ownOperandCount: 1,
    reason: 'Records the session to a file',
  },
  'strace ltrace': {
    valueOptions: '-e -o -p -s -u -E -P',
    reason: 'Traces a process, which slows it down',
  },
  'chroot arch-chroot jexec': { ownOperandCount: 1, reason: OTHER_ROOT_REASON },
  'nsenter unshare fakeroot firejail setpriv prlimit numactl proxychains proxychains4 torsocks eatmydata':
    {
      valueOptions: '-t -S -G --target',
      reason: OTHER_ROOT_REASON,
    },
  'ip:netns:exec': { ownOperandCount: 1 },
  'systemd-run systemd-inhibit': {
    valueOptions: '-u -p -E -M --unit --property --uid --on-active --on-calendar --description',
    reason: BACKGROUND_REASON,
  },
  screen: { valueOptions: '-S -c -t', queryOptions: '-l -r -x -X', reason: BACKGROUND_REASON },
  'tmux:new tmux:new-session tmux:new-window tmux:split-window tmux:send-keys tmux:send': {
    valueOptions: '-s -n -t -c',
    isShellSource: true,
    reason: BACKGROUND_REASON,
  },
  watch: { valueOptions: '-n --interval', isShellSource: true },
  eval: { isShellSource: true },
  ssh: {
    valueOptions: '-b -B -c -D -E -e -F -I -i -J -L -l -m -O -o -p -Q -R -S -W -w',
    ownOperandCount: 1,
    isShellSource: true,
    mutatingOptions: '-D -E -F -I -L -O -R -w -o',
  },
  sshpass: { valueOptions: '-p -f -d -P' },
  'pssh parallel-ssh pdsh clush': {
    valueOptions: '-h -H -l -p -t -w -g',
    isShellSource: true,
    reason: 'Runs a command on other servers',
  },
  ansible: {
    scriptOptions: '-a --args',
    ownOperandCount: Infinity,
    reason: 'Runs a command on other servers',
  },
  xargs: {
    valueOptions:
      '-a -d -E -I -J -L -n -P -s --arg-file --delimiter --max-args --max-procs --max-chars',
    appendsInput: true,
  },
  parallel: {
    valueOptions: '-j -n -S --jobs',
    isShellSource: true,
    appendsInput: true,
    reason: 'Runs a command for each item',
  },
  'docker:exec docker:container:exec docker-compose:exec crictl:exec': {
    valueOptions: CONTAINER_EXEC_OPTIONS,
    ownOperandCount: 1,
    mutatingOptions: '-e --env --env-file',
  },
  'docker:run docker:container:run docker-compose:run': {
    valueOptions: CONTAINER_RUN_OPTIONS,
    ownOperandCount: 1,
    reason: 'Starts a new container',
  },
  'kubectl:exec kubectl:rsh lxc:exec incus:exec pct:exec': {
    valueOptions: '-c -n --container --namespace --context',
    ownOperandCount: 1,
  },
  'npx bundle:exec poetry:run pipenv:run uv:run pnpm:exec': {
    reason: 'Runs a tool of the project',
  },
});
