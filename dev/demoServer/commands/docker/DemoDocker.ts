import { parseArgs } from 'node:util';
import type { ContainerAction, ContainerState } from '../../../../src/services/containers/types';
import { createFailure, getOptionValue, hasFlag, joinLines, listOperands } from '../programHelpers';
import type { DemoOutput, DemoProcess } from '../types';
import { createContainer, type DemoContainer } from './demoContainers';
import { printLogs } from './dockerLogs';
import {
  buildInspectRecord,
  buildListRecord,
  buildStatsRecord,
  hasProcesses,
  renderTemplate,
} from './dockerOutput';

const VALUE_OPTIONS = ['--format', '--filter', '--tail', '-n', '--since'];
const LIST_FORMAT = 'table {{.Names}}\t{{.Image}}\t{{.Status}}\t{{.Ports}}';
const STATS_FORMAT = 'table {{.Name}}\t{{.CPUPerc}}\t{{.MemUsage}}\t{{.MemPerc}}';
const RUN_FAILURE_EXIT_CODE = 125;

type StateAction = Exclude<ContainerAction, 'remove'>;

const STATES_BY_ACTION: Record<StateAction, ContainerState> = {
  start: 'running',
  stop: 'exited',
  pause: 'paused',
  unpause: 'running',
  restart: 'running',
};

const CONTAINER_COMMANDS = ['logs', 'top', 'exec', 'rm', ...Object.keys(STATES_BY_ACTION)];

const DISK_USAGE_LINES = [
  'TYPE            TOTAL   ACTIVE   SIZE      RECLAIMABLE',
  'Images          14      9        4.1GB     1.2GB (29%)',
  'Containers      9       5        38.4MB    2.1MB (5%)',
  'Local Volumes   6       5        2.87GB    104MB (3%)',
];

function createDaemonFailure(message: string, exitCode?: number): DemoOutput {
  return createFailure(`Error response from daemon: ${message}`, exitCode);
}

function runAction(container: DemoContainer, action: StateAction): DemoOutput {
  const { id, name, state } = container;
  if (action === 'pause' && state !== 'running') {
    return createDaemonFailure(`container ${id} is not running`);
  }
  if (action === 'unpause' && state !== 'paused') {
    return createDaemonFailure(`Container ${id} is not paused`);
  }
  if (action !== 'stop' && state === 'created') {
    return createDaemonFailure('Bind for 0.0.0.0:9090 failed: port is already allocated');
  }
  const isInCrashLoop = container.restartCount > 0 && action !== 'stop';
  container.state = isInCrashLoop ? 'restarting' : STATES_BY_ACTION[action];
  container.exitCode = isInCrashLoop ? 1 : 0;
  if (action !== 'pause' && action !== 'unpause') {
    container.changedAt = Date.now();
  }
  return `${name}\n`;
}

/** The Docker daemon of one demo host. */
export class DemoDocker {
  constructor(private readonly containers: DemoContainer[]) {}

  runCommand([command, ...args]: string[], process: DemoProcess): DemoOutput | Promise<DemoOutput> {
    switch (command) {
      case 'container':
        return this.runCommand(args, process);
      case 'ps':
      case 'ls':
        return this.listContainers(args);
      case 'stats':
        return this.listStats(args);
      case 'inspect':
        return this.inspectContainers(args);
      case 'run':
        return this.runContainer(args);
      case 'image':
      case 'system':
        return joinLines(args[0] === 'prune' ? ['Total reclaimed space: 1.2GB'] : DISK_USAGE_LINES);
      default:
        return this.runOnContainer(command, args, process);
    }
  }

  private findContainer(reference: string): DemoContainer | undefined {
    return this.containers.find(({ id, name }) => name === reference || id.startsWith(reference));
  }

  private listContainers(args: string[]): string {
    const filteredStates = args.flatMap(arg => /\bstatus=(\w+)/.exec(arg)?.[1] ?? []);
    const listsAll = hasFlag(args, 'a') || args.includes('--all');
    const containers = this.containers.filter(({ state }) =>
      filteredStates.length > 0
        ? filteredStates.includes(state)
        : listsAll || (state !== 'exited' && state !== 'created'),
    );
    const format =
      getOptionValue(args, '--format') ?? (hasFlag(args, 'q') ? '{{.ID}}' : LIST_FORMAT);
    return renderTemplate(format, containers.map(buildListRecord));
  }

  private listStats(args: string[]): string {
    const references = listOperands(args, VALUE_OPTIONS);
    const containers =
      references.length > 0
        ? references.flatMap(reference => this.findContainer(reference) ?? [])
        : this.containers.filter(hasProcesses);
    const format = getOptionValue(args, '--format') ?? STATS_FORMAT;
    return renderTemplate(format, containers.map(buildStatsRecord));
  }

  private inspectContainers(args: string[]): DemoOutput {
    const references = listOperands(args, VALUE_OPTIONS);
    const unknownReference = references.find(reference => !this.findContainer(reference));
    if (unknownReference) {
      return createDaemonFailure(`No such container: ${unknownReference}`);
    }
    const records = references
      .flatMap(reference => this.findContainer(reference) ?? [])
      .map(buildInspectRecord);
    const format = getOptionValue(args, '--format');
    return format ? renderTemplate(format, records) : `${JSON.stringify(records, null, 4)}\n`;
  }

  private runOnContainer(
    command: string,
    args: string[],
    process: DemoProcess,
  ): DemoOutput | Promise<DemoOutput> {
    if (!CONTAINER_COMMANDS.includes(command)) {
      return createFailure(`docker: '${command}' is not available on a demo server.`);
    }
    const [reference] = listOperands(args, VALUE_OPTIONS);
    const container = this.findContainer(reference);
    if (!container) {
      return createDaemonFailure(`No such container: ${reference}`);
    }
    if ((command === 'top' || command === 'exec') && container.state !== 'running') {
      return createDaemonFailure(`container ${container.id} is not running`);
    }
    switch (command) {
      case 'logs':
        return printLogs(container, args, process);
      case 'rm':
        this.containers.splice(this.containers.indexOf(container), 1);
        return `${reference}\n`;
      case 'top':
        return joinLines(['UID    PID    CMD', `root   2114   ${container.name}`]);
      case 'exec':
        return `${container.name} is a demo container, so this is the demo server's own shell.\n`;
      default:
        return runAction(container, command as StateAction);
    }
  }

  private runContainer(args: string[]): DemoOutput {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: {
        detach: { type: 'boolean', short: 'd' },
        name: { type: 'string', default: `eager_hopper${this.containers.length}` },
        publish: { type: 'string', short: 'p', multiple: true, default: [] },
        env: { type: 'string', short: 'e', multiple: true, default: [] },
        restart: { type: 'string', default: 'no' },
      },
    });
    if (this.containers.some(({ name }) => name === values.name)) {
      const message = `Conflict. The container name "/${values.name}" is already in use.`;
      return createDaemonFailure(message, RUN_FAILURE_EXIT_CODE);
    }
    const container = createContainer(values.name, positionals[0], {
      changedAt: Date.now(),
      ports: values.publish,
      environment: values.env,
      restartPolicy: values.restart,
    });
    const isImageKnown = this.containers.some(({ image }) => image === container.image);
    const pullLines = [
      `Unable to find image '${container.image}' locally`,
      'da9db072f522: Pull complete',
      'e10e486de1ab: Pull complete',
      `Status: Downloaded newer image for ${container.image}`,
    ];
    this.containers.unshift(container);
    return joinLines([...(isImageKnown ? [] : pullLines), container.id]);
  }
}
