import { z } from 'zod';
import { AppError } from '../../../utils/errors/AppError';
import type { ErrorCode } from '../../../utils/errors/errorMessages';
import { parseJson } from '../parseJson';

/** Enough for a few sentences. Some servers echo the whole request in their message. */
const MAX_DETAIL_LENGTH = 400;

const ERROR_CODES_BY_STATUS: Record<number, ErrorCode | undefined> = {
  401: 'providerUnauthorized',
  402: 'providerLimitReached',
  404: 'providerNotFound',
  429: 'providerLimitReached',
};

const messageFieldSchema = z.object({ message: z.string() }).transform(body => body.message);
const errorMessageSchema = z.union([
  z.object({ error: z.union([z.string(), messageFieldSchema]) }).transform(body => body.error),
  z.object({ detail: z.string() }).transform(body => body.detail),
  messageFieldSchema,
]);

export function hasErrorField(payload: unknown): boolean {
  return (
    typeof payload === 'object' && payload !== null && 'error' in payload && Boolean(payload.error)
  );
}

function findProviderMessage(body: string): string | undefined {
  const payload = parseJson(body);
  if (payload === undefined) {
    const isHtml = body.trimStart().startsWith('<');
    return isHtml ? undefined : body.trim();
  }
  // Gemini wraps its error in an array.
  return errorMessageSchema.safeParse(Array.isArray(payload) ? payload[0] : payload).data;
}

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

/** Converts an unusable response to an error that carries the provider's message, minus `apiKey`. */
export function createResponseError(status: number, body: string, apiKey: string): AppError {
  if (isSuccessStatus(status) && !hasErrorField(parseJson(body))) {
    return new AppError('providerReplyInvalid', `HTTP ${status} body has an unknown format`);
  }
  const providerMessage = findProviderMessage(body) || `It answered with HTTP status ${status}.`;
  const detail = apiKey ? providerMessage.replaceAll(apiKey, '…') : providerMessage;
  return new AppError(
    ERROR_CODES_BY_STATUS[status] ?? 'providerFailed',
    `provider reported an error with HTTP status ${status}`,
    {
      detail: detail.slice(0, MAX_DETAIL_LENGTH),
    },
  );
}
