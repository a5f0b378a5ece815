import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildBundleArguments, PROJECT_DIRECTORY, runReactNativeCli } from './reactNativeCli';
import { createTemporaryDirectory } from './temporaryDirectory';

/** The directory in which the Hermes packages keep this operating system's executables. */
export const HERMES_BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

const HERMES_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-engine-cli',
  HERMES_BINARY_DIRECTORY,
  'hermes',
);

/** Ends a run whose entry never clears an interval. */
const RUN_TIMEOUT_MS = 300_000;

/**
 * Bundles `entryPath`, a file in the project, with Metro, runs it on the Hermes CLI with the
 * device's globals, and resolves what it printed with `console.log`. The entry reads `input` as
 * `globalThis.hermesInput`. The run ends when no timer is left, and rejects on an uncaught error.
 *
 * The CLI has no `Intl`, and its `performance.now()` counts whole milliseconds.
 */
export async function runOnHermes(entryPath: string, input: unknown = null): Promise<string> {
  const outputDirectory = createTemporaryDirectory();
  const bundlePath = path.join(outputDirectory, 'bundle.js');
  try {
    await runReactNativeCli(
      [
        ...buildBundleArguments(path.join(__dirname, 'hermes/main.js'), bundlePath),
        `--config=${path.join(__dirname, 'hermes/metro.config.js')}`,
      ],
      { HERMES_ENTRY_PATH: path.resolve(entryPath) },
    );
    const inputLiteral = JSON.stringify(JSON.stringify(input));
    const bundle = await fs.readFile(bundlePath, 'utf8');
    await fs.writeFile(bundlePath, `var hermesInput = JSON.parse(${inputLiteral});\n${bundle}`);
    const { stdout } = await promisify(execFile)(
      HERMES_PATH,
      ['-O', '-w', '-Xmicrotask-queue', bundlePath],
      { maxBuffer: Infinity, timeout: RUN_TIMEOUT_MS },
    );
    return stdout;
  } finally {
    await fs.rm(outputDirectory, { recursive: true });
  }
}
