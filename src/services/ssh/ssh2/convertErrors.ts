import { AppError } from '../../../utils/errors/AppError';
import type { ErrorCode } from '../../../utils/errors/errorMessages';

/** An error from ssh2 or from a socket. `reason` is set if the server refused to open a channel. */
export type Ssh2Error = Error & { code?: string | number; reason?: number };

const OPEN_ADMINISTRATIVELY_PROHIBITED = 1;

const CODES_BY_SOCKET_CODE: Record<string, ErrorCode> = {
  ENOTFOUND: 'hostNotFound',
  EAI_AGAIN: 'hostNotFound',
  ECONNREFUSED: 'connectionRefused',
  ETIMEDOUT: 'connectionTimedOut',
  EHOSTDOWN: 'hostUnreachable',
  EHOSTUNREACH: 'hostUnreachable',
  ENETUNREACH: 'hostUnreachable',
};

/** A jump host reports its own socket errors only as `strerror` text. */
const CODES_BY_TUNNEL_MESSAGE: [RegExp, ErrorCode][] = [
  [/refused/i, 'connectionRefused'],
  [/timed out/i, 'connectionTimedOut'],
  [/not known|resol|no address/i, 'hostNotFound'],
  [/no route|unreachable/i, 'hostUnreachable'],
];

const CODES_BY_SFTP_STATUS: Record<number, ErrorCode> = {
  2: 'fileNotFound',
  3: 'permissionDenied',
  8: 'sftpUnsupported',
};

function wrapError(code: ErrorCode, error: Error, detail?: string): AppError {
  return new AppError(code, error.message, { cause: error, detail });
}

function isDisconnection(error: Error): boolean {
  return error.message === 'Not connected' || error.message === 'No response from server';
}

export function convertSocketError(error: Ssh2Error): AppError {
  return wrapError(CODES_BY_SOCKET_CODE[error.code ?? ''] ?? 'connectionFailed', error);
}

export function convertTunnelError(error: Ssh2Error): AppError {
  if (error.reason === OPEN_ADMINISTRATIVELY_PROHIBITED) {
    return wrapError('jumpForwardingDenied', error);
  }
  const match = CODES_BY_TUNNEL_MESSAGE.find(([pattern]) => pattern.test(error.message));
  return wrapError(match?.[1] ?? 'connectionFailed', error);
}

export function convertHandshakeError(error: Error): AppError {
  const algorithmKind = /no matching (?:[CS]->[CS] )?(.+)/.exec(error.message)?.[1];
  return algorithmKind
    ? wrapError('noCommonAlgorithm', error, `No ${algorithmKind} matches.`)
    : wrapError('handshakeFailed', error);
}

export function convertSessionError(error: Ssh2Error): AppError {
  if (isDisconnection(error)) {
    return wrapError('connectionLost', error);
  }
  return wrapError(error.reason === undefined ? 'sessionRefused' : 'sessionLimitReached', error);
}

export function convertSftpStartError(error: Ssh2Error): AppError {
  const sessionError = convertSessionError(error);
  return sessionError.code === 'sessionRefused'
    ? wrapError('sftpUnavailable', error)
    : sessionError;
}

export function convertSftpError(error: Ssh2Error): AppError {
  if (typeof error.code === 'number') {
    return wrapError(CODES_BY_SFTP_STATUS[error.code] ?? 'sftpFailure', error);
  }
  if (isDisconnection(error)) {
    return wrapError('connectionLost', error);
  }
  const isMissingExtension = error.message.includes('does not support');
  return wrapError(isMissingExtension ? 'sftpUnsupported' : 'sftpFailure', error);
}
