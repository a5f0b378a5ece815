import type { SftpAttributes, SftpEntry } from '../../src/types/sftp';

export function buildSftpEntry(name: string, overrides: Partial<SftpAttributes> = {}): SftpEntry {
  return {
    name,
    longName: '',
    attributes: { mode: 0o100644, size: 0, uid: 0, gid: 0, modifiedAtSec: 0, ...overrides },
  };
}
