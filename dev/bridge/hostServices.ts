import type { PlatformServices } from '../../src/types/platformServices';

/** The services that the preview's Node process provides to one page. */
export type HostServices = Pick<PlatformServices, 'sshTransport' | 'sshKeyCodec' | 'syncStore'>;

/** The RPC interface at BRIDGE_PATH. */
export interface PreviewHost {
  /** Resolves HostServices in the form that `importValue` takes. */
  openServices(deviceId: string, iCloudAccountId: string): unknown;
}

export const BRIDGE_PATH = '/bridge';
export const DEMO_PROVIDER_PATH = '/demo-provider';
