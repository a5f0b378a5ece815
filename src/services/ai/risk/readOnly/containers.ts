import type { ReadOnlyRule } from '../types';

export const CONTAINER_QUERIES: ReadOnlyRule[] = [
  {
    programs: 'docker',
    subcommands: `ps|images|logs|inspect|stats|top|port|diff|history|events|info|version|search,
      container|image|volume|network|pod|node|service|stack|context|secret|config|plugin ls|list|ps|inspect|logs|top|stats|port|diff|history|services|exists,
      system df|info|events, buildx ls|du|version`,
  },
  { programs: 'docker-compose', subcommands: 'ps|ls|logs|top|images|port|events|stats|version' },
  {
    programs: 'docker-compose',
    subcommands: 'config',
    forbiddenOptions: '-o --output --lock-image-digests',
  },
  { programs: 'crictl', subcommands: 'ps|pods|images|logs|inspect*|stats|info|version' },
  {
    programs: 'kubectl',
    subcommands: `get|describe|logs|top|explain|events|version|diff|api-resources|api-versions, cluster-info (none),
      auth can-i|whoami, rollout status|history, config view|current-context|get-*`,
  },
  {
    programs: 'helm',
    subcommands: 'list|ls|status|history|get|show|search|version|env, repo list',
  },
  {
    programs: 'virsh',
    subcommands:
      'list|dominfo|domstate|domstats|domblklist|domifaddr|dumpxml|nodeinfo|net-list|pool-list|vol-list|snapshot-list',
  },
  {
    programs: 'lxc incus multipass',
    subcommands: 'list|ls|info, config|storage|network|profile|image show|list',
  },
  { programs: 'qm pct pvesm pvecm', subcommands: 'list|status|config' },
  { programs: 'terraform', subcommands: 'show|output|validate|version, state|workspace list|show' },
  { programs: 'aws', subcommands: 's3 ls, sts get-caller-identity, * describe-*|list-*' },
  {
    programs: 'rclone',
    subcommands: 'ls|lsd|lsl|lsf|size|about|listremotes',
    forbiddenOptions: '--log-file --password-command',
  },
];
