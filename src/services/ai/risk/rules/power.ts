import { hasOption, matchArgument } from '../arguments';
import type { Invocation, RiskRule } from '../types';

const RESTARTS_SERVER = 'Restarts the server';
const STOPS_SERVER = 'Shuts down or suspends the server';
const STOPS_SERVICES = 'Stops most services, remote access included';

/** PID 1 is init, and -1 means every process. A first argument of `-1` is a signal. */
function targetsEveryProcess({ args }: Invocation): boolean {
  const isHarmlessSignal = /^-(0|l|1|(SIG)?HUP)$/.test(args[0]);
  const targets = args.slice(/^-[sn]$/.test(args[0]) ? 2 : 0);
  return args.slice(1).includes('-1') || (!isHarmlessSignal && targets.includes('1'));
}

export const POWER_RULES: RiskRule[] = [
  { programs: 'reboot', reason: RESTARTS_SERVER },
  { programs: 'shutdown', withOptions: '-r --reboot', reason: RESTARTS_SERVER },
  { programs: 'shutdown', unlessOptions: '-c -k --show', reason: 'Shuts down the server' },
  { programs: 'halt poweroff', reason: 'Shuts down the server' },
  { programs: 'pm-suspend pm-hibernate rtcwake zzz', reason: STOPS_SERVER },
  {
    programs: 'systemctl loginctl launchctl',
    subcommands: 'reboot|soft-reboot|kexec',
    reason: RESTARTS_SERVER,
  },
  {
    programs: 'systemctl loginctl',
    subcommands: 'poweroff|halt|sleep|suspend*|hibernate|hybrid-sleep',
    reason: STOPS_SERVER,
  },
  { programs: 'systemctl', subcommands: 'rescue|emergency|isolate|exit', reason: STOPS_SERVICES },
  {
    programs: 'systemctl',
    subcommands: 'start|set-default',
    when: matchArgument(/^(reboot|poweroff|halt|shutdown|rescue|emergency|suspend)\.target$/),
    reason: STOPS_SERVICES,
  },
  { programs: 'init telinit', subcommands: '0|1|6|s|S', reason: 'Stops or restarts the server' },
  { programs: 'kexec', withOptions: '-e -f --exec --force', reason: RESTARTS_SERVER },
  { programs: 'pmset', subcommands: 'sleepnow', reason: STOPS_SERVER },
  {
    programs: 'osascript',
    when: matchArgument(/to (shut down|restart|sleep)\b/),
    reason: 'Stops or restarts the server',
  },
  {
    programs: 'ipmitool',
    when: ({ args }) => /\bpower (off|cycle|reset|soft)\b/.test(args.join(' ')),
    reason: 'Cuts the power to the server',
  },
  {
    programs: 'kill',
    when: targetsEveryProcess,
    reason: 'Can end every process, your session included',
  },
  { programs: 'killall5', reason: 'Ends every process, your session included' },
  {
    programs: 'pkill killall',
    when: matchArgument(/^(systemd|init|launchd|\.\*?|)$/),
    reason: 'Can end every process, your session included',
  },
  {
    programs: 'pkill killall',
    when: invocation => hasOption(invocation, '-u --user') && invocation.operands.length === 0,
    reason: 'Ends every process of the account',
  },
  {
    programs: 'loginctl',
    subcommands: 'terminate-user|kill-user',
    reason: 'Ends every process of the account',
  },
];
