import { stripVTControlCharacters } from 'node:util';

const PASTE_START = '\x1b[200~';
const PASTE_END = '\x1b[201~';

/** Matches one key: an escape sequence or a code point. */
const KEY_PATTERN = /\x1b\[[\d;?]*[ -/]*[@-~]|\x1bO.|[^]/gu;

export type LineEvent = { type: 'line'; text: string } | { type: 'interrupt' } | { type: 'eof' };

export function splitKeys(input: string): string[] {
  return input.match(KEY_PATTERN) ?? [];
}

interface LineEditorOptions {
  prompt: string;
  /** Oldest first. */
  history: readonly string[];
  /** False for a password. */
  isEchoed: boolean;
  getColumnCount(): number;
  writeOutput(text: string): void;
}

/** Edits one line of input at its end, with echo, erase, history and bracketed paste. */
export class LineEditor {
  private text = '';
  private historyIndex: number;
  private isPasting = false;

  constructor(private readonly options: LineEditorOptions) {
    this.historyIndex = options.history.length;
  }

  /** Returns the event that ends the line, or null if editing continues. */
  handleKey(key: string): LineEvent | null {
    if (key === PASTE_START || key === PASTE_END) {
      this.isPasting = key === PASTE_START;
    } else if (this.isPasting) {
      this.appendText(key === '\r' ? '\n' : key);
    } else if (key === '\r' || key === '\n') {
      return { type: 'line', text: this.text };
    } else if (key === '\x03') {
      return { type: 'interrupt' };
    } else if (key === '\x04' && this.text === '') {
      return { type: 'eof' };
    } else {
      this.applyEditingKey(key);
    }
    return null;
  }

  private applyEditingKey(key: string): void {
    switch (key) {
      case '\x7f':
      case '\b':
        return this.replaceText(this.text.replace(/[^]$/u, ''));
      case '\x15': // Ctrl+U
        return this.replaceText('');
      case '\x17': // Ctrl+W
        return this.replaceText(this.text.replace(/\S*\s*$/, ''));
      case '\f': // Ctrl+L
        this.options.writeOutput('\x1b[H\x1b[2J');
        return this.replaceText(this.text);
      case '\x1b[A':
        return this.recallHistory(this.historyIndex - 1);
      case '\x1b[B':
        return this.recallHistory(this.historyIndex + 1);
      default:
        return this.appendText(key >= ' ' ? key : '');
    }
  }

  private recallHistory(index: number): void {
    if (index >= 0 && index <= this.options.history.length) {
      this.historyIndex = index;
      this.replaceText(this.options.history[index] ?? '');
    }
  }

  private appendText(text: string): void {
    this.text += text;
    this.echoText(text);
  }

  private replaceText(text: string): void {
    const { prompt, getColumnCount } = this.options;
    const rowCount = stripVTControlCharacters(prompt + this.text)
      .split('\n')
      .reduce((total, line) => total + (Math.ceil(line.length / getColumnCount()) || 1), 0);
    this.text = text;
    this.echoText(`${'\x1b[A'.repeat(rowCount - 1)}\r\x1b[J${prompt}${text}`);
  }

  private echoText(text: string): void {
    if (this.options.isEchoed) {
      this.options.writeOutput(text);
    }
  }
}
