export const GENERAL_ERROR_MESSAGES = {
  unexpected: { title: 'Something went wrong', message: 'Try again in a moment.' },
  cancelled: { title: 'Cancelled', message: 'You stopped this before it finished.' },
  noNetwork: { title: 'No network', message: 'Connect to Wi-Fi or mobile data, then try again.' },
  connectionLost: { title: 'Disconnected', message: 'The connection to the server was lost.' },
  httpRequestFailed: {
    title: 'No network',
    message: 'The provider couldn’t be reached. Check your connection and its address.',
  },
  fileNotFound: { title: 'Not found', message: 'That file or folder isn’t on the server.' },
  permissionDenied: {
    title: 'Permission denied',
    message: 'Your account on the server isn’t allowed to do this.',
  },
  sftpUnsupported: { title: 'Not supported', message: 'This server’s SFTP service can’t do that.' },
  sftpFailure: {
    title: 'The server refused',
    message: 'The disk may be full or read-only, or the name may be taken.',
  },
  pickedFileTooLarge: { title: 'That file is too large', message: 'Choose another file.' },
  deviceFileFailed: {
    title: 'Couldn’t use the file on this device',
    message: 'Check that the device has free storage, then try again.',
  },
  keychainUnavailable: {
    title: 'Can’t open the keychain',
    message: 'Your data is untouched. Unlock the device, then try again.',
  },
  masterKeyMissing: {
    title: 'Waiting for your encryption key',
    message: 'Turn on iCloud Keychain on this device, or import a backup.',
  },
  decryptionFailed: { title: 'Can’t read saved data', message: 'It’s damaged or was altered.' },
  databaseTooNew: {
    title: 'Update Rackside',
    message: 'Your data was saved by a newer version. It’s untouched.',
  },
} as const;
