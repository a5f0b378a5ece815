export const REMOTE_ERROR_MESSAGES = {} as const;
