/** The codes that a SyncStore rejects with. */
export const SYNC_STORE_ERROR_MESSAGES = {
  syncUnavailable: {
    title: 'iCloud unavailable',
    message: 'Sign in to iCloud in Settings. Your data stays on this device.',
  },
  syncQuotaExceeded: {
    title: 'iCloud storage is full',
    message: 'Free up iCloud storage. Your changes wait on this device.',
  },
  /** A network failure or throttling. The error may carry `retryAfterMs`. */
  syncTemporaryFailure: { title: 'iCloud isn’t responding', message: 'Rackside will try again.' },
  syncBatchTooLarge: { title: 'Too large for iCloud', message: 'An item is too large to sync.' },
  syncTokenExpired: { title: 'Sync was interrupted', message: 'Rackside will try again.' },
  /** The record zone that the change token or version tag belongs to was deleted. */
  syncZoneDeleted: {
    title: 'iCloud data was removed',
    message: 'Your data is still on this device.',
  },
  syncRefused: { title: 'iCloud refused to sync', message: 'Your data is still on this device.' },
} as const;
