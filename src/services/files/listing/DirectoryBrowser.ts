import { createStore } from 'zustand/vanilla';
import type { SftpClient } from '../../../types/sftp';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { assertNotAborted } from '../concurrency';
import type { SortOrder } from '../fileSettings';
import type { SftpSource } from '../sftpAccess';
import { mergeEntries, sortEntries } from './entryOrder';
import type { FileEntry } from './fileEntry';
import { readDirectory } from './readDirectory';

/** Each update merges and lays out all rows again, so the pause before it grows with their number. */
const UPDATE_DELAY_PER_ENTRY_MS = 0.25;
/** Lets one refresh cover the many uploads that finish within it. */
const REFRESH_DELAY_MS = 300;
/** About 600 KB of traffic. */
const MAX_AUTOMATIC_REFRESH_ENTRY_COUNT = 5000;

export interface Listing {
  /** Null until the home directory is known. */
  path: string | null;
  /** Sorted, and always those of `path`. While `status` is `loading`, more may follow. */
  entries: readonly FileEntry[];
  status: 'idle' | 'loading' | 'loaded' | 'failed';
  error: unknown;
}

/** The listing of one directory at a time. Its methods never reject: a failure is part of the state. */
export class DirectoryBrowser {
  readonly store = createStore<Listing>(() => ({
    path: null,
    entries: [],
    status: 'idle',
    error: null,
  }));

  private runningRead: AbortController | null = null;
  private refreshTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly source: SftpSource,
    private readonly getOrder: () => SortOrder,
  ) {}

  /** Null opens the home directory. */
  openDirectory(path: string | null): Promise<void> {
    this.store.setState({ path, entries: [], status: 'loading', error: null });
    return this.loadListing();
  }

  /** A loaded listing stays on screen until the new one is complete. */
  refreshDirectory(): Promise<void> {
    const { path, status } = this.store.getState();
    return status === 'loaded' ? this.loadListing() : this.openDirectory(path);
  }

  /** For a refresh that the user did not ask for. */
  refreshUnlessLarge(): void {
    const { entries, status } = this.store.getState();
    if (status !== 'loading' && entries.length <= MAX_AUTOMATIC_REFRESH_ENTRY_COUNT) {
      this.refreshDirectory();
    }
  }

  /** Refreshes soon if `path` is shown, without interrupting a read in progress. */
  scheduleRefresh(path: string): void {
    const listing = this.store.getState();
    if (listing.path !== path || listing.status === 'idle') {
      return;
    }
    this.refreshTimer ??= setTimeout(() => {
      this.refreshTimer = undefined;
      if (this.runningRead) {
        this.scheduleRefresh(path);
      } else {
        this.refreshDirectory();
      }
    }, REFRESH_DELAY_MS);
  }

  /** Call after `getOrder` has changed its result. */
  applyOrder(): void {
    this.store.setState(({ entries }) => ({ entries: sortEntries(entries, this.getOrder()) }));
  }

  /** Drops the entries, and keeps the path for the next `refreshDirectory`. */
  closeDirectory(): void {
    clearTimeout(this.refreshTimer);
    this.refreshTimer = undefined;
    this.runningRead?.abort();
    this.store.setState({ entries: [], status: 'idle', error: null });
  }

  private async loadListing(): Promise<void> {
    const read = new AbortController();
    this.runningRead?.abort();
    this.runningRead = read;
    try {
      await this.readEntries(read.signal);
    } catch (error) {
      const keepsListing =
        this.store.getState().status === 'loaded' && hasErrorCode(error, 'connectionLost');
      if (!read.signal.aborted && !keepsListing) {
        this.store.setState({ entries: [], status: 'failed', error });
      }
    } finally {
      if (this.runningRead === read) {
        this.runningRead = null;
      }
    }
  }

  private async readEntries(signal: AbortSignal): Promise<void> {
    const sftp = await this.source.getSftp();
    const path = this.store.getState().path ?? (await sftp.resolvePath('.'));
    assertNotAborted(signal);
    this.store.setState({ path });

    const isRefresh = this.store.getState().status === 'loaded';
    await (isRefresh
      ? this.replaceEntries(sftp, path, signal)
      : this.streamEntries(sftp, path, signal));
  }

  private async replaceEntries(sftp: SftpClient, path: string, signal: AbortSignal): Promise<void> {
    const entries: FileEntry[] = [];
    await readDirectory(sftp, path, signal, newEntries => entries.push(...newEntries));
    assertNotAborted(signal);
    this.store.setState({ entries: sortEntries(entries, this.getOrder()) });
  }

  private async streamEntries(sftp: SftpClient, path: string, signal: AbortSignal): Promise<void> {
    const pendingEntries: FileEntry[] = [];
    let updateTimer: ReturnType<typeof setTimeout> | undefined;
    const publishEntries = (status: Listing['status']): void => {
      updateTimer = undefined;
      if (!signal.aborted) {
        this.store.setState(({ entries }) => ({
          status,
          entries: mergeEntries(entries, pendingEntries.splice(0), this.getOrder()),
        }));
      }
    };

    await readDirectory(sftp, path, signal, newEntries => {
      pendingEntries.push(...newEntries);
      // The pause starts after the last update has rendered, so rendering cannot starve the read.
      const delayMs = this.store.getState().entries.length * UPDATE_DELAY_PER_ENTRY_MS;
      updateTimer ??= setTimeout(() => publishEntries('loading'), delayMs);
    }).finally(() => clearTimeout(updateTimer));
    publishEntries('loaded');
  }
}
