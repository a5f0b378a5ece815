import type { Page } from '@playwright/test';
import path from 'node:path';
import { MAX_FONT_SCALE, textVariants } from '../../src/theme/typography';
import type { PreviewApp } from '../e2e/support/PreviewApp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Lets the pressed state end, and Skia and the editor's page repaint. */
const REPAINT_DELAY_MS = 300;

/** Imitates the largest Dynamic Type size, which the browser lacks. Segment labels barely scale. */
function enlargeText(page: Page) {
  const rules = Object.values(textVariants).map(
    ({ fontSize, lineHeight }) => `[style*="font-size: ${fontSize}px"]:not([role="tablist"] *) {
      font-size: ${fontSize * MAX_FONT_SCALE}px !important;
      line-height: ${lineHeight * MAX_FONT_SCALE}px !important;
    }`,
  );
  return page.addStyleTag({ content: rules.join('\n') });
}

/** Writes `screenshots/<size>/<name>-light.png` and `…-dark.png`, and on iPhone `…-large-text.png`. */
export async function captureScreen({ page, sizeName }: PreviewApp, name: string) {
  async function saveVariant(variant: string) {
    await page.waitForTimeout(REPAINT_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, sizeName, `${name}-${variant}.png`),
    });
  }

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveVariant(colorScheme);
  }
  if (sizeName === 'iphone') {
    const styleElement = await enlargeText(page);
    await saveVariant('large-text');
    await styleElement.evaluate(element => element.remove());
  }
}
