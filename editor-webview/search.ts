/** Runs the searches of the app's find bar. */
import {
  closeSearchPanel,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import type { ViewUpdate } from '@codemirror/view';
import type { SearchOptions, SearchResult } from '../src/types/editorProtocol';
import { postToApp } from './bridge';

/** Counting stops here, so that a one-letter query in a large file stays fast. */
const MAX_COUNTED_MATCHES = 9999;
/** Counting reads the whole document, so it waits for a pause in typing. */
const COUNT_DELAY_MS = 120;

function countMatches(state: EditorState): SearchResult {
  const query = getSearchQuery(state);
  const result = { matchNumber: 0, matchCount: 0, hasMoreMatches: false, isPatternInvalid: false };
  if (!query.valid) {
    return { ...result, isPatternInvalid: query.search !== '' };
  }
  const selection = state.selection.main;
  const cursor = query.getCursor(state);
  for (let match = cursor.next(); !match.done; match = cursor.next()) {
    if (result.matchCount === MAX_COUNTED_MATCHES) {
      return { ...result, hasMoreMatches: true };
    }
    result.matchCount += 1;
    if (match.value.from === selection.from && match.value.to === selection.to) {
      result.matchNumber = result.matchCount;
    }
  }
  return result;
}

class MatchReporter {
  private timer: number | undefined;

  update({ view, state, transactions }: ViewUpdate): void {
    if (transactions.length > 0 && searchPanelOpen(state)) {
      window.clearTimeout(this.timer);
      this.timer = window.setTimeout(
        () => postToApp({ type: 'searchResult', result: countMatches(view.state) }),
        COUNT_DELAY_MS,
      );
    }
  }

  destroy(): void {
    window.clearTimeout(this.timer);
  }
}

/** Starts at the selection's start, so that a match stays selected while its query grows. */
function selectNearestMatch(view: EditorView, query: SearchQuery): void {
  const followingMatch = query.getCursor(view.state, view.state.selection.main.from).next();
  const match = followingMatch.done ? query.getCursor(view.state).next() : followingMatch;
  if (!match.done) {
    view.dispatch({
      selection: { anchor: match.value.from, head: match.value.to },
      scrollIntoView: true,
    });
  }
}

export function applySearch(view: EditorView, options: SearchOptions | null): void {
  if (!options) {
    closeSearchPanel(view);
    return;
  }
  const query = new SearchQuery({
    search: options.query,
    replace: options.replacement,
    caseSensitive: options.matchesCase,
    regexp: options.isRegExp,
    literal: !options.isRegExp,
  });
  const isNewQuery = !searchPanelOpen(view.state) || !query.eq(getSearchQuery(view.state));
  openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(query) });
  if (isNewQuery && query.valid) {
    selectNearestMatch(view, query);
  }
}

export const SEARCH_EXTENSIONS: Extension = [
  // CodeMirror highlights matches only while its panel is open, so it gets an empty one.
  search({ createPanel: () => ({ dom: document.createElement('div') }) }),
  ViewPlugin.fromClass(MatchReporter),
];
