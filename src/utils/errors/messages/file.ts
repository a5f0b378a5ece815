export const FILE_ERROR_MESSAGES = {} as const;
