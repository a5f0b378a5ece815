import type { ScriptOptions, ScriptResult } from '../remote/types';

export type RuntimeName = 'docker' | 'podman';

export interface ContainerRuntime {
  name: RuntimeName;
  /** A terminal's startup script and sudo may have a `PATH` without this program. */
  path: string;
  version: string;
}

export type ContainerState =
  | 'running'
  | 'paused'
  | 'restarting'
  | 'stopping'
  | 'exited'
  | 'created'
  | 'removing'
  | 'dead'
  | 'unknown';

export type ContainerHealth = 'healthy' | 'unhealthy' | 'starting';

export type ContainerAction = 'start' | 'stop' | 'pause' | 'unpause' | 'restart' | 'remove';

/** Each port is a number or a range, such as `8000-8010`. */
export interface PortMapping {
  /** Null for a port that is exposed but not published. */
  hostPort: string | null;
  containerPort: string;
  protocol: string;
}

export interface ContainerInfo {
  id: string;
  name: string;
  image: string;
  state: ContainerState;
  /** The runtime's own summary without the health, such as "Up 6 hours". */
  status: string;
  health: ContainerHealth | null;
  /** Null unless the container has exited or is restarting. */
  exitCode: number | null;
  ports: PortMapping[];
  composeProject: string | null;
}

export interface ContainerStats {
  /** 100 for each busy core. */
  cpuPct: number | null;
  /** The total since the container started. Only Podman reports it. */
  cpuTimeMs: number | null;
  memoryBytes: number | null;
  memoryLimitBytes: number | null;
}

/** Runs the server's runtime with `argumentText`, which is shell code. */
export type RunRuntime = (argumentText: string, options?: ScriptOptions) => Promise<ScriptResult>;
