export const METRIC_ERROR_MESSAGES = {
  processListUnavailable: {
    title: 'No processes to show',
    message: 'This server doesn’t let your account list its processes.',
  },
} as const;
