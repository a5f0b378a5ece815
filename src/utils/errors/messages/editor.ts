export const EDITOR_ERROR_MESSAGES = {
  notRegularFile: {
    title: 'Not a regular file',
    message: 'This is a pipe, socket, device or folder, so it has no text to open.',
  },
  fileChangedOnServer: {
    title: 'Changed on the server',
    message: 'Nothing was saved. Review the difference, then choose what to keep.',
  },
  serverCopyNotEditable: {
    title: 'Can’t replace the server’s copy',
    message: 'It’s now over 2 MB or no longer UTF-8 text. Your changes are still on this device.',
  },
  saveTooLarge: {
    title: 'Too large to save',
    message: 'The editor saves files of up to 2 MB. Remove some text, or upload the file instead.',
  },
  saveHasInvalidCharacter: {
    title: 'Can’t save this text',
    message: 'It contains a null character or half of an emoji.',
  },
  saveDiskFull: {
    title: 'The server’s disk is full',
    message: 'Free some space, then save again. Your changes are still on this device.',
  },
  saveFailed: { title: 'Couldn’t save', message: 'Your changes are still on this device.' },
  saveNotVerified: {
    title: 'Couldn’t confirm the save',
    message:
      'The file on the server doesn’t match what was sent. Both versions are on this device.',
  },
} as const;
