import { spawnSync } from 'node:child_process';

/** Returns the absolute path of `program`, or null. Searches the sbin directories too. */
export function findProgram(program: string): string | null {
  const { stdout } = spawnSync('sh', ['-c', 'command -v "$1"', 'sh', program], {
    encoding: 'utf8',
    env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin:/sbin` },
  });
  return stdout.trim() || null;
}

/** Returns the entries of `requirements` that this machine lacks: `root`, or a program's name. */
export function listMissingRequirements(requirements: string[]): string[] {
  return requirements.filter(name =>
    name === 'root' ? process.getuid?.() !== 0 : !findProgram(name),
  );
}
