import type { PreviewApp } from './PreviewApp';

const SWIPE_DISTANCE = 160;

export async function swipeServerCard(app: PreviewApp, name: string) {
  const card = app.getServerCard(name);
  await card.scrollIntoViewIfNeeded();
  const center = await app.getCenter(card);
  const start = { ...center, x: center.x + SWIPE_DISTANCE / 4 };
  await app.dragFinger(start, { ...start, x: start.x - SWIPE_DISTANCE });
}

export async function openServerMenu(app: PreviewApp, name: string) {
  const card = app.getServerCard(name);
  await card.scrollIntoViewIfNeeded();
  await app.longPress(await app.getCenter(card));
}

export function searchServers(app: PreviewApp, query: string) {
  return app.page.getByRole('searchbox').fill(query);
}

/** Opens the editor for a new server, and fills its text fields. */
export async function fillNewServer(app: PreviewApp, textsByLabel: Record<string, string>) {
  await app.getButton('Add server').first().tap();
  for (const [label, text] of Object.entries(textsByLabel)) {
    await app.fillField(label, text);
  }
}
