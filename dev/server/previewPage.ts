import fs from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const FONT_DIRECTORY = 'src/assets/fonts';

export const BUNDLE_PATH = '/dev/preview/main.bundle?platform=web&dev=true';

const fontFileNames = fs
  .readdirSync(path.join(PROJECT_DIRECTORY, FONT_DIRECTORY))
  .filter(fileName => fileName.endsWith('.ttf'));

const STATIC_FILES: Record<string, string> = {
  '/icon.svg': 'src/assets/icon.svg',
  '/canvaskit.js': 'node_modules/canvaskit-wasm/bin/full/canvaskit.js',
  '/canvaskit.wasm': 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
  '/sql-wasm.js': 'node_modules/sql.js/dist/sql-wasm.js',
  '/sql-wasm.wasm': 'node_modules/sql.js/dist/sql-wasm.wasm',
  '/fonts/emoji.ttf':
    'node_modules/@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  '/fonts/symbols.ttf':
    'node_modules/@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf',
  '/fonts/cjk.woff2':
    'node_modules/@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2',
  ...Object.fromEntries(
    fontFileNames.map(fileName => [`/fonts/${fileName}`, `${FONT_DIRECTORY}/${fileName}`]),
  ),
};

const CONTENT_TYPES: Record<string, string> = {
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
  '.woff2': 'font/woff2',
};

export function findStaticFile(urlPath: string): { filePath: string; contentType: string } | null {
  if (!Object.hasOwn(STATIC_FILES, urlPath)) {
    return null;
  }
  return {
    filePath: path.join(PROJECT_DIRECTORY, STATIC_FILES[urlPath]),
    contentType: CONTENT_TYPES[path.extname(urlPath)],
  };
}

export function renderPreviewPage(bridgeToken: string): string {
  const fontFaces = fontFileNames.map(
    fileName =>
      `@font-face { font-family: '${path.parse(fileName).name}'; src: url(/fonts/${fileName}); }`,
  );
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Rackside</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      ${fontFaces.join('\n')}
      html, body, #root { height: 100%; margin: 0; overflow: hidden; color-scheme: light dark; }
      #root { display: flex; -webkit-font-smoothing: antialiased; }
      * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
      input, textarea { outline: none; }
      textarea { field-sizing: content; }
    </style>
  </head>
  <body data-bridge-token="${bridgeToken}">
    <div id="root"></div>
    <script src="/canvaskit.js"></script>
    <script src="/sql-wasm.js"></script>
    <script src="${BUNDLE_PATH}"></script>
  </body>
</html>`;
}
