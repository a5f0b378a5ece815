import { createNodeSshTransport } from '../../../dev/ssh/createNodeSshTransport';
import { addSshdServer } from '../../support/addSshdServer';
import { createTestServices } from '../../support/createTestServices';
import type { Sshd } from '../../support/sshd';

export const SFTP_ONLY_CONFIG = ['ForceCommand internal-sftp'];

export async function connectEditor(sshd: Sshd, port = sshd.port) {
  const services = await createTestServices({ sshTransport: createNodeSshTransport() });
  const { id: serverId } = await addSshdServer(services, sshd, { port });
  return {
    services,
    serverId,
    openFile: (path: string) => services.editor.openFile(serverId, path),
  };
}

export async function openSshdFile(sshd: Sshd, path: string) {
  return (await connectEditor(sshd)).openFile(path);
}
