import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { HERMES_BINARY_DIRECTORY } from '../support/hermes';
import { buildBundleArguments, PROJECT_DIRECTORY, runReactNativeCli } from '../support/reactNativeCli';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { BUILD_TIMEOUT_MS } from './buildTimeout';

const HERMESC_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMES_BINARY_DIRECTORY,
  'hermesc',
);

const bundlePath = path.join(createTemporaryDirectory(), 'main.jsbundle');
/** Relative to the project directory. */
let modulePaths: string[];

beforeAll(async () => {
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli([
    ...buildBundleArguments('index.js', bundlePath),
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  modulePaths = sources.map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath));
}, BUILD_TIMEOUT_MS);

function findModules(pattern: RegExp) {
  return modulePaths.filter(modulePath => pattern.test(modulePath));
}

test('contains the SSH transport that the integration tests run', () => {
  expect(modulePaths).toContain('src/services/ssh/Ssh2Transport.ts');
  expect(modulePaths).toContain('node_modules/ssh2/lib/client.js');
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
    const bytecodePath = `${bundlePath}.hbc`;

    await promisify(execFile)(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);

    expect(fs.statSync(bytecodePath).size).toBeGreaterThan(0);
  },
  BUILD_TIMEOUT_MS,
);
