export const SYNC_ERROR_MESSAGES = {
  syncAccountChanged: {
    title: 'iCloud account changed',
    message: 'Nothing has been uploaded to the new account.',
  },
  backupInvalid: {
    title: 'Not a Rackside backup',
    message: 'The file is damaged, or is another kind of file. Nothing was changed.',
  },
  backupTooNew: {
    title: 'Update Rackside',
    message: 'This backup was made by a newer version. Nothing was changed.',
  },
  backupPassphraseWrong: {
    title: 'Wrong passphrase',
    message: 'If you’re sure it’s right, the file is damaged. Nothing was changed.',
  },
} as const;
