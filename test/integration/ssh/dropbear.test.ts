import { describeIfAvailable } from '../../support/describeIfAvailable';
import { startDropbear } from '../../support/dropbear';
import { recordChannel } from '../../support/recordChannel';
import { buildPasswordOptions, openConnection } from './support';

describeIfAvailable(['dropbear', 'dropbearkey'], 'Dropbear', () => {
  let dropbear: Awaited<ReturnType<typeof startDropbear>>;
  beforeAll(async () => {
    dropbear = await startDropbear();
  });
  afterAll(() => dropbear.stop());

  test('runs a command after a password login', async () => {
    const connection = await openConnection(dropbear, buildPasswordOptions(dropbear.password));
    const { listener, exit } = recordChannel();

    const channel = await connection.openExec('read code; exit $code', listener);
    channel.write('7\n');

    expect(await exit).toEqual({ exitCode: 7, isConnectionLost: false });
  });

  test('answers a keepalive request', async () => {
    expect(await (await openConnection(dropbear)).measureLatency()).toBeGreaterThan(0);
  });

  test('serves SFTP', async () => {
    const sftp = await (await openConnection(dropbear)).openSftp();

    expect(await sftp.resolvePath('.')).toBe(dropbear.homeDirectory);
  });

  test('works as a jump host', async () => {
    const jumpConnection = await openConnection(dropbear);

    await expect(openConnection(dropbear, { jumpConnection })).resolves.toBeDefined();
  });
});
