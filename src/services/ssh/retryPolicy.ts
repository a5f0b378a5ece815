import type { Server } from '../../types/server';
import { hasErrorCode } from '../../utils/errors/AppError';
import { JumpHostError } from './JumpHostError';

export const RETRY_DELAYS_MS = [1000, 2000, 4000];

/** Returns whether an attempt can succeed later without the user, and at no risk of a lockout. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'connectionFailed',
    'connectionLost',
    'connectionRefused',
    'connectionTimedOut',
    'handshakeFailed',
    'hostNotFound',
    'hostUnreachable',
    'localNetworkDenied',
    'noNetwork',
  );
}

/** Returns whether `server` itself may have rejected its saved password or key. */
export function isSavedCredentialRejected(error: unknown, server: Server): boolean {
  if (error instanceof JumpHostError) {
    return false;
  }
  const isPasswordRejected = hasErrorCode(error, 'loginPasswordRejected', 'loginAnswerRejected');
  return isPasswordRejected ? server.secretEnc !== null : hasErrorCode(error, 'loginKeyRejected');
}

export function hasSameLogin(first: Server, second: Server): boolean {
  const fieldNames = [
    'hostname',
    'port',
    'jumpServerId',
    'username',
    'authType',
    'secretEnc',
    'keyId',
  ] as const;
  return fieldNames.every(name => first[name] === second[name]);
}
