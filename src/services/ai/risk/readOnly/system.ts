import { rejectArgument } from '../arguments';
import type { ReadOnlyRule } from '../types';

export const SYSTEM_QUERIES: ReadOnlyRule[] = [
  {
    programs: `uptime uname arch nproc free vmstat iostat mpstat pidstat nfsiostat numastat ps pstree pgrep pidof
      pmap pwdx top htop btop iotop slabtop smem lsof lscpu lsmem lspci lsusb lsscsi lsmod lsns lslocks lsipc lslogins
      ipcs modinfo lsb_release getconf printenv locale tty hostid id whoami who w users groups last lastb logname
      finger getent getenforce sestatus getsebool aa-status apparmor_status ausearch aureport runlevel atq mailq
      systemd-cgls systemd-cgtop systemd-detect-virt systemd-delta acpi ntpstat
      vm_stat sw_vers system_profiler ioreg kextstat kldstat swapinfo freebsd-version`,
  },
  {
    programs: 'date',
    forbiddenOptions: '-s --set',
    when: ({ operands }) => operands.every(operand => operand.startsWith('+')),
  },
  { programs: 'hostname', forbiddenOptions: '-F -b --file --boot', maxOperandCount: 0 },
  { programs: 'hwclock', allowedOptions: '-r --show --get --verbose' },
  {
    programs: 'dmesg',
    forbiddenOptions:
      '-c -C -D -E -n --clear --read-clear --console-off --console-on --console-level',
  },
  {
    programs: 'sysctl',
    forbiddenOptions: '-w -p -f --write --load --system',
    when: rejectArgument(/[=]/),
  },
  { programs: 'sar dstat', forbiddenOptions: '-o --output' },
  { programs: 'fuser', forbiddenOptions: '-k --kill' },
  { programs: 'kill', requiredOptions: '-0 -l', allowedOptions: '-0 -l' },
  { programs: 'sensors', forbiddenOptions: '-s --set' },
  { programs: 'lshw dmidecode', forbiddenOptions: '-dump --dump-bin' },
  {
    programs: 'nvidia-smi',
    allowedOptions: '-q -L -l -i --query --query-gpu --query-compute-apps --format --list-gpus',
    maxOperandCount: 0,
  },
  {
    programs: 'ipmitool',
    subcommands: 'sensor|sdr|sel (none)|list|elist, chassis|power status, lan|fru print, mc info',
  },
  { programs: 'needrestart', when: ({ args }) => /^(-b )?-r ?l( -b)?$/.test(args.join(' ')) },
  { programs: 'vcgencmd', subcommands: 'measure_*|get_*' },
  { programs: 'needs-restarting memory_pressure', allowedOptions: '-r -Q', maxOperandCount: 0 },

  {
    programs: 'systemctl',
    subcommands: '(none), status|show|cat|help|list-*|is-*|get-default|show-environment',
  },
  {
    programs: 'journalctl',
    forbiddenOptions: `--vacuum-size --vacuum-time --vacuum-files --rotate --flush --sync --relinquish-var
      --smart-relinquish-var --setup-keys --update-catalog --cursor-file`,
  },
  {
    programs: 'hostnamectl timedatectl localectl loginctl machinectl bootctl',
    subcommands: '(none), status|list|list-*|show|show-*|*-status',
  },
  {
    programs: 'systemd-analyze',
    subcommands: '(none), time|blame|critical-chain|security|verify|calendar|cat-config|dump|plot',
  },
  { programs: 'coredumpctl', subcommands: '(none), list|info' },
  { programs: 'service rc-service', subcommands: '* status' },
  { programs: 'service', requiredOptions: '--status-all', maxOperandCount: 0 },
  { programs: 'rc-status' },
  {
    programs: 'rc-update supervisorctl sv pm2',
    subcommands: 'status|show|list|ls|logs|tail|describe',
  },
  { programs: 'crontab', requiredOptions: '-l', allowedOptions: '-l -u' },
  { programs: 'tmux', subcommands: 'ls|list-*', maxOperandCount: 1, allowedOptions: '-a -t -L -S' },
  { programs: 'screen', when: ({ args }) => /^-(ls|list)$/.test(args.join(' ')) },

  { programs: 'sudo', requiredOptions: '-l --list -V', forbiddenOptions: '-e --edit' },
  { programs: 'passwd', requiredOptions: '-S --status', allowedOptions: '-S -a --status --all' },
  { programs: 'chage auditctl', requiredOptions: '-l --list', allowedOptions: '-l --list' },
  { programs: 'lastlog faillock', allowedOptions: '-u -t -b --user --time --before' },

  // Configuration checks.
  { programs: 'sh', requiredOptions: '-n', allowedOptions: '-n', when: rejectArgument(/^\+/) },
  { programs: 'nginx', requiredOptions: '-t -T -v -V', allowedOptions: '-t -T -v -V -q -c' },
  { programs: 'sshd', requiredOptions: '-t -T', allowedOptions: '-t -T -f -C' },
  {
    programs: 'apachectl apache2ctl httpd apache2',
    requiredOptions: '-t -S -M -v -V',
    allowedOptions: '-t -S -M -v -V',
    maxOperandCount: 0,
  },
  { programs: 'apachectl apache2ctl caddy', subcommands: 'configtest|status|validate|version' },
  { programs: 'visudo haproxy', requiredOptions: '-c', allowedOptions: '-c -f -q' },
  { programs: 'logrotate', requiredOptions: '-d --debug', allowedOptions: '-d -v --debug' },
  { programs: 'postconf doveconf', allowedOptions: '-n -d -h', when: rejectArgument(/[=]/) },
  { programs: 'postqueue', allowedOptions: '-p -j' },
  { programs: 'named-checkconf testparm' },

  // macOS.
  { programs: 'launchctl', subcommands: 'list|print|print-*|blame|version|getenv' },
  { programs: 'log', subcommands: 'show|stream|stats' },
  { programs: 'defaults', subcommands: 'read|read-type|domains|find' },
  { programs: 'pmset', firstArgument: /^-g$/ },
  { programs: 'csrutil fdesetup tmutil', subcommands: 'status|list*|latestbackup|destinationinfo' },
  {
    programs: 'scutil',
    requiredOptions: '--get --dns --proxy --nwi',
    allowedOptions: '--get --dns --proxy --nwi',
  },
];
