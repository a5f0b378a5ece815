import { getOptionValues, rejectArgument } from '../arguments';
import type { Invocation, RiskRule } from '../types';

const DELETES_VOLUMES = 'Deletes volumes and the data in them';
const DELETES_MACHINE = 'Deletes or resets the machine and its data';
const DISMANTLES_CLUSTER = 'Removes the node or the cluster and its state';

const isRealRun = rejectArgument(/^--dry-run(=client|=server)?$/);

/** Deleting one named pod is the usual way to restart it. */
function deletesOnePod({ operands, hasDynamicArgument }: Invocation): boolean {
  return !hasDynamicArgument && /^delete (po|pods?)[ /][\w.-]+$/.test(operands.join(' '));
}

export const CONTAINER_RULES: RiskRule[] = [
  { programs: 'docker', subcommands: 'volume rm|remove|prune', reason: DELETES_VOLUMES },
  {
    programs: 'docker',
    subcommands: 'rm, container rm|remove, system prune',
    withOptions: '-v --volumes',
    reason: DELETES_VOLUMES,
  },
  {
    programs: 'docker',
    subcommands: 'system reset',
    reason: 'Deletes all containers, images and volumes',
  },
  {
    programs: 'docker',
    subcommands: 'system|container|pod prune',
    reason: 'Deletes all stopped containers and the files in them',
  },
  {
    programs: 'docker',
    subcommands: 'image prune, rmi',
    withOptions: '-a --all',
    reason: 'Deletes every image that is not in use',
  },
  {
    programs: 'docker crictl',
    subcommands: 'rm|rmp, container|pod rm|remove',
    withOptions: '-f -a --force --all',
    reason: 'Deletes containers and the files in them, even while they run',
  },
  {
    programs: 'docker',
    subcommands: 'rm|rmi, container|image rm',
    when: ({ hasDynamicArgument }) => hasDynamicArgument,
    reason: 'Deletes every listed container or image',
  },
  {
    programs: 'docker',
    subcommands: 'stack|service|secret|node|machine rm|remove|down, swarm leave',
    reason: 'Removes a part of the cluster',
  },
  {
    programs: 'docker-compose',
    subcommands: 'down|rm',
    withOptions: '-v -fv -fsv -sfv --volumes',
    reason: DELETES_VOLUMES,
  },

  {
    programs: 'kubectl',
    subcommands: 'delete ns|namespace*|project',
    when: isRealRun,
    reason: 'Deletes the namespace and everything in it',
  },
  {
    programs: 'kubectl',
    subcommands: 'delete',
    when: invocation => isRealRun(invocation) && !deletesOnePod(invocation),
    reason: 'Deletes resources from the cluster',
  },
  {
    programs: 'kubectl',
    subcommands: 'drain',
    when: isRealRun,
    reason: 'Evicts every pod from the node',
  },
  {
    programs: 'kubectl',
    subcommands: 'replace|apply',
    withOptions: '--force --prune',
    when: isRealRun,
    reason: 'Deletes resources from the cluster',
  },
  {
    programs: 'kubectl',
    subcommands: 'scale',
    when: invocation => getOptionValues(invocation, '--replicas').includes('0'),
    reason: 'Stops every pod of the workload',
  },
  {
    programs: 'helm helmfile',
    subcommands: 'uninstall|delete|del|un|destroy',
    when: isRealRun,
    reason: 'Deletes the release and its resources',
  },
  { programs: 'kubeadm talosctl', subcommands: 'reset', reason: DISMANTLES_CLUSTER },
  {
    programs: 'minikube kind k3d eksctl kops',
    subcommands: 'delete, cluster delete',
    reason: DISMANTLES_CLUSTER,
  },
  {
    programs: 'k3s-uninstall.sh k3s-agent-uninstall.sh k3s-killall.sh rke2-uninstall.sh',
    reason: DISMANTLES_CLUSTER,
  },

  {
    programs: 'virsh',
    subcommands: 'destroy|reset',
    reason: 'Cuts the power to the virtual machine',
  },
  {
    programs: 'virsh',
    subcommands: 'undefine|vol-delete|vol-wipe|pool-delete|snapshot-delete|snapshot-revert',
    reason: DELETES_MACHINE,
  },
  {
    programs: 'lxc incus multipass machinectl',
    subcommands: 'delete|rm|remove|purge|restore, storage delete, storage volume delete',
    reason: DELETES_MACHINE,
  },
  {
    programs: 'qm pct vagrant',
    subcommands: 'destroy|rollback|delsnapshot',
    reason: DELETES_MACHINE,
  },
  { programs: 'qmrestore', withOptions: '--force', reason: DELETES_MACHINE },
  { programs: 'pct', subcommands: 'restore', withOptions: '--force', reason: DELETES_MACHINE },
  { programs: 'lxc-destroy', reason: DELETES_MACHINE },
  { programs: 'VBoxManage vboxmanage', withOptions: '--delete', reason: DELETES_MACHINE },
];
