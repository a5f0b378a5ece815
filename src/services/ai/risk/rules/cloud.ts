import { getOptionValues, matchArgument } from '../arguments';
import type { RiskRule } from '../types';

const DELETES_RESOURCES = 'Deletes cloud resources and their data';
const DELETES_OBJECTS = 'Deletes files from remote storage';
const DELETES_BACKUPS = 'Deletes backups or snapshots';
const SENDS_DELETE = 'Asks a service to delete data';

export const CLOUD_RULES: RiskRule[] = [
  {
    programs: 'terraform pulumi cdk',
    subcommands: 'destroy, run-all destroy, state|stack rm, workspace delete',
    reason: DELETES_RESOURCES,
  },
  {
    programs: 'terraform',
    subcommands: 'apply',
    withOptions: '-destroy -auto-approve --auto-approve',
    reason: 'Can replace or delete cloud resources without asking',
  },
  { programs: 'aws', subcommands: 's3 rm|rb', unlessOptions: '--dryrun', reason: DELETES_OBJECTS },
  {
    programs: 'aws',
    subcommands: 's3 sync',
    withOptions: '--delete',
    unlessOptions: '--dryrun',
    reason: DELETES_OBJECTS,
  },
  {
    programs: 'aws',
    subcommands: '* delete-*|terminate-*|purge-*|schedule-key-deletion',
    unlessOptions: '--dry-run',
    reason: DELETES_RESOURCES,
  },
  {
    programs: 'gcloud az doctl hcloud linode-cli openstack flyctl fly gh',
    when: matchArgument(/^(delete|delete-batch|destroy|rm|rebuild)$/),
    reason: DELETES_RESOURCES,
  },
  { programs: 'gsutil s3cmd mc', subcommands: 'rm|rb|del', reason: DELETES_OBJECTS },
  {
    programs: 'rclone',
    subcommands: 'sync|delete|deletefile|purge|cleanup',
    unlessOptions: '-n --dry-run',
    reason: DELETES_OBJECTS,
  },
  { programs: 'hdfs hadoop', withOptions: '-rm -rmr -format', reason: DELETES_OBJECTS },
  {
    programs: 'restic borg kopia snapper tmutil velero duplicity pgbackrest',
    unlessOptions: '-n --dry-run',
    when: matchArgument(/^(forget|prune|delete\w*|expire|stanza-delete|remove-[\w-]+)$/),
    reason: DELETES_BACKUPS,
  },
  {
    programs: 'timeshift',
    withOptions: '--delete --delete-all --restore',
    reason: 'Deletes or restores system snapshots',
  },
  {
    programs: 'certbot',
    subcommands: 'delete|revoke|unregister',
    reason: 'Removes a certificate that sites may still use',
  },
  {
    programs: 'vault consul',
    subcommands: 'delete, kv delete|destroy, kv metadata delete, secrets disable',
    reason: 'Deletes stored secrets or settings',
  },
  {
    programs: 'gpg',
    withOptions: '--delete-secret-keys --delete-secret-and-public-key',
    reason: 'Deletes a private key',
  },
  {
    programs: 'curl wget',
    when: invocation =>
      getOptionValues(invocation, '-X --request --method').some(
        method => method.toUpperCase() === 'DELETE',
      ),
    reason: SENDS_DELETE,
  },
  { programs: 'curl', when: matchArgument(/\/_delete_by_query/), reason: SENDS_DELETE },
  { programs: 'http https xh', subcommands: 'DELETE', reason: SENDS_DELETE },
];
