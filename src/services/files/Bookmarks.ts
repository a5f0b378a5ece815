import { z } from 'zod';
import type { WebCrypto } from '../../types/crypto';
import type { RecordCollection } from '../storage/RecordCollection';

export const bookmarkSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  path: z.string().startsWith('/'),
});
type Bookmark = z.infer<typeof bookmarkSchema>;

/** Bookmarked directories. Two devices can each add the same path, so a path may have several records. */
export class Bookmarks {
  constructor(
    readonly collection: RecordCollection<Bookmark>,
    private readonly crypto: Pick<WebCrypto, 'randomUUID'>,
  ) {}

  listPaths(serverId: string): string[] {
    return [...new Set(this.listBookmarks(serverId).map(bookmark => bookmark.path))].sort();
  }

  addBookmark(serverId: string, path: string): Promise<void> {
    return this.collection.saveRecord({ id: this.crypto.randomUUID(), serverId, path });
  }

  removeBookmark(serverId: string, path: string): Promise<void> {
    return this.deleteRecords(
      this.listBookmarks(serverId).filter(bookmark => bookmark.path === path),
    );
  }

  removeServerBookmarks(serverId: string): Promise<void> {
    return this.deleteRecords(this.listBookmarks(serverId));
  }

  private listBookmarks(serverId: string): Bookmark[] {
    return this.collection.listRecords().filter(bookmark => bookmark.serverId === serverId);
  }

  private async deleteRecords(bookmarks: Bookmark[]): Promise<void> {
    await Promise.all(bookmarks.map(bookmark => this.collection.deleteRecord(bookmark.id)));
  }
}
