import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import type { SshAccount } from './sshAccount';
import { waitUntil } from './waitUntil';

/** Returns a loopback port that nothing listens on. */
export async function findFreePort(hostname = '127.0.0.1'): Promise<number> {
  const server = net.createServer().listen(0, hostname);
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Returns an empty string if the process has exited or belongs to another user. */
function readProcessFile(processId: number, fileName: string): string {
  try {
    return fs.readFileSync(`/proc/${processId}/${fileName}`, 'latin1');
  } catch {
    return '';
  }
}

/** Lists the daemon's process tree, and what its sessions detached from it, such as tmux. */
function listDaemonProcessIds(daemonProcessIds: number[], account: SshAccount): number[] {
  const processIds = fs.readdirSync('/proc').map(Number).filter(Number.isInteger);
  const parentIds = processIds.map(id => /PPid:\s+(\d+)/.exec(readProcessFile(id, 'status'))?.[1]);
  const sessionProcessIds = processIds.filter(id =>
    readProcessFile(id, 'environ').split('\0').includes(`HOME=${account.homeDirectory}`),
  );
  const listProcessTree = (rootId: number): number[] => [
    rootId,
    ...processIds
      .filter((_id, index) => Number(parentIds[index]) === rootId)
      .flatMap(listProcessTree),
  ];
  // Parents come first, so that a client sees a lost connection and not a killed shell.
  return [...new Set([...daemonProcessIds, ...sessionProcessIds].flatMap(listProcessTree))];
}

function killProcess(processId: number) {
  try {
    process.kill(processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') {
      throw error;
    }
  }
}

interface DaemonOptions {
  command: string[];
  /** The daemon logs this text when it accepts connections. */
  readyText: string;
  environment?: Record<string, string>;
  /** Leaves it to `command` to switch to the account. */
  keepsPrivileges?: boolean;
}

/** Runs an SSH server in the foreground as `account`. */
export async function startSshDaemon(account: SshAccount, options: DaemonOptions) {
  const [program, ...programArguments] = options.command;
  const daemon = spawn(program, programArguments, {
    ...(options.keepsPrivileges ? {} : { uid: account.uid, gid: account.gid }),
    cwd: account.directory,
    env: { PATH: process.env.PATH, ...account.environment, ...options.environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  daemon.stderr.on('data', chunk => (log += chunk));
  await once(daemon, 'spawn');
  const isRunning = () => daemon.exitCode === null && daemon.signalCode === null;

  /** Returns the number of processes that were still running. */
  function killProcesses(): number {
    const processIds = listDaemonProcessIds(isRunning() ? [daemon.pid!] : [], account);
    processIds.forEach(killProcess);
    return processIds.length;
  }

  /** Returns the command line of each process that a connection has started and that still runs. */
  function listSessionProcesses(): string[] {
    return listDaemonProcessIds([daemon.pid!], account)
      .filter(processId => processId !== daemon.pid)
      .map(processId => readProcessFile(processId, 'cmdline').replaceAll('\0', ' ').trim())
      .filter(commandLine => commandLine !== '');
  }

  /** Ends the server and every process of its sessions, and removes the account's files. */
  async function stop() {
    process.off('exit', killProcesses);
    await waitUntil(() => killProcesses() === 0);
    fs.rmSync(account.directory, { recursive: true, force: true, maxRetries: 3 });
  }

  process.on('exit', killProcesses);
  await waitUntil(() => log.includes(options.readyText) || daemon.stderr.closed);
  if (!log.includes(options.readyText) || log.includes('cannot be preloaded')) {
    await stop();
    throw new Error(`${program} did not start (the README lists the test programs):\n${log}`);
  }
  return { getLog: () => log, listSessionProcesses, stop };
}
