declare const CanvasKitInit: () => Promise<unknown>;

async function loadPreview(): Promise<void> {
  const [canvasKit] = await Promise.all([
    CanvasKitInit(),
    ...Array.from(document.fonts, font => font.load()),
  ]);
  // React Native Skia reads this global when it is first imported.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  const { startPreview }: typeof import('./startPreview') = require('./startPreview');
  await startPreview();
}

void loadPreview();

export {};
