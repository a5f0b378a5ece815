import type { Server } from '../../../src/types/server';
import { buildDemoHostRecords } from './connections';
import type { PreviewApp } from './PreviewApp';

/** A row's accessibility label starts with the container's name and its state. */
export function getContainerRow(app: PreviewApp, name: string, stateLabel = '') {
  return app.getButton(new RegExp(`^${name}, ${stateLabel}`));
}

export async function openDemoContainers(
  app: PreviewApp,
  hostName: string,
  overrides: Partial<Server> = {},
) {
  const records = buildDemoHostRecords(`${hostName}.example.com`, { name: hostName, ...overrides });
  await app.launch({ scenario: 'fresh', records });
  await app.openServer(hostName, 'Containers');
}

/** Taps the name, because on a phone the action buttons cover part of the row. */
export function openContainerSheet(app: PreviewApp, name: string) {
  return getContainerRow(app, name).getByText(name, { exact: true }).tap();
}
