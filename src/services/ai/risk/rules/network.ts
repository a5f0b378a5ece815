import { getOptionValues, hasOption, matchArgument } from '../arguments';
import type { Invocation, RiskRule } from '../types';

const CUTS_ACCESS = 'Can cut off your access to the server';
const CLEARS_FIREWALL = 'Clears firewall rules, which can lock you out or expose the server';
const REPLACES_FIREWALL = 'Replaces the firewall rules, which can lock you out';
const BLOCKS_SSH = 'Can block SSH connections to the server';

const ACCESS_SERVICE =
  /^(sshd?|openssh(-server)?|dropbear|network(ing)?|netif|NetworkManager|network-manager|systemd-(networkd|logind)|dbus|dhcpcd|tailscaled|zerotier-one|(wg-quick|openvpn)(@[\w-]+)?)(\.service|\.socket)?$/;
const SSH_PORT = /^(22(\/tcp)?|ssh|OpenSSH)$/;

const namesAccessService = matchArgument(ACCESS_SERVICE);
const namesNetworkDriver = matchArgument(
  /^(e1000e?|ig[bc]|ixgbe|i40e|ice|r81\d\d|tg3|bnx\w+|mlx\w+|ena|virtio_net|vmxnet3|hv_netvsc|iwlwifi|bonding|wireguard)$/,
);

/** A rule for one source address, or for another port, is ordinary administration. */
function dropsSshTraffic(invocation: Invocation): boolean {
  const isBlocking = getOptionValues(invocation, '-j --jump').some(target =>
    /^(DROP|REJECT)$/.test(target),
  );
  const ports = getOptionValues(invocation, '--dport --dports --destination-port').flatMap(list =>
    list.split(','),
  );
  const isNarrow =
    hasOption(invocation, '-s -d --source --match-set') ||
    invocation.args.some(argument => /^(icmp|udp|INVALID|FORWARD|DOCKER-USER)$/.test(argument));
  return isBlocking && !isNarrow && (ports.length === 0 || ports.some(port => SSH_PORT.test(port)));
}

function blocksSshForEveryone({ args }: Invocation): boolean {
  const isForOneSource = args[0] !== 'delete' && /\bfrom (?!any)/.test(args.join(' '));
  return !isForOneSource && args.some(argument => SSH_PORT.test(argument));
}

export const NETWORK_RULES: RiskRule[] = [
  {
    programs: 'systemctl',
    subcommands: 'stop|disable|mask|kill',
    when: namesAccessService,
    reason: CUTS_ACCESS,
  },
  {
    programs: 'service rc-service invoke-rc.d chkconfig update-rc.d',
    subcommands: '* stop|onestop|off|disable|remove',
    when: namesAccessService,
    reason: CUTS_ACCESS,
  },
  {
    programs: 'rc-update rcctl sv',
    subcommands: 'del|delete|stop|disable|down',
    when: namesAccessService,
    reason: CUTS_ACCESS,
  },
  // Init scripts, such as /etc/init.d/ssh.
  { programs: 'ssh sshd dropbear network networking', subcommands: 'stop', reason: CUTS_ACCESS },
  {
    programs: 'pkill killall',
    unlessOptions: '-HUP -SIGHUP -0',
    when: namesAccessService,
    reason: CUTS_ACCESS,
  },
  {
    programs: 'kill',
    unlessOptions: '-HUP -SIGHUP -0',
    when: matchArgument(/\bsshd\b/),
    reason: CUTS_ACCESS,
  },
  {
    programs: 'launchctl',
    subcommands: 'unload|bootout|disable|remove|stop',
    when: matchArgument(/\bsshd?\b/),
    reason: CUTS_ACCESS,
  },
  {
    programs: 'systemsetup networksetup',
    withOptions: '-setremotelogin -setnetworkserviceenabled -setairportpower',
    when: matchArgument(/^off$/i),
    reason: CUTS_ACCESS,
  },

  {
    programs: 'ip',
    subcommands: 'l|link set|s',
    when: matchArgument(/^(down|netns)$/),
    reason: CUTS_ACCESS,
  },
  {
    programs: 'ip',
    subcommands:
      'l|link|a|addr|address del*|flush, r|ro|route|rule flush, r|ro|route del*|replace|change default|0.0.0.0/0',
    reason: CUTS_ACCESS,
  },
  { programs: 'ifconfig', subcommands: '* down|destroy|delete|0.0.0.0', reason: CUTS_ACCESS },
  { programs: 'ifdown', reason: CUTS_ACCESS },
  { programs: 'netplan', subcommands: 'apply', reason: CUTS_ACCESS },
  {
    programs: 'systemctl service',
    subcommands: 'restart network|networking|network*.service, network|networking restart',
    reason: CUTS_ACCESS,
  },
  { programs: 'route', subcommands: 'flush, del|delete default', reason: CUTS_ACCESS },
  {
    programs: 'nmcli',
    subcommands: 'n* off, r* * off, c* down|del*, d* disconnect|down|del*',
    reason: CUTS_ACCESS,
  },
  {
    programs: 'networkctl wg-quick tailscale',
    subcommands: 'down|delete|logout',
    reason: CUTS_ACCESS,
  },
  { programs: 'rmmod', when: namesNetworkDriver, reason: CUTS_ACCESS },
  {
    programs: 'modprobe',
    withOptions: '-r --remove',
    when: namesNetworkDriver,
    reason: CUTS_ACCESS,
  },
  { programs: 'dhclient', withOptions: '-r', reason: CUTS_ACCESS },

  { programs: 'iptables', withOptions: '-F -X --flush --delete-chain', reason: CLEARS_FIREWALL },
  {
    programs: 'iptables',
    withOptions: '-P --policy',
    subcommands: 'INPUT|OUTPUT DROP|REJECT',
    reason: BLOCKS_SSH,
  },
  {
    programs: 'iptables',
    withOptions: '-A -I -R --append --insert',
    when: dropsSshTraffic,
    reason: BLOCKS_SSH,
  },
  {
    programs: 'iptables',
    withOptions: '-D --delete',
    when: ({ args }) => args.includes('ACCEPT') && args.some(argument => SSH_PORT.test(argument)),
    reason: BLOCKS_SSH,
  },
  {
    programs: 'iptables-restore ip6tables-restore',
    unlessOptions: '-t -n --test --noflush',
    reason: REPLACES_FIREWALL,
  },
  {
    programs: 'nft',
    withOptions: '-f --file',
    unlessOptions: '-c --check',
    reason: REPLACES_FIREWALL,
  },
  {
    programs: 'nft',
    when: ({ operands }) =>
      /^(flush|delete|destroy) (ruleset|table|chain)\b/.test(operands.join(' ')),
    reason: CLEARS_FIREWALL,
  },
  {
    programs: 'nft',
    when: ({ args }) => /\bpolicy drop\b|\bdport (22|ssh) (drop|reject)\b/.test(args.join(' ')),
    reason: BLOCKS_SSH,
  },
  { programs: 'ufw', subcommands: 'reset', reason: CLEARS_FIREWALL },
  { programs: 'ufw', subcommands: 'disable', reason: 'Turns off the firewall' },
  {
    programs: 'ufw',
    subcommands: 'enable, default deny|reject',
    unlessOptions: '--dry-run',
    reason: 'Locks you out unless a rule allows SSH',
  },
  {
    programs: 'ufw',
    subcommands: 'deny|reject, delete allow|limit, insert * deny|reject',
    when: blocksSshForEveryone,
    reason: BLOCKS_SSH,
  },
  {
    programs: 'firewall-cmd',
    when: ({ args }) =>
      /--(panic-on|remove-service[= ]ssh|remove-port[= ]22\/|set-default-zone[= ](drop|block))/.test(
        args.join(' '),
      ),
    reason: BLOCKS_SSH,
  },
  { programs: 'pfctl', withOptions: '-F -d', reason: CLEARS_FIREWALL },
  { programs: 'ipfw', subcommands: 'flush', reason: CLEARS_FIREWALL },

  {
    programs: 'nc',
    withOptions: '-e --exec --sh-exec',
    reason: 'Lets another computer run commands on the server',
  },
  {
    programs: 'socat',
    when: matchArgument(/^(exec|system):/i),
    reason: 'Lets another computer run commands on the server',
  },
];
