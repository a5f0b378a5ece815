import { expect } from '@playwright/test';
import { buildServer } from '../../support/buildServer';
import type { PreviewApp } from './PreviewApp';

const SWIPE_DISTANCE = 150;
const SWIPE_STEP_COUNT = 10;

/**
 * Uses the mouse, because react-native-web reports a press only for a `click`. Chromium sends none
 * for a tap that stops a fling.
 * React Native on iOS reads the touches themselves. Resolves the pressed point.
 */
async function pressServerCard(app: PreviewApp, name: string) {
  const card = app.getServerCard(name);
  await card.hover();
  const center = await app.getCenter(card);
  await app.page.mouse.down();
  return center;
}

export async function swipeServerCard(app: PreviewApp, name: string) {
  const { x, y } = await pressServerCard(app, name);
  await app.page.mouse.move(x - SWIPE_DISTANCE, y, { steps: SWIPE_STEP_COUNT });
  await app.page.mouse.up();
}

export async function openServerMenu(app: PreviewApp, name: string) {
  await pressServerCard(app, name);
  await expect(app.page.getByRole('menu')).toBeVisible();
  await app.page.mouse.up();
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

/** Seed records for demo servers named node-1, node-2 and so on. */
export function buildFleetRecords(serverCount: number) {
  return Array.from({ length: serverCount }, (_, index) => {
    const name = `node-${index + 1}`;
    return {
      type: 'server',
      value: buildServer({ name, hostname: `${name}.example.com`, createdAt: index }),
    };
  });
}
