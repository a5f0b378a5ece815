import fs from 'node:fs';
import path from 'node:path';

export function readContainerFixture(fileName: string) {
  return fs.readFileSync(path.join(__dirname, '../fixtures/containers', fileName), 'utf8');
}
