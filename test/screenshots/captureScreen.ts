import path from 'node:path';
import type { PreviewApp } from '../e2e/support/PreviewApp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Lets the pressed state end, and Skia and the editor's page repaint. */
const REPAINT_DELAY_MS = 300;

/** Writes `screenshots/<size>/<name>-light.png` and `…-dark.png`. */
export async function captureScreen({ page, sizeName }: PreviewApp, name: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(REPAINT_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, sizeName, `${name}-${colorScheme}.png`),
    });
  }
}
