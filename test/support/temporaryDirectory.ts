import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Under Jest, `os.tmpdir()` is the run's own directory, which is removed when the run ends. */
export function createTemporaryDirectory(): string {
  return fs.mkdtempSync(path.join(os.tmpdir(), 'rackside-'));
}
