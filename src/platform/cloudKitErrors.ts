import type { CloudKitFailure } from 'rackside-native';
import { AppError } from '../utils/errors/AppError';
import type { ErrorCode } from '../utils/errors/errorMessages';

/** The keys are raw values of `CKError.Code`, whose names follow each entry. */
const ERROR_CODES_BY_CLOUDKIT_CODE = new Map<number | undefined, ErrorCode>([
  [3, 'syncTemporaryFailure'], // networkUnavailable
  [4, 'syncTemporaryFailure'], // networkFailure
  [6, 'syncTemporaryFailure'], // serviceUnavailable
  [7, 'syncTemporaryFailure'], // requestRateLimited
  [23, 'syncTemporaryFailure'], // zoneBusy
  [34, 'syncTemporaryFailure'], // serverResponseLost
  [9, 'syncUnavailable'], // notAuthenticated
  [32, 'syncUnavailable'], // managedAccountRestricted
  [36, 'syncUnavailable'], // accountTemporarilyUnavailable
  [21, 'syncTokenExpired'], // changeTokenExpired
  [25, 'syncQuotaExceeded'], // quotaExceeded
  [27, 'syncBatchTooLarge'], // limitExceeded
  [26, 'syncZoneDeleted'], // zoneNotFound
  [28, 'syncZoneDeleted'], // userDeletedZone
  // The app deletes no record, so a missing one means that its zone was deleted and created again.
  [11, 'syncZoneDeleted'], // unknownItem
]);

export function convertCloudKitFailure(failure: CloudKitFailure): AppError {
  const { code, message, retryAfterSeconds } = failure;
  const errorCode = ERROR_CODES_BY_CLOUDKIT_CODE.get(code) ?? 'syncRefused';
  return new AppError(errorCode, `CloudKit error ${code}: ${message}`, {
    detail: errorCode === 'syncRefused' ? message : undefined,
    retryAfterMs: retryAfterSeconds === undefined ? undefined : retryAfterSeconds * 1000,
  });
}
