export const SERVER_ERROR_MESSAGES = {} as const;
