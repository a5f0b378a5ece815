/** Where a reviewed command goes: a terminal, or a runner that shows the output in place. */
export interface CommandTarget {
  serverName: string;
  /** Run and Insert are disabled while this is false. */
  isConnected: boolean;
  /** Resolves false if the user declined a question that the target asked first. */
  runCommand(command: string): Promise<boolean>;
  /** Returns false if inserting `command` could execute a part of it. */
  canInsertCommand(command: string): boolean;
  /** Types `command` without running it. Resolves false if nothing was typed. */
  insertCommand(command: string): Promise<boolean>;
}
