import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderWithServices } from '../../../test/support/renderWithServices';
import { AppError } from '../../utils/errors/AppError';
import { AddKeySheet } from './AddKeySheet';

const passphrase = randomUUID();

function generateKeyText({ isEncrypted = false } = {}) {
  const encryption = isEncrypted ? { cipher: 'aes-256-cbc', passphrase } : {};
  return generateKeyPairSync('ed25519')
    .privateKey.export({ type: 'pkcs8', format: 'pem', ...encryption })
    .toString();
}

async function renderSheet(tabName: string) {
  const services = await createTestServices();
  const callbacks = { onAdded: jest.fn(), onClose: jest.fn() };
  const user = await renderWithServices(<AddKeySheet {...callbacks} />, services);
  await user.press(screen.getByRole('tab', { name: tabName }));
  return {
    ...services,
    ...callbacks,
    pressButton: async (name: string | RegExp) =>
      user.press(await screen.findByRole('button', { name })),
    fillField: async (label: string, text: string) =>
      user.paste(await screen.findByLabelText(label), text),
  };
}

test('generates a key with the typed name', async () => {
  const { fillField, pressButton, onAdded } = await renderSheet('Generate');

  await fillField('Key name', ' iPad ');
  await pressButton('Generate key');

  await waitFor(() =>
    expect(onAdded).toHaveBeenCalledWith(
      expect.objectContaining({ label: 'iPad', type: 'ed25519' }),
    ),
  );
});

test('refuses a name that another key has', async () => {
  const { keys, fillField, pressButton } = await renderSheet('Generate');
  await keys.generateKey('iPad');

  await fillField('Key name', 'ipad');
  await pressButton('Generate key');

  expect(await screen.findByText('Another key already has this name.')).toBeOnTheScreen();
});

test('explains that the clipboard holds a public key', async () => {
  const { platform, pressButton } = await renderSheet('Paste');
  platform.clipboard.setText((await platform.sshKeyCodec.generateKey('')).publicKey);

  await pressButton('Paste from clipboard');

  expect(await screen.findByText('That’s the public key')).toBeOnTheScreen();
});

test('asks for the passphrase as soon as an encrypted file is picked', async () => {
  const { platform, pressButton } = await renderSheet('From file');
  await platform.deviceFiles.queuePickedFile('id_ed25519', generateKeyText({ isEncrypted: true }));

  await pressButton(/^Choose a key file/);

  expect(await screen.findByLabelText('Passphrase')).toBeOnTheScreen();
});

test('imports the pasted key after a wrong passphrase is corrected', async () => {
  const { fillField, pressButton, onAdded } = await renderSheet('Paste');
  await fillField('Private key', generateKeyText({ isEncrypted: true }));
  await pressButton('Import key');
  await fillField('Passphrase', 'wrong');
  await pressButton('Import key');
  await screen.findByText(/That passphrase is wrong/);

  await fillField('Passphrase', passphrase);
  await pressButton('Import key');

  await waitFor(() => expect(onAdded).toHaveBeenCalledTimes(1));
});

test('returns to the form when decryption is stopped', async () => {
  const { platform, fillField, pressButton } = await renderSheet('Paste');
  platform.sshKeyCodec.importKey = (_text, _passphrase, onProgress, signal) =>
    new Promise((_resolve, reject) => {
      onProgress?.(0.25);
      signal?.addEventListener('abort', () => reject(new AppError('cancelled', 'aborted')));
    });
  await fillField('Private key', generateKeyText());
  await pressButton('Import key');
  await screen.findByText('25%');

  await pressButton('Stop');

  expect(await screen.findByRole('button', { name: 'Import key' })).toBeEnabled();
  expect(screen.queryByText('Cancelled')).toBeNull();
});

test('asks before discarding a pasted key', async () => {
  const { fillField, pressButton, onClose } = await renderSheet('Paste');
  await fillField('Private key', generateKeyText());

  await pressButton('Close');

  expect(await screen.findByText('Discard this key?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
