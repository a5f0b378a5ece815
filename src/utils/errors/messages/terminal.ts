export const TERMINAL_ERROR_MESSAGES = {} as const;
