export const EDITOR_ERROR_MESSAGES = {} as const;
