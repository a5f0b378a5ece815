import type { Snippet } from '../../../src/types/snippet';
import { buildSnippet } from '../../support/batchRuns';
import type { PreviewApp } from './PreviewApp';

export function buildSnippetRecord(overrides: Partial<Snippet>) {
  return { type: 'snippet', value: buildSnippet(overrides) };
}

export function getScriptEditor({ page }: PreviewApp) {
  return page.frameLocator('iframe[title="Script"]').getByRole('textbox');
}

export function tapCheckbox({ page }: PreviewApp, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).tap();
}

/** Checks the snippets in the list, and opens the server picker. */
export async function chooseSnippets(app: PreviewApp, titles: string[]) {
  for (const title of titles) {
    await tapCheckbox(app, `Select ${title}`);
  }
  await app.tapButton(/^Run \d+ snippets?$/);
}

/** Checks servers by name or `#tag`, or all of them, and opens the review. */
export async function chooseServers(app: PreviewApp, names: string[] | 'all') {
  if (names === 'all') {
    await app.tapButton('Select all');
  } else {
    for (const name of names) {
      await tapCheckbox(app, name);
    }
  }
  await app.tapButton(/^Continue with/);
}

export function startBatch(app: PreviewApp) {
  return app.tapButton(/^Run on \d+ servers?$/);
}
