import { DEMO_USERNAME } from '../../dev/demoServer/demoHosts';
import type { PlatformServices } from '../../src/types/platformServices';
import { addDemoServer } from './addDemoServer';
import { createTestServices } from './createTestServices';

export const DEMO_FILE_PATH = '/home/deploy/app.conf';

export interface DemoFileOptions {
  hostname?: string;
  path?: string;
  owner?: string;
  mode?: number;
  platform?: Partial<PlatformServices>;
}

/** Creates a file on a demo server, and opens it in the editor of new services. */
export async function openDemoFile(text: string, options: DemoFileOptions = {}) {
  const {
    hostname = 'web-01.example.com',
    path = DEMO_FILE_PATH,
    owner = DEMO_USERNAME,
    mode = 0o644,
  } = options;
  const services = await createTestServices(options.platform);
  const server = await addDemoServer(services, { hostname });
  const machine = services.platform.sshTransport.getMachine(hostname);
  const writeServerCopy = (serverText: string) =>
    machine.addFile(path, serverText, { owner, mode });
  writeServerCopy(text);
  return {
    services,
    machine,
    writeServerCopy,
    file: await services.editor.openFile(server.id, path),
  };
}
