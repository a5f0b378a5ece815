export const KEY_ERROR_MESSAGES = {} as const;
