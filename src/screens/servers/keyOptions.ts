import { describeKeyType } from '../../services/keys/publicKeyLine';
import type { SshKey } from '../../types/sshKey';

interface KeyOption {
  value: string | null;
  label: string;
  detail: string;
}

export function listKeyOptions(sshKeys: SshKey[]): KeyOption[] {
  return sshKeys.map(sshKey => ({
    value: sshKey.id,
    label: sshKey.label,
    detail: describeKeyType(sshKey),
  }));
}
