export const CONNECTION_ERROR_MESSAGES = {} as const;
