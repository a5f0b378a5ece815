/** Bundles the editor page into one HTML string that the app imports. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const OUTPUT_PATH = path.join(__dirname, '../src/assets/editorPage.generated.ts');
/** The WebKit of the oldest iOS that React Native supports. */
const BROWSER_TARGET = 'safari15';

function bundleFile(entryName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, entryName)],
    target: BROWSER_TARGET,
    loader: { '.ttf': 'dataurl' },
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

function buildPage(): string {
  const script = bundleFile('main.ts');
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    // CodeMirror creates its style sheets at run time.
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${bundleFile('page.css')}</style>
</head>
<body><script>${script}</script></body>
</html>`;
}

fs.writeFileSync(
  OUTPUT_PATH,
  `// Written by \`npm run build:editor\` from editor-webview/.
export const EDITOR_PAGE_HTML: string = ${JSON.stringify(buildPage())};
`,
);
