import { getOptionValues, hasOption } from '../arguments';
import type { Invocation, ReadOnlyRule } from '../types';

function isStdoutOrNull(path: string): boolean {
  return path === '-' || path === '/dev/null';
}

/** Other schemes, such as gopher and dict, send arbitrary bytes to a service. */
function isHttpUrl(url: string): boolean {
  return !url.includes('://') || /^https?:/i.test(url);
}

function isReadingRequest(invocation: Invocation): boolean {
  return (
    getOptionValues(invocation, '-X --request').every(method =>
      /^(GET|HEAD|OPTIONS)$/.test(method),
    ) &&
    getOptionValues(invocation, '-o -D --output --dump-header').every(isStdoutOrNull) &&
    getOptionValues(invocation, '-w --write-out').every(format => !/^@|%output/.test(format)) &&
    invocation.operands.every(isHttpUrl)
  );
}

function savesNoDownload(invocation: Invocation): boolean {
  const outputPaths = getOptionValues(invocation, '-O --output-document');
  return (
    outputPaths.every(isStdoutOrNull) &&
    (outputPaths.length > 0 || hasOption(invocation, '--spider'))
  );
}

export const NETWORK_QUERIES: ReadOnlyRule[] = [
  {
    programs:
      'netstat sockstat dig drill host nslookup whois traceroute traceroute6 tracepath mtr ping ping6 ipcalc iftop nethogs nload',
  },
  { programs: 'ss', forbiddenOptions: '-K -D --kill --diag' },
  {
    programs: 'ip',
    subcommands: '* (none)|show|sh|list|ls|get',
    when: ({ args }) => !args.some(argument => /^--?b(a|at|atc|atch)?$/.test(argument)),
  },
  { programs: 'bridge tc', subcommands: '* show|list|ls', forbiddenOptions: '-b -batch' },
  { programs: 'ifconfig iwconfig', allowedOptions: '-a -s -v -l', maxOperandCount: 1 },
  { programs: 'route', subcommands: '(none), get|show', allowedOptions: '-n -e -4 -6' },
  { programs: 'arp', allowedOptions: '-a -n -e -v -i' },
  {
    programs: 'ethtool',
    allowedOptions: '-i -S -k -g -a -c -l -m --driver --statistics',
    maxOperandCount: 1,
  },
  {
    programs: 'nmcli',
    subcommands: '(none), g*|c*|d*|n*|r* (none)|show|status, d* wifi (none)|list',
  },
  { programs: 'networkctl resolvectl', subcommands: '(none), list|status|query|statistics|lldp' },
  { programs: 'netplan', subcommands: 'get|status' },
  { programs: 'wg', subcommands: '(none), show|showconf' },
  { programs: 'tailscale', subcommands: 'status|ip|netcheck|ping|version' },
  { programs: 'chronyc', subcommands: 'tracking|sources|sourcestats|activity', maxOperandCount: 1 },
  { programs: 'ntpq', requiredOptions: '-p', allowedOptions: '-p -n' },
  { programs: 'vnstat', allowedOptions: '-i -h -d -m -y -t -l --json --oneline' },
  { programs: 'conntrack', allowedOptions: '-L -C -S -p -s -d -n' },
  { programs: 'tcpdump', forbiddenOptions: '-w -z' },
  { programs: 'nc', requiredOptions: '-z', allowedOptions: '-z -v -w -u -n -4 -6' },
  { programs: 'networksetup', firstArgument: /^-(list|get)/, when: ({ args }) => args.length <= 2 },
  {
    programs: 'curl',
    allowedOptions: `-s -S -f -L -I -i -k -v -4 -6 -N -g -A -b -e -H -m -r -u -x -w -o -D -X --silent --show-error
      --fail --location --head --include --insecure --verbose --header --user --user-agent --max-time
      --connect-timeout --write-out --output --dump-header --request --resolve --retry --compressed --cacert
      --cert --key --proxy --unix-socket --http1.1 --http2 --max-redirs --interface --referer --range`,
    when: isReadingRequest,
  },
  {
    programs: 'wget',
    allowedOptions:
      '-q -O -S -T -t -U -4 -6 --quiet --spider --server-response --output-document --timeout --tries --header --no-check-certificate',
    when: savesNoDownload,
  },

  {
    programs: 'iptables',
    requiredOptions: '-L -S --list --list-rules',
    allowedOptions:
      '-L -S -n -v -x -t -w --list --list-rules --numeric --verbose --exact --table --line-numbers',
  },
  { programs: 'iptables-save ip6tables-save', allowedOptions: '-c -t' },
  {
    programs: 'nft',
    subcommands: 'list',
    forbiddenOptions: '-f -i --file',
    when: ({ args }) => !/[;\n]/.test(args.join(' ')),
  },
  { programs: 'ufw', subcommands: 'status|show|version, app list|info' },
  {
    programs: 'firewall-cmd',
    when: ({ options }) =>
      options.every(({ name }) =>
        /^--(state$|zone$|permanent$|list-|get-|query-|info-)/.test(name),
      ),
  },
  { programs: 'pfctl', when: ({ args }) => /^-v?s ?[a-z]+$/.test(args.join(' ')) },
  { programs: 'fail2ban-client', subcommands: 'status|ping|get|banned|version' },

  {
    programs: 'openssl',
    subcommands: 'x509|s_client|verify|version|ciphers|crl|dgst|rand|sha256|md5',
    when: ({ args }) =>
      !args.some(argument =>
        /^--?(out|sess_out|keylogfile|msgfile|writerand|CAcreateserial|CAserial|CA|engine|provider)(=|$)/.test(
          argument,
        ),
      ),
  },
  {
    programs: 'ssh-keygen',
    requiredOptions: '-l -F -y -L',
    allowedOptions: '-l -F -y -L -f -E -v',
  },
  { programs: 'ssh-add', requiredOptions: '-l -L', allowedOptions: '-l -L' },
  { programs: 'ssh', requiredOptions: '-V -Q', allowedOptions: '-V -Q' },
  { programs: 'ssh-keyscan' },
  { programs: 'certbot', subcommands: 'certificates' },
  { programs: 'ipset', subcommands: 'list|test', forbiddenOptions: '-f -file' },
];
