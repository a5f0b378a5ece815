import { buildServer } from '../../../test/support/buildServer';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createTestServices } from '../../../test/support/createTestServices';

const PASSCODE = '482913';
const WRONG_PASSCODE = '000000';

async function enableLock() {
  const services = await createTestServices();
  await services.appLock.replacePasscode('', PASSCODE);
  return services;
}

async function enterWrongPasscodes(appLock, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await appLock.verifyPasscode(WRONG_PASSCODE);
  }
}

test('is locked at launch', async () => {
  const { platform } = await enableLock();

  const { appLock } = await createTestServices(platform);

  expect(appLock.store.getState().isLocked).toBe(true);
});

test.each([
  [30_000, false],
  [60_000, true],
])('after %i ms in the background, isLocked is %s', async (durationMs, expected) => {
  const { appLock, platform } = await enableLock();

  platform.lifecycle.setActivity('background');
  platform.clock.advanceTime(durationMs);
  platform.lifecycle.setActivity('active');

  expect(appLock.store.getState().isLocked).toBe(expected);
});

test('locks after the timeout although the date was set back', async () => {
  const { appLock, platform } = await enableLock();

  platform.lifecycle.setActivity('background');
  platform.clock.monotonicOffsetMs = 61_000;
  platform.clock.wallOffsetMs = -3_600_000;
  platform.lifecycle.setActivity('active');

  expect(appLock.store.getState().isLocked).toBe(true);
});

test('forgets sudo passwords when it locks', async () => {
  const { remote, platform } = await enableLock();
  const forgetSudoPasswords = jest.spyOn(remote, 'forgetSudoPasswords');

  platform.lifecycle.setActivity('background');
  platform.clock.advanceTime(61_000);
  platform.lifecycle.setActivity('active');

  expect(forgetSudoPasswords).toHaveBeenCalled();
});

test('dismisses a system sheet when it locks', async () => {
  const { platform } = await enableLock();
  const dismissSystemSheet = jest.spyOn(platform.system, 'dismissSystemSheet');

  platform.lifecycle.setActivity('background');
  platform.clock.advanceTime(61_000);
  platform.lifecycle.setActivity('active');

  expect(dismissSystemSheet).toHaveBeenCalled();
});

test('accepts the passcode after 4 wrong ones', async () => {
  const { appLock } = await enableLock();
  await enterWrongPasscodes(appLock, 4);

  expect(await appLock.verifyPasscode(PASSCODE)).toBe(true);
});

describe('after 5 wrong passcodes', () => {
  let appLock;
  let platform;

  beforeEach(async () => {
    ({ appLock, platform } = await enableLock());
    await enterWrongPasscodes(appLock, 5);
  });

  test('accepts the passcode 30 s later', async () => {
    platform.clock.advanceTime(30_000);

    expect(await appLock.verifyPasscode(PASSCODE)).toBe(true);
  });

  test('a later date does not skip the delay', async () => {
    platform.clock.wallOffsetMs = 3_600_000;

    expect(await appLock.verifyPasscode(PASSCODE)).toBe(false);
  });

  test('a restart does not skip the delay', async () => {
    const restarted = await createTestServices(platform);

    expect(await restarted.appLock.verifyPasscode(PASSCODE)).toBe(false);
  });

  test('each further wrong passcode starts the delay again', async () => {
    platform.clock.advanceTime(30_000);
    await enterWrongPasscodes(appLock, 1);

    expect(await appLock.verifyPasscode(PASSCODE)).toBe(false);
  });
});

test('stays on when the current passcode is wrong', async () => {
  const { appLock } = await enableLock();

  await appLock.replacePasscode(WRONG_PASSCODE, null);

  expect(appLock.isEnabled()).toBe(true);
});

test('hashes the same passcode differently on two devices', async () => {
  const devices = [await enableLock(), await enableLock()];

  const [first, second] = devices.map(
    ({ appLock }) => appLock.settings.getValues().passcodeHash.digest,
  );

  expect(first).not.toBe(second);
});

test('a reset leaves no record and no tombstone', async () => {
  const { appLock, servers, platform } = await enableLock();
  await servers.saveRecord(buildServer());

  await appLock.requestReset();
  await createTestServices(platform);

  expect(await platform.database.executeStatement('SELECT * FROM records')).toEqual([]);
});

test.each(['rejected', 'unavailable'])(
  'refuses a reset when device authentication is %s',
  async result => {
    const { appLock, platform } = await enableLock();
    platform.biometrics.ownerVerification = result;

    await expect(appLock.requestReset()).rejects.toThrow(result);

    expect((await createTestServices(platform)).appLock.isEnabled()).toBe(true);
  },
);

test('locks when the app returns through the inactive state', async () => {
  const { appLock, platform } = await enableLock();

  platform.lifecycle.setActivity('background');
  platform.clock.advanceTime(61_000);
  platform.lifecycle.setActivity('inactive');

  expect(appLock.store.getState().isLocked).toBe(true);
});

test('does not lock if turning it off finished in the background', async () => {
  const { appLock, platform } = await enableLock();
  platform.lifecycle.setActivity('background');
  await appLock.replacePasscode(PASSCODE, null);

  platform.clock.advanceTime(61_000);
  platform.lifecycle.setActivity('active');

  expect(appLock.store.getState().isLocked).toBe(false);
});

test('keeps the previous passcode when the new one cannot be stored', async () => {
  const { appLock, platform } = await enableLock();
  jest.spyOn(platform.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(appLock.replacePasscode(PASSCODE, '111222')).rejects.toThrow('disk full');

  expect(await appLock.verifyPasscode(PASSCODE)).toBe(true);
});

describe.each(['{"passcodeHash":{"sa', '{"passcodeHash":{}}'])(
  'with the damaged settings %s',
  storedJson => {
    let appLock;

    beforeEach(async () => {
      const platform = await createTestPlatform();
      platform.biometrics.biometryType = 'faceId';
      await platform.keyValueStore.setItem('settings.lock', storedJson);
      ({ appLock } = await createTestServices(platform));
    });

    test('stays locked after a passcode', async () => {
      await appLock.unlockWithPasscode(PASSCODE);

      expect(appLock.store.getState().isLocked).toBe(true);
    });

    test('unlocks with biometrics', async () => {
      await appLock.unlockWithBiometrics();

      expect(appLock.store.getState().isLocked).toBe(false);
    });
  },
);
