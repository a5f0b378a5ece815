export const SNIPPET_ERROR_MESSAGES = {} as const;
