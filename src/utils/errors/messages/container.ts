export const CONTAINER_ERROR_MESSAGES = {} as const;
