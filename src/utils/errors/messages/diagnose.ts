export const DIAGNOSE_ERROR_MESSAGES = {
  serviceListUnavailable: {
    title: 'Can’t list services',
    message: 'The server’s service manager didn’t answer.',
  },
} as const;
