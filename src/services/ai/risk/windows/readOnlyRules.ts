import { rejectArgument } from '../arguments';
import type { ReadOnlyRule } from '../types';

export const WINDOWS_QUERIES: ReadOnlyRule[] = [
  {
    programs: `get-childitem get-item get-itemproperty get-itempropertyvalue get-content get-acl get-filehash
      get-location set-location get-psdrive get-process get-service get-date get-uptime get-timezone get-host
      get-computerinfo get-ciminstance get-wmiobject get-counter get-hotfix get-eventlog get-winevent get-command
      get-help get-member get-module get-alias get-variable get-history get-executionpolicy get-package
      get-volume get-disk get-partition get-physicaldisk get-storagepool get-smbshare get-smbsession
      get-netadapter get-netadapterstatistics get-netipaddress get-netipconfiguration get-netroute get-netneighbor
      get-nettcpconnection get-netudpendpoint get-netfirewallrule get-netfirewallprofile get-netfirewallportfilter
      get-dnsclientserveraddress get-dnsclientcache get-localuser get-localgroup get-localgroupmember
      get-aduser get-adgroup get-adgroupmember get-adcomputer get-addomain get-scheduledtask get-scheduledtaskinfo
      get-windowsfeature get-windowsoptionalfeature get-windowscapability get-mpcomputerstatus get-vm get-website
      get-iissite get-iisapppool test-path test-connection test-netconnection resolve-dnsname resolve-path
      split-path join-path select-object where-object sort-object group-object measure-object compare-object
      select-string format-table format-list format-wide format-hex out-string out-host out-null write-output
      write-host convertto-json convertfrom-json convertto-csv convertfrom-csv import-csv start-sleep
      systeminfo tasklist findstr ver vol tracert pathping getmac driverquery quser qwinsta cls`,
  },
  // With a name in place of a script block, it calls that method of each item.
  { programs: 'foreach-object', firstArgument: /^\$\{\}$/ },
  { programs: 'sort', when: rejectArgument(/^(\/o|--[oc]|-(?!property$|top$|bottom$)[a-z]*o)/) },
  { programs: 'ipconfig', allowedOptions: '/all /displaydns', maxOperandCount: 0 },
  { programs: 'sc', subcommands: 'query|queryex|qc', maxOperandCount: 2 },
  { programs: 'reg', subcommands: 'query' },
  {
    programs: 'net',
    subcommands:
      'user|localgroup|share|start|session|use|accounts (none), user|localgroup * (none), view|statistics',
    allowedOptions: '/domain',
  },
  {
    programs: 'netsh',
    subcommands:
      'interface|int|advfirewall|http|wlan|winhttp show, interface|int|advfirewall ip|ipv4|ipv6|tcp|portproxy|firewall show',
  },
  { programs: 'schtasks', firstArgument: /^\/query$/ },
  { programs: 'wevtutil', subcommands: 'qe|el|gl|gli' },
  { programs: 'vssadmin winget choco', subcommands: 'list|search|show' },
  { programs: 'wmic', subcommands: '* get|list', allowedOptions: '/value' },
  { programs: 'route', subcommands: 'print', allowedOptions: '-4 -6' },
  {
    programs: 'invoke-webrequest invoke-restmethod',
    allowedOptions: '-uri -usebasicparsing -timeoutsec',
  },
];
