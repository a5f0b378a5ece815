import { TerminalSearch } from './display/TerminalSearch';
import { TerminalViewport } from './display/TerminalViewport';
import { TerminalEmulator, type EmulatorOptions } from './emulator/TerminalEmulator';
import { InputSender } from './input/InputSender';
import { PromptTracker } from './PromptTracker';
import { TmuxScrollback } from './tmux/TmuxScrollback';

/** Everything of a terminal that does not depend on a connection, and so survives a reconnect. */
export interface TerminalModel {
  emulator: TerminalEmulator;
  viewport: TerminalViewport;
  search: TerminalSearch;
  prompt: PromptTracker;
  tmuxScrollback: TmuxScrollback;
  input: InputSender;
  dispose(): void;
}

export function createTerminalModel(options: EmulatorOptions): TerminalModel {
  const emulator = new TerminalEmulator(options);
  const viewport = new TerminalViewport(emulator);
  const search = new TerminalSearch(emulator, viewport);
  const prompt = new PromptTracker(emulator);
  const tmuxScrollback = new TmuxScrollback(emulator);
  const input = new InputSender(emulator, viewport, prompt, tmuxScrollback);

  function dispose(): void {
    void search.setQuery('');
    emulator.dispose();
  }

  return { emulator, viewport, search, prompt, tmuxScrollback, input, dispose };
}
