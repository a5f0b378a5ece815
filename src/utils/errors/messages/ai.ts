export const AI_ERROR_MESSAGES = {} as const;
