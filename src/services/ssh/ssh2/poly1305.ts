import { concatenateBytes } from '../../../utils/bytes';

const TAG_BYTES = 16;

interface Mac {
  update(bytes: Uint8Array): Mac;
  final(): Buffer;
}

function createMac(_algorithm: 'poly1305', key: Uint8Array): Mac {
  const chunks: Uint8Array[] = [];
  return {
    update(bytes) {
      chunks.push(bytes);
      return this;
    },
    final() {
      const message = concatenateBytes(chunks);
      const tag = Buffer.alloc(TAG_BYTES);
      require('tweetnacl').lowlevel.crypto_onetimeauth(tag, 0, message, 0, message.length, key);
      return tag;
    },
  };
}

/** The MAC functions that ssh2 needs for ChaCha20-Poly1305. Its own fallback needs WebAssembly. */
export const POLY1305_FUNCTIONS = { getMacs: (): string[] => ['poly1305'], createMac };
