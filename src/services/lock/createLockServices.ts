import type { CoreServices } from '../createCoreServices';
import type { RemoteServices } from '../remote/createRemoteServices';
import { AppLock } from './AppLock';

export interface LockServices {
  appLock: AppLock;
}

export async function createLockServices({
  platform,
  storage,
  remote,
  addCleanup,
}: CoreServices & RemoteServices): Promise<LockServices> {
  const appLock = new AppLock(storage, platform);
  addCleanup(platform.lifecycle.subscribe(activity => appLock.handleActivityChange(activity)));
  addCleanup(
    appLock.store.subscribe(({ isLocked }) => {
      if (isLocked) {
        remote.forgetSudoPasswords();
        platform.system.dismissSystemSheet();
      }
    }),
  );
  return { appLock };
}
