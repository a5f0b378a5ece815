/** Runs the save script directly, so that the fallback to SFTP cannot hide a failure. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { writeFileWithShell } from '../../../src/services/editor/remoteFile/shellFileAccess';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { findProgram } from '../../support/requirements';
import { connectRunner } from '../../support/scriptRunner';
import { createSshAccount } from '../../support/sshAccount';
import { startSshd, type Sshd } from '../../support/sshd';

const OLD_TEXT = 'old é\n'.repeat(10_000);
const ONE_AND_TWO_BYTE_CHARACTERS = String.fromCharCode(
  ...Array.from({ length: 2047 }, (_, index) => index + 1),
);

/** BusyBox also replaces every other program that the script calls. */
function startSshdWithShell(shell: string) {
  const account = createSshAccount();
  const programDirectory = account.createDirectory('bin');
  if (shell === 'busybox') {
    execFileSync(findProgram(shell)!, ['--install', '-s', programDirectory]);
  } else {
    fs.symlinkSync(findProgram(shell)!, `${programDirectory}/sh`);
  }
  return startSshd({ account, sessionEnvironment: { PATH: `${programDirectory}:/usr/bin:/bin` } });
}

for (const shell of ['dash', 'bash', 'zsh', 'busybox']) {
  describeIfAvailable([shell], `the save script with ${shell} as sh`, () => {
    let sshd: Sshd;
    beforeAll(async () => {
      sshd = await startSshdWithShell(shell);
    });
    afterAll(() => sshd.stop());

    async function replaceOldText(newText: string, setupCommand = '') {
      const { runScript } = await connectRunner(sshd);
      await writeFileWithShell(
        (script, options) => runScript(`${setupCommand}\n${script}`, options),
        {
          path: sshd.writeFile('file', OLD_TEXT),
          bytes: Buffer.from(newText),
          expected: {
            size: Buffer.byteLength(OLD_TEXT),
            sha256: createHash('sha256').update(OLD_TEXT).digest('hex'),
          },
          mode: 0o644,
        },
      );
    }

    test.each([
      ['no text', ''],
      ['shorter text', '-n %s \\c.\n\n'],
      ['longer text with every control character', ONE_AND_TWO_BYTE_CHARACTERS.repeat(50)],
    ])('writes %s exactly', async (_name, text) => {
      await replaceOldText(text);

      expect(sshd.readFile('file')).toBe(text);
    });

    test('restores the old text when overwriting fails midway', async () => {
      const save = replaceOldText(OLD_TEXT.toUpperCase(), "trap '' XFSZ; ulimit -f 16");

      await expect(save).rejects.toMatchObject({ code: 'saveFailed' });
      expect(sshd.readFile('file')).toBe(OLD_TEXT);
    });
  });
}
