import type { RuntimeName } from '../containers/types';

export type DiagnosisScope =
  | { kind: 'system' }
  | { kind: 'service'; name: string }
  | { kind: 'container'; name: string; runtimeName: RuntimeName };
export type ScopeKind = DiagnosisScope['kind'];

/** `initScripts` is Linux without systemd, and `launchd` is macOS. */
export type ServiceManager = 'systemd' | 'initScripts' | 'launchd';

/** The properties of a server that select its probes. */
export interface HostProfile {
  serviceManager: ServiceManager;
  /** Whether the journal shows the account only its own entries. */
  isJournalRestricted: boolean;
  runtimeName: RuntimeName | null;
}

export interface Probe {
  /** Unique within a scope. */
  title: string;
  command: string;
  /** The part of long output that is sent. Defaults to `head`; a log needs `tail`. */
  keptPart?: 'head' | 'tail';
  /** Set for df, whose fullest rows are sent first. */
  isUsageTable?: boolean;
  readsJournal?: boolean;
  /** Set if `command` redirects stderr to stdout, where its own errors then appear. */
  mergesStreams?: boolean;
}

export type ProbeStatus =
  'idle' | 'running' | 'done' | 'missing' | 'denied' | 'failed' | 'timedOut';

export interface ProbeResult {
  probe: Probe;
  status: ProbeStatus;
  stdout: string;
  stderr: string;
  /** Null unless the command ran to its end. */
  exitCode: number | null;
  usedSudo: boolean;
}

export interface ServiceInfo {
  name: string;
  state: 'failed' | 'restarting' | 'running' | 'stopped' | 'unknown';
  description: string;
}
