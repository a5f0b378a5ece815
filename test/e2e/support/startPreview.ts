import { spawn } from 'node:child_process';
import path from 'node:path';
import readline from 'node:readline';

/** Playwright's global setup: runs what `npm run dev` runs, on a free port. */
export default async function startPreview() {
  const preview = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/main.ts', '--build-once'],
    {
      cwd: path.join(__dirname, '../../..'),
      env: { ...process.env, PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  process.on('exit', () => preview.kill());
  for await (const line of readline.createInterface(preview.stdout)) {
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (url) {
      process.env.RACKSIDE_PREVIEW_URL = url;
      preview.stdout.resume();
      return () => preview.kill();
    }
  }
  throw new Error('the preview exited before it printed its URL');
}
