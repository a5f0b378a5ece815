import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { HERMES_BINARY_DIRECTORY } from '../support/hermes';
import { PROJECT_DIRECTORY } from '../support/reactNativeCli';
import { buildReleaseBundle, type ReleaseBundle } from '../support/releaseBundle/buildReleaseBundle';
import { CARD_CPU_TEXT, createPlatformWithServers } from '../support/releaseBundle/createPlatformWithServers';
import { launchBundle } from '../support/releaseBundle/launchBundle';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { BUILD_TIMEOUT_MS } from './buildTimeout';

const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMES_BINARY_DIRECTORY,
  'hermesc',
);

/** Code that loads on first use: each entry is the start of a module path. */
const DEFERRED_PATHS = [
  'node_modules/ssh2/',
  'node_modules/tweetnacl/',
  'src/services/ssh/ssh2/',
  'src/services/keys/codec/',
  'node_modules/@xterm/',
  'src/services/terminal/emulator/',
  'src/screens/terminal/',
  'node_modules/colord/',
  'node_modules/fast-plist/',
  'node_modules/@humanwhocodes/momoa/',
  'src/services/terminalThemes/formats/',
  'node_modules/@codemirror/',
  'node_modules/react-native-webview/',
  'node_modules/diff/',
  'src/assets/editorPage.generated.ts',
  'src/screens/editor/',
  'node_modules/highlight.js/',
  'node_modules/markdown-it/',
  'node_modules/react-native-markdown-display/',
  'node_modules/unbash/',
  'src/services/ai/risk/',
  'node_modules/@shopify/react-native-skia/',
];

let bundle: ReleaseBundle;

beforeAll(async () => {
  bundle = await buildReleaseBundle(createTemporaryDirectory());
}, BUILD_TIMEOUT_MS);

function findModules(pattern: RegExp) {
  return bundle.modulePaths.filter(modulePath => pattern.test(modulePath));
}

test('contains the SSH transport that the integration tests run', () => {
  expect(bundle.modulePaths).toContain('src/services/ssh/Ssh2Transport.ts');
  expect(bundle.modulePaths).toContain('node_modules/ssh2/lib/client.js');
});

test('contains no development or test module', () => {
  expect(findModules(/^(dev|test|bench)\/|\.test\.tsx?$/)).toEqual([]);
});

test('contains no package that only the preview needs', () => {
  expect(findModules(/^node_modules\/(react-native-web|react-dom|sql\.js|just-bash)\//)).toEqual([]);
});

test(
  'compiles to Hermes bytecode',
  async () => {
    const { bundlePath } = bundle;
    const bytecodePath = `${bundlePath}.hbc`;

    await promisify(execFile)(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

    expect(fs.statSync(bytecodePath).size).toBeGreaterThan(0);
  },
  BUILD_TIMEOUT_MS,
);

describe('a launch to the server list', () => {
  let evaluatedModulePaths: string[];

  beforeAll(async () => {
    const platform = await createPlatformWithServers(3);
    ({ evaluatedModulePaths } = await launchBundle(bundle, platform, CARD_CPU_TEXT));
  });

  test('evaluates the server card', () => {
    expect(evaluatedModulePaths).toContain('src/screens/servers/list/ServerCard.tsx');
  });

  test.each(DEFERRED_PATHS)('does not evaluate %s', deferredPath => {
    const isDeferred = (modulePath: string) => modulePath.startsWith(deferredPath);

    expect(bundle.modulePaths.some(isDeferred)).toBe(true);
    expect(evaluatedModulePaths.filter(isDeferred)).toEqual([]);
  });
});
