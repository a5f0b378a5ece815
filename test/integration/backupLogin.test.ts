import { createNodeSshTransport } from '../../dev/ssh/createNodeSshTransport';
import { addSshdServer } from '../support/addSshdServer';
import { exportBackupText, importBackupText } from '../support/backups';
import { createTestServices } from '../support/createTestServices';
import { startSshd } from '../support/sshd';

let sshd;

beforeEach(async () => {
  sshd = await startSshd();
});

afterEach(() => sshd.stop());

test.each(['key', 'password'])(
  'a device with an empty keychain logs in by %s from a backup',
  async authType => {
    const oldDevice = await createTestServices();
    const server = await addSshdServer(oldDevice, sshd, { authType });
    const newDevice = await createTestServices({ sshTransport: createNodeSshTransport() });

    await importBackupText(newDevice, await exportBackupText(oldDevice));
    await newDevice.connections.connectServer(server.id);

    expect(newDevice.connections.store.getState().statesByServerId[server.id].status).toBe(
      'connected',
    );
  },
);
