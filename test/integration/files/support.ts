import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import { addSshdServer } from '../../support/addSshdServer';
import { createTestServices } from '../../support/createTestServices';
import { connectFileManager } from '../../support/fileSession';
import { startSshd, type Sshd } from '../../support/sshd';
import { startTcpProxy, type TcpProxy } from '../../support/tcpProxy';

export const MEGABYTE = 1024 * 1024;
export const AWKWARD_NAMES = [
  'two  spaces ',
  `it's "quoted"`,
  'line\nbreak',
  '-rf',
  '$(id) `id`;*',
  'back\\slash',
  '日本語 🚀',
  'x'.repeat(255),
];

/** Starts one server for the test file. Returns a function that connects, in a new empty directory. */
export function setUpFileServer(startServer: () => Promise<Sshd> = startSshd) {
  let sshd: Sshd;
  let proxy: TcpProxy;

  beforeAll(async () => {
    sshd = await startServer();
    proxy = await startTcpProxy({ targetPort: sshd.port });
  });

  afterAll(async () => {
    await proxy.stop();
    await sshd.stop();
  });

  return async function openSession() {
    const services = await createTestServices({ sshTransport: createNodeSshTransport() });
    const server = await addSshdServer(services, sshd, { port: proxy.port });
    const session = await connectFileManager(services, server.id);
    const directory = sshd.createDirectory(randomUUID());
    const getPath = (name: string) => `${directory}/${name}`;
    const { downloadDirectory } = session.deviceFiles;
    return {
      ...session,
      sshd,
      proxy,
      directory,
      getPath,
      writeFile: (name: string, content: string | Uint8Array = '', mode?: number) =>
        sshd.writeFile(getPath(name), content, mode),
      createSymlink: (name: string, target: string) => fs.symlinkSync(target, getPath(name)),
      readText: (name: string) => sshd.readFile(getPath(name)),
      readBytes: (name: string) => fs.readFileSync(getPath(name)),
      getMode: (name: string) => fs.statSync(getPath(name)).mode & 0o7777,
      listNames: (name = '') => fs.readdirSync(getPath(name)),
      readDownload: (name: string) => fs.readFileSync(`${downloadDirectory}/${name}`),
      listDownloads: (name = '') => fs.readdirSync(`${downloadDirectory}/${name}`),
      restoreConnection() {
        proxy.setRejecting(false);
        return services.connections.reconnectServer(server.id);
      },
      findEntries: async (...names: string[]) =>
        (await session.listEntries(directory)).filter(entry => names.includes(entry.name)),
    };
  };
}

export type SshdSession = Awaited<ReturnType<ReturnType<typeof setUpFileServer>>>;
