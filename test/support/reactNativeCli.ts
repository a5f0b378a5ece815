import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs `react-native` with `cliArguments` in the project directory, and resolves its stdout. */
export async function runReactNativeCli(
  cliArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  // Metro caches in the temporary directory, and the TMPDIR of a Jest run starts empty each time.
  const env = { ...process.env, TMPDIR: undefined, ...environment };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    { cwd: PROJECT_DIRECTORY, env, maxBuffer: Infinity },
  );
  return stdout;
}

/** The arguments of the `bundle` command in Xcode's Release build, where Hermes does the minifying. */
export function buildBundleArguments(entryPath: string, bundlePath: string): string[] {
  return [
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    `--entry-file=${entryPath}`,
    `--bundle-output=${bundlePath}`,
  ];
}
