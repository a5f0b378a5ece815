import fs from 'node:fs';
import path from 'node:path';
import { buildBundleArguments, PROJECT_DIRECTORY, runReactNativeCli } from '../reactNativeCli';

export interface ReleaseBundle {
  bundlePath: string;
  /** Relative to the project directory, in bundle order. */
  modulePaths: string[];
}

/** Bundles index.js as Xcode's Release build does. */
export async function buildReleaseBundle(outputDirectory: string): Promise<ReleaseBundle> {
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  await runReactNativeCli([
    ...buildBundleArguments('index.js', bundlePath),
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath));
  return { bundlePath, modulePaths };
}
