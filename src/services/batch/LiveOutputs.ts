import { createStore } from 'zustand/vanilla';
import { OutputBuffer } from '../remote/OutputBuffer';
import { convertToPlainText } from './outputText';

/** About 400 lines. A run of 100 results then holds at most 6.4 MB. */
const MAX_OUTPUT_LENGTH = 32_000;
/** Looks live, and bounds the rendering work however fast a script prints. */
const PUBLISH_INTERVAL_MS = 150;

/** The output of the latest run, by result ID. */
export class LiveOutputs {
  readonly store = createStore<{ outputsById: Record<string, string | undefined> }>(() => ({
    outputsById: {},
  }));
  private readonly buffersById = new Map<string, OutputBuffer>();
  private readonly changedIds = new Set<string>();
  private publishTimer?: ReturnType<typeof setTimeout>;

  appendText(resultId: string, text: string): void {
    const buffer = this.buffersById.get(resultId) ?? new OutputBuffer(MAX_OUTPUT_LENGTH);
    buffer.appendText(text);
    this.buffersById.set(resultId, buffer);
    this.changedIds.add(resultId);
    this.publishTimer ??= setTimeout(() => this.publishChanges(), PUBLISH_INTERVAL_MS);
  }

  /** Publishes and returns the complete output of a result. */
  finishOutput(resultId: string): string {
    this.changedIds.add(resultId);
    this.publishChanges();
    this.buffersById.delete(resultId);
    return this.store.getState().outputsById[resultId] ?? '';
  }

  clearOutputs(): void {
    this.store.setState({ outputsById: {} });
  }

  private publishChanges(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    const outputsById = { ...this.store.getState().outputsById };
    for (const id of this.changedIds) {
      outputsById[id] = convertToPlainText(this.buffersById.get(id)?.getText() ?? '');
    }
    this.changedIds.clear();
    this.store.setState({ outputsById });
  }
}
