import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, Unsubscribe } from '../../types/device';
import { AppError, hasErrorCode } from '../../utils/errors/AppError';
import type { ScriptOptions, ScriptResult } from '../remote/types';
import { parseContainerList } from './containerOutput';
import { calculateRecentCpu, parseContainerStats, type StatsById } from './containerStats';
import { buildRunArguments, type NewContainer } from './newContainer';
import {
  createListError,
  DETECT_RUNTIMES_SCRIPT,
  formatShellWord,
  JSON_FORMAT_OPTIONS,
  LIST_ARGUMENTS,
  parseRuntimes,
  readStdout,
  STATS_ARGUMENTS,
} from './runtimeCommands';
import type {
  ContainerAction,
  ContainerInfo,
  ContainerRuntime,
  RunRuntime,
  RuntimeName,
} from './types';

export const REFRESH_INTERVAL_MS = 5000;
/** A container can ask for minutes to shut down. */
const ACTION_TIMEOUT_MS = 300_000;
/** A container with many labels takes about 4 KB in the list. */
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** How the app reaches a server's containers. Each combination can have different ones. */
export interface ContainerAccess {
  usesSudo: boolean;
  /** Applies where both runtimes are installed. */
  preferredRuntimeName: RuntimeName;
}

export interface ServerContainersState extends ContainerAccess {
  installedRuntimes: ContainerRuntime[];
  runtime: ContainerRuntime | null;
  /** Null until a list has loaded. It is stale while `error` is set. */
  containers: ContainerInfo[] | null;
  updatedAt: number;
  /** Why the last refresh failed, or null. */
  error: unknown;
  /** Why sudo was switched off, unless the user cancelled its prompt. Otherwise null. */
  sudoError: unknown;
  statsById: StatsById;
  hasStatsFailed: boolean;
  pendingActionsById: Record<string, ContainerAction | undefined>;
}

interface Dependencies {
  clock: Clock;
  runScript(script: string, options: ScriptOptions): Promise<ScriptResult>;
  saveAccess(access: ContainerAccess): void;
}

const UNLOADED_STATE: Omit<ServerContainersState, keyof ContainerAccess> = {
  installedRuntimes: [],
  runtime: null,
  containers: null,
  updatedAt: 0,
  error: null,
  sudoError: null,
  statsById: new Map(),
  hasStatsFailed: false,
  pendingActionsById: {},
};

/** The containers of one server. */
export class ServerContainers {
  readonly store: StoreApi<ServerContainersState>;
  /** Refreshes are numbered, so that a slow one cannot replace the result of a later one. */
  private startedRefreshNumber = 0;
  private shownRefreshNumber = 0;
  private isLoadingStats = false;
  private statsUpdatedAt = 0;

  constructor(
    private readonly dependencies: Dependencies,
    access: ContainerAccess,
  ) {
    this.store = createStore(() => ({ ...UNLOADED_STATE, ...access }));
  }

  /** Refreshes the list, and then the slower stats, until the returned function is called. */
  startPolling(): Unsubscribe {
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const pollOnce = async (): Promise<void> => {
      await this.refreshList(signal);
      if (!signal.aborted) {
        timer = setTimeout(pollOnce, REFRESH_INTERVAL_MS);
        await this.refreshStats(signal);
      }
    };
    void pollOnce();
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }

  /** Never rejects: a failure becomes the state's `error`, and the last list stays. */
  async refreshList(signal?: AbortSignal): Promise<void> {
    const refreshNumber = ++this.startedRefreshNumber;
    const changes = await this.fetchList(signal).then(
      containers => ({ containers, error: null, updatedAt: this.dependencies.clock.getTime() }),
      (error: unknown) => ({ error }),
    );
    if (!signal?.aborted && refreshNumber > this.shownRefreshNumber) {
      this.shownRefreshNumber = refreshNumber;
      this.store.setState(changes);
    }
  }

  async refreshStats(signal?: AbortSignal): Promise<void> {
    const { containers, error } = this.store.getState();
    if (this.isLoadingStats || error !== null || !containers?.length) {
      return;
    }
    this.isLoadingStats = true;
    try {
      const result = await this.runJsonQuery(STATS_ARGUMENTS, signal);
      const currentTime = this.dependencies.clock.getMonotonicTime();
      const statsById = calculateRecentCpu(
        this.store.getState().statsById,
        parseContainerStats(readStdout(result)),
        currentTime - this.statsUpdatedAt,
      );
      this.statsUpdatedAt = currentTime;
      this.store.setState({ statsById, hasStatsFailed: false });
    } catch (statsError) {
      if (!hasErrorCode(statsError, 'cancelled', 'connectionLost')) {
        this.store.setState({ statsById: new Map(), hasStatsFailed: true });
      }
    } finally {
      this.isLoadingStats = false;
    }
  }

  /** Discards the list, and the result of any refresh in progress. */
  changeAccess(changes: Partial<ContainerAccess>): void {
    const { usesSudo, preferredRuntimeName } = { ...this.store.getState(), ...changes };
    this.shownRefreshNumber = this.startedRefreshNumber;
    this.store.setState({ ...UNLOADED_STATE, usesSudo, preferredRuntimeName });
    this.dependencies.saveAccess({ usesSudo, preferredRuntimeName });
  }

  /** Settles once the list shows the outcome. A container runs one action at a time. */
  async runAction(containerId: string, action: ContainerAction): Promise<void> {
    if (this.store.getState().pendingActionsById[containerId]) {
      return;
    }
    this.setPendingAction(containerId, action);
    try {
      // Podman has no daemon, so ending its process would leave a restart half done.
      const options = { timeoutMs: ACTION_TIMEOUT_MS, isUninterruptible: true };
      const subcommand = action === 'remove' ? 'rm' : action;
      readStdout(
        await this.runRuntime(`${subcommand} -- ${formatShellWord(containerId)}`, options),
      );
    } finally {
      await this.refreshList();
      this.setPendingAction(containerId, undefined);
    }
  }

  /** Resolves the runtime's indented JSON. */
  async inspectContainer(containerId: string, signal?: AbortSignal): Promise<string> {
    const argumentText = `container inspect -- ${formatShellWord(containerId)}`;
    return readStdout(await this.runRuntime(argumentText, { signal }));
  }

  /** Resolves the exit code. There is no timeout, because the image may have to be downloaded. */
  async createContainer(
    container: NewContainer,
    onOutput: (text: string) => void,
    signal?: AbortSignal,
  ): Promise<number> {
    const { exitCode } = await this.runRuntime(buildRunArguments(container), {
      signal,
      timeoutMs: null,
      maxOutputBytes: 0,
      onStdout: onOutput,
      onStderr: onOutput,
    });
    await this.refreshList();
    return exitCode;
  }

  /** A refusal of sudo switches it off, so that the next refresh does not prompt again. */
  readonly runRuntime: RunRuntime = async (argumentText, options = {}) => {
    const runtime = this.store.getState().runtime ?? (await this.detectRuntime(options.signal));
    const { usesSudo } = this.store.getState();
    try {
      return await this.dependencies.runScript(`${runtime.name} ${argumentText}`, {
        maxOutputBytes: MAX_OUTPUT_BYTES,
        sudo: usesSudo ? 'wholeScript' : undefined,
        ...options,
      });
    } catch (error) {
      const isPromptCancelled = hasErrorCode(error, 'cancelled') && !options.signal?.aborted;
      const isRefused = isPromptCancelled || hasErrorCode(error, 'sudoRejected', 'sudoUnavailable');
      if (usesSudo && isRefused) {
        this.changeAccess({ usesSudo: false });
        this.store.setState({ sudoError: isPromptCancelled ? null : error });
      }
      throw error;
    }
  };

  private async detectRuntime(signal?: AbortSignal): Promise<ContainerRuntime> {
    const { stdout } = await this.dependencies.runScript(DETECT_RUNTIMES_SCRIPT, { signal });
    const installedRuntimes = parseRuntimes(stdout);
    if (installedRuntimes.length === 0) {
      throw new AppError('containerRuntimeMissing', 'neither docker nor podman is in PATH');
    }
    const { preferredRuntimeName } = this.store.getState();
    const runtime =
      installedRuntimes.find(({ name }) => name === preferredRuntimeName) ?? installedRuntimes[0];
    this.store.setState({ installedRuntimes, runtime });
    return runtime;
  }

  private async runJsonQuery(argumentText: string, signal?: AbortSignal): Promise<ScriptResult> {
    const runtime = this.store.getState().runtime ?? (await this.detectRuntime(signal));
    return this.runRuntime(`${argumentText} ${JSON_FORMAT_OPTIONS[runtime.name]}`, { signal });
  }

  private async fetchList(signal?: AbortSignal): Promise<ContainerInfo[]> {
    const result = await this.runJsonQuery(LIST_ARGUMENTS, signal);
    if (result.exitCode !== 0) {
      throw createListError(result);
    }
    return parseContainerList(result.stdout);
  }

  private setPendingAction(containerId: string, action: ContainerAction | undefined): void {
    this.store.setState(({ pendingActionsById }) => ({
      pendingActionsById: { ...pendingActionsById, [containerId]: action },
    }));
  }
}
