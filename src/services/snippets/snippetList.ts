import type { Snippet } from '../../types/snippet';
import { sortByText } from '../servers/serverList';

/** More than one row of a list can show. */
const MAX_PREVIEW_LENGTH = 120;
/** The first line that is not blank, a comment or `set -e`. */
const FIRST_CODE_LINE = /^[ \t]*(?!#|\/\/|set -)(\S.*)/m;

export function sortSnippets(snippets: Snippet[]): Snippet[] {
  return sortByText(snippets, snippet => snippet.title);
}

/** Returns the snippets that have all of `tags` and each word of `query` in their title, body or tags. */
export function searchSnippets(snippets: Snippet[], query: string, tags: string[] = []): Snippet[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  const matchesQuery = (snippet: Snippet): boolean => {
    const text = `${snippet.title} #${snippet.tags.join(' #')} ${snippet.body}`.toLowerCase();
    return words.every(word => text.includes(word));
  };
  return snippets.filter(
    snippet =>
      tags.every(tag => snippet.tags.includes(tag)) &&
      (words.length === 0 || matchesQuery(snippet)),
  );
}

export function getPreviewLine(body: string): string {
  return (FIRST_CODE_LINE.exec(body)?.[1] ?? body.trim().split('\n')[0]).slice(
    0,
    MAX_PREVIEW_LENGTH,
  );
}
