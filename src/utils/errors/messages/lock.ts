export const LOCK_ERROR_MESSAGES = {
  deviceOwnerRejected: { title: 'Couldn’t confirm it’s you', message: 'Nothing was changed.' },
  deviceOwnerUnavailable: {
    title: 'Set a device passcode first',
    message: 'This needs Face ID, Touch ID or the passcode of this device.',
  },
} as const;
