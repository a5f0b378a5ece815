export const REMOTE_ERROR_MESSAGES = {
  commandTimedOut: { title: 'Timed out', message: 'The command took too long and was stopped.' },
  commandInterrupted: {
    title: 'Interrupted',
    message: 'The server ended the session before the command finished.',
  },
  commandHasNullCharacter: {
    title: 'Can’t send this text',
    message: 'It contains an invisible null character. Remove it, then try again.',
  },
  shellUnavailable: {
    title: 'Can’t run commands',
    message: 'This account has no usable shell on the server. It may be limited to file transfer.',
  },
  sudoRejected: {
    title: 'Password not accepted',
    message: 'sudo didn’t accept the password. Check it, then try again.',
  },
  sudoUnavailable: {
    title: 'Can’t use sudo',
    message: 'sudo isn’t installed on this server, or your account isn’t allowed to use it here.',
  },
} as const;
