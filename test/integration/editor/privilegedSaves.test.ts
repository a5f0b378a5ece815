import fs from 'node:fs';
import { describeIfAvailable } from '../../support/describeIfAvailable';
import { saveEdits, saveFileText } from '../../support/editorFiles';
import type { Sshd } from '../../support/sshd';
import { startSudoSshd, SUDO_REQUIREMENTS, type SudoSshdOptions } from '../../support/sudoSshd';
import { connectEditor, SFTP_ONLY_CONFIG } from './connectEditor';

const SETUP_SCRIPT = `
printf old > root-readable; chmod 644 root-readable
printf 'secret é\\n' > root-only; chmod 600 root-only
mkdir -m 700 private; mkfifo private/fifo
printf old > mount-source; chmod 666 mount-source; : > mount-target; mount --bind mount-source mount-target
mkdir disk; mount -t tmpfs -o size=64k tmpfs disk
printf 'old text' > disk/file; chmod 666 disk/file; head -c 53248 /dev/zero > disk/filler`;

describeIfAvailable(SUDO_REQUIREMENTS, 'saves that need root to set up', () => {
  let sshd: Sshd;
  afterEach(() => sshd.stop());

  /** Starts the server, and answers each sudo prompt with `password` or the right one. */
  async function startEditor(options: SudoSshdOptions, password?: string) {
    sshd = await startSudoSshd({ ...options, setupScript: SETUP_SCRIPT });
    const { services, openFile } = await connectEditor(sshd);
    const requestPassword = jest.spyOn(services.prompts, 'requestSudoPassword');
    requestPassword.mockResolvedValue(password ?? sshd.password);
    return {
      requestPassword,
      openFile: (name: string) => openFile(`${sshd.homeDirectory}/${name}`),
    };
  }

  describe.each([
    ['password', 1],
    ['noPassword', 0],
  ] as const)('sudo policy %s', (sudoPolicy, promptCount) => {
    test('saves a file of root after permission is denied, and keeps its owner and mode', async () => {
      const { openFile, requestPassword } = await startEditor({ sudoPolicy });
      const file = await openFile('root-readable');
      await expect(saveFileText(file, 'new text')).rejects.toMatchObject({
        code: 'permissionDenied',
      });

      await saveEdits(file, { usesSudo: true });

      expect(sshd.readFile('root-readable')).toBe('new text');
      expect(fs.statSync(file.path)).toMatchObject({ uid: 0, gid: 0, mode: 0o100644 });
      expect(requestPassword).toHaveBeenCalledTimes(promptCount);
    });

    test('opens and saves a file that only root can read', async () => {
      const { openFile, requestPassword } = await startEditor({ sudoPolicy });
      const file = await openFile('root-only');
      expect(file.store.getState().loadError).toMatchObject({ code: 'permissionDenied' });

      await file.loadContent({ usesSudo: true });
      await saveFileText(file, `${file.getFileText()}more\n`);

      expect(sshd.readFile('root-only')).toBe('secret é\nmore\n');
      expect(requestPassword).toHaveBeenCalledTimes(promptCount);
    });
  });

  test.each([
    ['password', 'sudoRejected'],
    ['denied', 'sudoUnavailable'],
  ] as const)(
    'keeps the file and the edits when sudo policy %s ends in %s',
    async (sudoPolicy, code) => {
      const { openFile } = await startEditor(
        { sudoPolicy },
        sudoPolicy === 'password' ? 'wrong' : undefined,
      );
      const file = await openFile('root-readable');

      await expect(saveFileText(file, 'new', { usesSudo: true })).rejects.toMatchObject({ code });

      expect(sshd.readFile('root-readable')).toBe('old');
      expect(file.store.getState()).toMatchObject({
        isModified: true,
        usesSudo: false,
        unverifiedSave: null,
      });
    },
  );

  test('refuses a FIFO that only root can reach', async () => {
    const file = await (await startEditor({ sudoPolicy: 'noPassword' })).openFile('private/fifo');

    await file.loadContent({ usesSudo: true });

    expect(file.store.getState().loadError).toMatchObject({ code: 'notRegularFile' });
  });

  describe.each([
    ['with a shell', [], 'saveDiskFull'],
    ['over SFTP alone', SFTP_ONLY_CONFIG, 'sftpFailure'],
  ])('%s', (_account, extraConfig, diskFullCode) => {
    test('a disk that fills up during the save keeps the old text', async () => {
      const file = await (
        await startEditor({ sudoPolicy: 'denied', extraConfig })
      ).openFile('disk/file');

      await expect(saveFileText(file, 'new text\n'.repeat(20_000))).rejects.toMatchObject({
        code: diskFullCode,
      });

      expect((await file.saver.readServerCopy())?.text).toBe('old text');
      expect(file.store.getState()).toMatchObject({ isModified: true, unverifiedSave: null });
    });

    test('a bind mount of the file sees the change', async () => {
      const { openFile } = await startEditor({ sudoPolicy: 'denied', extraConfig });

      await saveFileText(await openFile('mount-source'), 'new text');

      expect((await openFile('mount-target')).getFileText()).toBe('new text');
    });
  });
});
