import '../../test/support/native/nativeModules';
import { createCrypto } from './crypto';

test('lists ciphers by the names that ssh2 looks for', () => {
  expect(createCrypto().getCiphers()).toEqual(['aes-128-gcm', 'aes-256-ctr', 'chacha20']);
});

test('lists hashes by the names that ssh2 looks for', () => {
  expect(createCrypto().getHashes()).toEqual(['sha1', 'sha256', 'sha512']);
});
