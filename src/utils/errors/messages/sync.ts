export const SYNC_ERROR_MESSAGES = {} as const;
