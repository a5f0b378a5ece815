export const TERMINAL_THEME_ERROR_MESSAGES = {} as const;
