import type { PlatformServices } from '../../types/platformServices';
import type { Snippet, SnippetContent } from '../../types/snippet';
import type { RecordCollection } from '../storage/RecordCollection';
import { MAX_TITLE_LENGTH } from './snippetForm';
import { STARTER_SNIPPETS } from './starterSnippets';

const COPY_SUFFIX = ' copy';

export class SnippetLibrary {
  constructor(
    private readonly snippets: RecordCollection<Snippet>,
    private readonly platform: Pick<PlatformServices, 'clock' | 'crypto'>,
  ) {}

  /** Updates the snippet with `id`, or creates one. */
  async saveSnippet(
    { title, body, language, tags }: SnippetContent,
    id: string = this.platform.crypto.randomUUID(),
  ): Promise<Snippet> {
    const updatedAt = this.platform.clock.getTime();
    const createdAt = this.snippets.findRecord(id)?.createdAt ?? updatedAt;
    const snippet = { id, title, body, language, tags, createdAt, updatedAt };
    await this.snippets.saveRecord(snippet);
    return snippet;
  }

  async addStarterSnippets(): Promise<void> {
    await Promise.all(STARTER_SNIPPETS.map(content => this.saveSnippet(content)));
  }

  duplicateSnippet(snippet: Snippet): Promise<Snippet> {
    const baseTitle = snippet.title
      .slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length)
      .replace(/[\s\ud800-\udbff]+$/, '');
    return this.saveSnippet({ ...snippet, title: baseTitle + COPY_SUFFIX });
  }
}
