import type {
  CloudKitChanges,
  CloudKitRecord,
  CloudKitResult,
  CloudKitSaveRequest,
  CloudKitSaveResults,
  CloudKitStore,
} from 'rackside-native';
import { encryptedRecordSchema } from '../types/storage';
import type {
  PulledChanges,
  PushRequest,
  PushResult,
  RemoteRecord,
  SyncAccountStatus,
  SyncStore,
} from '../types/sync';
import { AppError, hasErrorCode } from '../utils/errors/AppError';
import { convertCloudKitFailure } from './cloudKitErrors';

/** The raw value of `CKAccountStatus.available`. */
const ACCOUNT_STATUS_AVAILABLE = 1;

async function unwrapResult<Value>(resultJson: Promise<string>): Promise<Value> {
  const result: CloudKitResult<Value> = JSON.parse(await resultJson);
  if ('failure' in result) {
    throw convertCloudKitFailure(result.failure);
  }
  return result.value;
}

/** Rejecting an unreadable record keeps the change token from moving past it. */
function parseRemoteRecord({ body, systemFields }: CloudKitRecord): RemoteRecord {
  try {
    return { record: encryptedRecordSchema.parse(JSON.parse(body)), versionTag: systemFields };
  } catch (cause) {
    throw new AppError('syncRefused', 'CloudKit record body is not an EncryptedRecord', {
      detail: 'iCloud holds an item that this version of Rackside can’t read.',
      cause,
    });
  }
}

/** CloudKit raises an exception for a record name that is not ASCII. */
function getRecordName(recordId: string): string {
  return encodeURIComponent(recordId);
}

function convertSaveResult(id: string, result: CloudKitResult<string>): PushResult {
  if ('value' in result) {
    return { outcome: 'saved', id, versionTag: result.value };
  }
  if (result.failure.serverRecord) {
    return { outcome: 'conflict', id, remote: parseRemoteRecord(result.failure.serverRecord) };
  }
  throw convertCloudKitFailure(result.failure);
}

export class CloudKitSyncStore implements SyncStore {
  constructor(private readonly cloudKit: CloudKitStore) {}

  async getStatus(): Promise<SyncAccountStatus> {
    const accountStatus = await unwrapResult<number>(this.cloudKit.fetchAccountStatus());
    if (accountStatus !== ACCOUNT_STATUS_AVAILABLE) {
      return { isAvailable: false };
    }
    const accountId = await unwrapResult<string>(this.cloudKit.fetchUserRecordName());
    return { isAvailable: true, accountId };
  }

  pushRecords(requests: PushRequest[]): Promise<PushResult[]> {
    return requests.every(({ versionTag }) => versionTag === null)
      ? this.runWithZone(() => this.saveRecords(requests))
      : this.saveRecords(requests);
  }

  pullChanges(changeToken: string | null): Promise<PulledChanges> {
    return changeToken === null
      ? this.runWithZone(() => this.fetchChanges(''))
      : this.fetchChanges(changeToken);
  }

  /** Creates the zone if it is missing. Only for a call that names no state of an earlier zone. */
  private async runWithZone<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operation();
    } catch (error) {
      if (!hasErrorCode(error, 'syncZoneDeleted')) {
        throw error;
      }
      await unwrapResult(this.cloudKit.createZone());
      return operation();
    }
  }

  private async saveRecords(requests: PushRequest[]): Promise<PushResult[]> {
    const saveRequests = requests.map<CloudKitSaveRequest>(({ record, versionTag }) => ({
      recordName: getRecordName(record.id),
      body: JSON.stringify(record),
      systemFields: versionTag,
    }));
    const results = await unwrapResult<CloudKitSaveResults>(
      this.cloudKit.saveRecords(JSON.stringify(saveRequests)),
    );
    return requests.map(({ record: { id } }) => convertSaveResult(id, results[getRecordName(id)]));
  }

  private async fetchChanges(changeToken: string): Promise<PulledChanges> {
    const changes = await unwrapResult<CloudKitChanges>(this.cloudKit.fetchChanges(changeToken));
    return { ...changes, records: changes.records.map(parseRemoteRecord) };
  }
}
