export const METRIC_ERROR_MESSAGES = {} as const;
