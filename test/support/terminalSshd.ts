import { spawnSync } from 'node:child_process';
import { createSshAccount } from './sshAccount';
import { startSshd, type SshdOptions } from './sshd';

/** Starts an sshd with a UTF-8 locale and a private tmux server, which `stop` also ends. */
export async function startTerminalSshd({
  loginShell,
  sessionEnvironment,
  ...options
}: SshdOptions = {}) {
  const account = createSshAccount(loginShell);
  const environment = { LANG: 'C.UTF-8', TMUX_TMPDIR: account.homeDirectory };
  const sshd = await startSshd({
    ...options,
    account,
    sessionEnvironment: { ...environment, ...sessionEnvironment },
  });

  function runTmux(socketName: string, command: string[]) {
    const { stdout } = spawnSync('tmux', ['-L', socketName, ...command], {
      uid: account.uid,
      gid: account.gid,
      cwd: account.homeDirectory,
      env: { PATH: process.env.PATH, ...environment },
      encoding: 'utf8',
    });
    return stdout ?? '';
  }

  return {
    ...sshd,
    listTmuxSessions: () =>
      runTmux('rackside', ['list-sessions', '-F', '#{session_name}']).split('\n').filter(Boolean),
    createTmuxSession: (name: string) =>
      runTmux('rackside', ['new-session', '-d', '-s', name, 'cat']),
    stopTmux: () =>
      ['rackside', 'default'].forEach(socketName => runTmux(socketName, ['kill-server'])),
    stop() {
      this.stopTmux();
      return sshd.stop();
    },
  };
}

export type TerminalSshd = Awaited<ReturnType<typeof startTerminalSshd>>;
