import fs from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../support/reactNativeCli';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(PROJECT_DIRECTORY, ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return fs.readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns the sorted paths, relative to `directory`, of the files below it that end in `suffix`. */
export function listProjectFiles(directory: string, suffix = ''): string[] {
  return fs
    .readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(suffix) && fs.statSync(resolveProjectPath(directory, name)).isFile())
    .sort();
}
