export const TERMINAL_THEME_ERROR_MESSAGES = {
  themeUnreadable: { title: 'Couldn’t import that theme', message: '' },
} as const;
