import { createStore } from 'zustand/vanilla';
import { escapeRegExp } from '../../../utils/escapeRegExp';
import { waitForDelay } from '../../../utils/waitForDelay';
import { mapTextToCells, readLogicalLine, readLogicalLines } from '../emulator/bufferText';
import { LineAnchor } from '../emulator/LineAnchor';
import type { TerminalEmulator } from '../emulator/TerminalEmulator';
import type { CellRange } from '../types';
import type { TerminalViewport } from './TerminalViewport';

/** About 10 ms of work on Hermes, so that typing stays responsive during a scan. */
const SCAN_BATCH_LINE_COUNT = 250;

/** While output arrives, the count is refreshed this often. */
const RECOUNT_DELAY_MS = 1000;

/** Only the newest matches are kept, since one letter can match a million times. */
export const MAX_MATCH_COUNT = 10_000;

interface SearchState {
  query: string;
  /** Null until the first scan for `query` has finished. */
  matchCount: number | null;
  /** The index of the current match, from the oldest. */
  matchIndex: number;
}

interface Match {
  /** The first buffer line of the logical line, relative to the anchor's creation. */
  lineIndex: number;
  textOffset: number;
}

export interface SearchHighlight {
  range: CellRange;
  isCurrent: boolean;
}

/** Finds literal text in the scrollback and on the screen, in any letter case, across wraps. */
export class TerminalSearch {
  readonly store = createStore<SearchState>(() => ({ query: '', matchCount: null, matchIndex: 0 }));

  private pattern: RegExp | null = null;
  private matches: Match[] = [];
  private anchor: LineAnchor | null = null;
  private isScanPending = false;
  private recountTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly emulator: TerminalEmulator,
    private readonly viewport: TerminalViewport,
  ) {
    emulator.subscribeToChanges(() => this.scheduleRecount());
  }

  /** Counts the matches and shows the newest. An empty `query` ends the search. */
  async setQuery(query: string): Promise<void> {
    clearTimeout(this.recountTimer);
    this.pattern = query ? new RegExp(escapeRegExp(query), 'gi') : null;
    this.setMatches([], null);
    this.store.setState({ query, matchCount: null, matchIndex: 0 });
    if (this.pattern && (await this.scanBuffer())) {
      this.moveToMatch(0);
    }
  }

  /** Moves by `step` matches, toward newer output if positive, and wraps around. */
  moveToMatch(step: number): void {
    const { length } = this.matches;
    if (length === 0) {
      return;
    }
    this.store.setState(state => ({ matchIndex: (state.matchIndex + step + length) % length }));
    const match = this.getCurrentMatch();
    if (match && match.lineIndex >= 0) {
      const { buffer } = this.emulator;
      const cells = mapTextToCells(buffer, readLogicalLine(buffer, match.lineIndex));
      this.viewport.revealLine(cells[match.textOffset]?.start.lineIndex ?? match.lineIndex);
    }
  }

  /** Reads the lines from `startIndex` up to `endIndex` again, so a highlight is never stale. */
  listHighlights(startIndex: number, endIndex: number): SearchHighlight[] {
    if (!this.pattern) {
      return [];
    }
    const { buffer } = this.viewport;
    const queryLength = this.store.getState().query.length;
    const current = this.getCurrentMatch();
    return readLogicalLines(buffer, startIndex, endIndex).flatMap(line => {
      const offsets = this.findOffsets(line.text);
      const cells = offsets.length > 0 ? mapTextToCells(buffer, line) : [];
      return offsets.map(offset => ({
        range: { start: cells[offset].start, end: cells[offset + queryLength - 1].end },
        isCurrent: current?.lineIndex === line.firstLineIndex && current.textOffset === offset,
      }));
    });
  }

  private findOffsets(text: string): number[] {
    const offsets: number[] = [];
    for (let match = this.pattern?.exec(text); match; match = this.pattern?.exec(text)) {
      offsets.push(match.index);
    }
    return offsets;
  }

  private getCurrentMatch(): Match | null {
    const match = this.matches[this.store.getState().matchIndex];
    return match && this.anchor
      ? { ...match, lineIndex: match.lineIndex + this.anchor.lineOffset }
      : null;
  }

  private scheduleRecount(): void {
    if (this.pattern && !this.isScanPending) {
      this.isScanPending = true;
      this.recountTimer = setTimeout(() => this.scanBuffer(), RECOUNT_DELAY_MS);
    }
  }

  /** Resolves false if the query changed meanwhile. The current match stays current if it can. */
  private async scanBuffer(): Promise<boolean> {
    const { emulator, pattern } = this;
    const { revision } = emulator;
    const lineCount = emulator.buffer.length;
    // Programs can erase the lines of the screen, but not the newest line of the scrollback.
    const anchor = new LineAnchor(emulator, Math.max(0, emulator.buffer.baseY - 1));
    const matches: Match[] = [];
    this.isScanPending = true;
    for (let batchIndex = 0; batchIndex < lineCount;) {
      batchIndex = this.scanBatch(batchIndex, anchor.lineOffset, matches);
      matches.splice(0, matches.length - MAX_MATCH_COUNT);
      await waitForDelay(0);
      if (this.pattern !== pattern) {
        anchor.dispose();
        return false;
      }
    }
    const current = this.getCurrentMatch();
    const keptIndex = matches.findIndex(
      match =>
        match.textOffset === current?.textOffset &&
        match.lineIndex + anchor.lineOffset === current.lineIndex,
    );
    this.setMatches(matches, anchor);
    const matchIndex = keptIndex >= 0 ? keptIndex : matches.length - 1;
    this.store.setState({ matchCount: matches.length, matchIndex });
    if (emulator.revision !== revision) {
      this.scheduleRecount();
    }
    return true;
  }

  /** Appends to `matches`, and returns the line index at which the next batch starts. */
  private scanBatch(batchIndex: number, lineOffset: number, matches: Match[]): number {
    const startIndex = batchIndex + lineOffset;
    let endIndex = startIndex + SCAN_BATCH_LINE_COUNT;
    for (const line of readLogicalLines(this.emulator.buffer, startIndex, endIndex)) {
      for (const textOffset of this.findOffsets(line.text)) {
        matches.push({ lineIndex: line.firstLineIndex - lineOffset, textOffset });
      }
      endIndex = Math.max(endIndex, line.lastLineIndex + 1);
    }
    return endIndex - lineOffset;
  }

  private setMatches(matches: Match[], anchor: LineAnchor | null): void {
    this.anchor?.dispose();
    this.anchor = anchor;
    this.matches = matches;
    this.isScanPending = false;
  }
}
