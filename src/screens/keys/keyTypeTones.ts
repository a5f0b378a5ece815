import type { Tone } from '../../theme';
import type { SshKeyType } from '../../types/sshKey';

export const KEY_TYPE_TONES: Record<SshKeyType, Tone> = {
  ed25519: 'primary',
  rsa: 'info',
  ecdsa: 'violet',
};
