import type { SyncStore } from '../../types/sync';
import { AppError } from '../../utils/errors/AppError';

/** Long enough for a full batch on a slow link. Repeating a call that did finish is harmless. */
export const CALL_TIMEOUT_MS = 60_000;

function limitDuration<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('syncTemporaryFailure', `call exceeded ${CALL_TIMEOUT_MS} ms`)),
      CALL_TIMEOUT_MS,
    );
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function withCallTimeout(store: SyncStore): SyncStore {
  return {
    getStatus: () => limitDuration(store.getStatus()),
    pushRecords: requests => limitDuration(store.pushRecords(requests)),
    pullChanges: changeToken => limitDuration(store.pullChanges(changeToken)),
  };
}
