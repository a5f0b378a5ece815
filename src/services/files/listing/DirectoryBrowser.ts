import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { assertNotAborted } from '../concurrency';
import type { SortOrder } from '../fileSettings';
import type { SftpSource } from '../sftpAccess';
import { mergeEntries, sortEntries } from './entryOrder';
import type { FileEntry } from './fileEntry';
import { readDirectory } from './readDirectory';

/** Each update of a long listing merges and lays out all of its rows again. */
const UPDATE_INTERVAL_MS = 300;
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

    const pendingEntries: FileEntry[] = [];
    let entries: FileEntry[] = [];
    let updatedAt = 0;
    let order = this.getOrder();
    const mergePendingEntries = (): void => {
      if (order !== this.getOrder()) {
        order = this.getOrder();
        entries = sortEntries(entries, order);
      }
      entries = mergeEntries(entries, pendingEntries.splice(0), order);
      updatedAt = Date.now();
    };

    await readDirectory(sftp, path, signal, newEntries => {
      pendingEntries.push(...newEntries);
      if (Date.now() - updatedAt >= UPDATE_INTERVAL_MS) {
        mergePendingEntries();
        if (this.store.getState().status === 'loading') {
          this.store.setState({ entries });
        }
      }
    });
    assertNotAborted(signal);
    mergePendingEntries();
    this.store.setState({ entries, status: 'loaded' });
  }
}
