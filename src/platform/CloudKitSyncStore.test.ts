import { CloudKitSyncStore } from './CloudKitSyncStore';

const ZONE_NOT_FOUND = 26;
const record = {
  id: 'record-1',
  type: 'server',
  updatedAt: 1,
  deletedAt: null,
  masterKeyId: 'key-1',
  formatVersion: 1,
  payload: 'AAAA',
};
const cloudKitRecord = { body: JSON.stringify(record), systemFields: 'version-2' };
const changes = { records: [cloudKitRecord], changeToken: 'token-2', hasMore: true };

/** Returns a native method that resolves each of `results` in turn. */
function replyWith(...results) {
  return jest.fn(async () => JSON.stringify(results.shift()));
}

function buildFailure(code, details = {}) {
  return { failure: { code, message: 'CloudKit message', ...details } };
}

function pullWithFailure(failure) {
  return new CloudKitSyncStore({ fetchChanges: replyWith(failure) }).pullChanges('token-1');
}

test('identifies an available account', async () => {
  const store = new CloudKitSyncStore({
    fetchAccountStatus: replyWith({ value: 1 }),
    fetchUserRecordName: replyWith({ value: '_user' }),
  });

  expect(await store.getStatus()).toEqual({ isAvailable: true, accountId: '_user' });
});

test('is unavailable without an account', async () => {
  const store = new CloudKitSyncStore({ fetchAccountStatus: replyWith({ value: 3 }) });

  expect(await store.getStatus()).toEqual({ isAvailable: false });
});

test('saves a record onto the version that it replaces', async () => {
  const saveRecords = replyWith({ value: { [record.id]: { value: 'version-2' } } });

  const results = await new CloudKitSyncStore({ saveRecords }).pushRecords([
    { record, versionTag: 'version-1' },
  ]);

  expect(JSON.parse(saveRecords.mock.lastCall[0])).toEqual([
    { recordName: record.id, body: cloudKitRecord.body, systemFields: 'version-1' },
  ]);
  expect(results).toEqual([{ outcome: 'saved', id: record.id, versionTag: 'version-2' }]);
});

test('returns the server’s record in a conflict', async () => {
  const conflict = buildFailure(14, { serverRecord: cloudKitRecord });
  const saveRecords = replyWith({ value: { [record.id]: conflict } });

  const results = await new CloudKitSyncStore({ saveRecords }).pushRecords([
    { record, versionTag: null },
  ]);

  expect(results).toEqual([
    { outcome: 'conflict', id: record.id, remote: { record, versionTag: 'version-2' } },
  ]);
});

test('rejects a push when one of its records fails', async () => {
  const saveRecords = replyWith({ value: { [record.id]: buildFailure(25) } });

  const push = new CloudKitSyncStore({ saveRecords }).pushRecords([{ record, versionTag: null }]);

  await expect(push).rejects.toMatchObject({ code: 'syncQuotaExceeded' });
});

test('pulls a page of changes', async () => {
  const store = new CloudKitSyncStore({ fetchChanges: replyWith({ value: changes }) });

  expect(await store.pullChanges('token-1')).toEqual({
    records: [{ record, versionTag: 'version-2' }],
    changeToken: 'token-2',
    hasMore: true,
  });
});

test('does not pull past an unreadable record', async () => {
  const records = [{ ...cloudKitRecord, body: '{}' }];
  const store = new CloudKitSyncStore({
    fetchChanges: replyWith({ value: { ...changes, records } }),
  });

  await expect(store.pullChanges('token-1')).rejects.toMatchObject({ code: 'syncRefused' });
});

test('creates the zone on the first pull', async () => {
  const createZone = replyWith({ value: 'Records' });
  const fetchChanges = replyWith(buildFailure(ZONE_NOT_FOUND), { value: changes });

  await new CloudKitSyncStore({ createZone, fetchChanges }).pullChanges(null);

  expect(createZone).toHaveBeenCalledTimes(1);
});

test('creates the zone on the first push', async () => {
  const createZone = replyWith({ value: 'Records' });
  const saveRecords = replyWith(
    { value: { [record.id]: buildFailure(ZONE_NOT_FOUND) } },
    { value: { [record.id]: { value: 'version-1' } } },
  );

  await new CloudKitSyncStore({ createZone, saveRecords }).pushRecords([
    { record, versionTag: null },
  ]);

  expect(createZone).toHaveBeenCalledTimes(1);
});

test.each([
  [4, 'syncTemporaryFailure'],
  [9, 'syncUnavailable'],
  [21, 'syncTokenExpired'],
  [27, 'syncBatchTooLarge'],
  [ZONE_NOT_FOUND, 'syncZoneDeleted'],
])('rejects CloudKit error %d as %s', async (cloudKitCode, code) => {
  await expect(pullWithFailure(buildFailure(cloudKitCode))).rejects.toMatchObject({ code });
});

test('carries the delay that throttling asks for', async () => {
  const pull = pullWithFailure(buildFailure(7, { retryAfterSeconds: 2.5 }));

  await expect(pull).rejects.toMatchObject({ retryAfterMs: 2500 });
});

test('shows CloudKit’s message for any other error', async () => {
  const pull = pullWithFailure(buildFailure(15));

  await expect(pull).rejects.toMatchObject({ code: 'syncRefused', detail: 'CloudKit message' });
});
