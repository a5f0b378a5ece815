/** A cell of the active buffer. Line 0 is the oldest line of the scrollback. */
export interface CellPosition {
  lineIndex: number;
  columnIndex: number;
}

/** Cells in reading order. `end` is exclusive. */
export interface CellRange {
  start: CellPosition;
  end: CellPosition;
}

export interface TerminalOptions {
  /** The working directory of the shell or the script. */
  directory?: string;
  /** A POSIX script that runs instead of the login shell. A reconnect never runs it again. */
  script?: string;
  /** Replaces the automatic title. */
  title?: string;
}

/** A terminal is `waiting` while its server has no connection. */
export type TerminalStatus = 'waiting' | 'starting' | 'running' | 'ended' | 'failed';

export interface SessionState {
  title: string;
  status: TerminalStatus;
  /** Set when `status` is `ended`, if the server reported one. */
  exitCode: number | null;
  /** Why `status` is `failed`. */
  error: unknown;
  /** True if the server should keep terminals running and has no usable tmux. */
  isTmuxMissing: boolean;
  /** True if the last lost connection ended a shell that was not at an empty prompt. */
  wasInterrupted: boolean;
}

export interface TerminalTabState extends SessionState {
  id: string;
  /** Whether output has arrived since another tab became active. */
  hasActivity: boolean;
}

export interface TerminalsState {
  tabsByServerId: Record<string, TerminalTabState[] | undefined>;
  activeTabIdsByServerId: Record<string, string | undefined>;
}
