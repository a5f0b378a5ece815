export const FILE_ERROR_MESSAGES = {
  fileNameTaken: { title: 'That name is taken', message: 'Nothing was changed.' },
  fileNameInvalid: { title: 'That name can’t be used', message: 'Choose another name.' },
  linkTargetMissing: {
    title: 'Broken link',
    message: 'It points to something that doesn’t exist:',
  },
  moveIntoItself: { title: 'A folder can’t go inside itself', message: 'Choose another folder.' },
  moveRefused: {
    title: 'The server refused the move',
    message: 'Moving to another disk or mount works only in the terminal.',
  },
  entryChanged: {
    title: 'Changed on the server',
    message:
      'An item is no longer what the list showed, so Rackside stopped. Check it and try again.',
  },
  treeTooLarge: {
    title: 'Too many items',
    message: 'Rackside handles up to 200,000 items at once. Use the terminal for this one.',
  },
  deletionIncomplete: {
    title: 'Some items weren’t deleted',
    message: 'Everything else is gone, but',
  },
  notDownloadable: {
    title: 'Can’t be downloaded',
    message: 'Devices, pipes, sockets, /proc and /sys have no fixed content.',
  },
  transferSourceChanged: {
    title: 'Changed while downloading',
    message: 'Try again when nothing is writing to the file.',
  },
  uploadSourceMissing: {
    title: 'Choose the file again',
    message: 'This device removed its temporary copy before the upload finished.',
  },
  imageUnreadable: {
    title: 'Can’t show this image',
    message: 'It’s damaged, or in a format that this device can’t read.',
  },
  imageTooLarge: {
    title: 'Too large to preview',
    message: 'Images over 25 MB can be downloaded instead.',
  },
} as const;
