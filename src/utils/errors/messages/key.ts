export const KEY_ERROR_MESSAGES = {
  keyNotRecognized: {
    title: 'That isn’t a private key',
    message: 'A private key starts with “-----BEGIN” or “PuTTY-User-Key-File”.',
  },
  keyIsPublic: {
    title: 'That’s the public key',
    message: 'Rackside needs the private key. It’s usually the file of the same name without .pub.',
  },
  keyIsCertificate: {
    title: 'That’s a certificate',
    message: 'Rackside can’t log in with certificates. Add a private key instead.',
  },
  keyAmbiguous: {
    title: 'There’s more than one key here',
    message: 'Add them one at a time.',
  },
  keyTruncated: {
    title: 'Part of the key is missing',
    message: 'Copy the whole key again, including its first and last lines.',
  },
  keyCorrupted: {
    title: 'This key is damaged',
    message: 'Some of its characters were changed. Copy it again from the original file.',
  },
  keyPassphraseRequired: {
    title: 'This key has a passphrase',
    message: 'Enter the passphrase to unlock this key.',
  },
  keyPassphraseWrong: {
    title: 'Wrong passphrase',
    message: 'That passphrase is wrong. Check it and try again.',
  },
  keyTypeUnsupported: {
    title: 'This type of key isn’t supported',
    message: 'Rackside works with Ed25519, RSA and ECDSA keys.',
  },
  keyFormatUnsupported: {
    title: 'This key format isn’t supported',
    message: 'Save the key in OpenSSH format with ssh-keygen or PuTTYgen, then add it again.',
  },
  keyTooLarge: {
    title: 'That’s too long to be a key',
    message: 'The limit is 64 KB. Paste only the private key.',
  },
  keyDerivationTooCostly: {
    title: 'This key would take too long to unlock',
    message: 'Save a copy with the default passphrase settings of ssh-keygen or PuTTYgen.',
  },
  keyDuplicate: { title: 'You already have this key', message: '' },
  keyInstallFailed: {
    title: 'Couldn’t add the key',
    message: 'The server didn’t allow a change to ~/.ssh/authorized_keys.',
  },
  keyInstalledButRefused: {
    title: 'The key is installed, but the server refused it',
    message:
      'Key logins may be turned off, the server may read keys from another file, or the home folder may be writable by others.',
  },
} as const;
