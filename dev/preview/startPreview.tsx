import { newWebSocketRpcSession } from 'capnweb';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import type { WebCrypto } from '../../src/types/crypto';
import { BRIDGE_PATH, type HostServices, type PreviewHost } from '../bridge/hostServices';
import { importValue } from '../bridge/marshalling';
import { FakeDevice } from '../standIns/fakeDevice';
import {
  BrowserClipboard,
  BrowserHttpClient,
  BrowserSystemActions,
  suppressClickAfterLongTouch,
} from './browserDevice';
import { BrowserDeviceFiles } from './BrowserDeviceFiles';
import { openBrowserStorage } from './browserStorage';
import { IframeEditorHost } from './IframeEditorHost';
import { SCENARIOS, type PreviewPlatform, type Scenario } from './previewControls';
import { seedNewDevice } from './seedNewDevice';
import { TextareaTerminalInput } from './TextareaTerminalInput';

async function openHostServices(deviceId: string, iCloudAccountId: string): Promise<HostServices> {
  const url = `ws://${location.host}${BRIDGE_PATH}?token=${document.body.dataset.bridgeToken}`;
  const host = newWebSocketRpcSession<PreviewHost>(url);
  return importValue(await host.openServices(deviceId, iCloudAccountId)) as HostServices;
}

function applyScenario(platform: PreviewPlatform, scenario: Scenario): void {
  if (scenario === 'offline') {
    platform.network.setState({
      isConnected: false,
      isWifi: false,
      ipAddress: null,
      subnetMask: null,
    });
  }
  if (scenario === 'icloud-signed-out') {
    platform.syncStore.getStatus = async () => ({ isAvailable: false });
  }
}

/** Runs the app with stand-ins. docs/development.md lists the URL parameters. */
export async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const scenario = SCENARIOS.find(name => name === parameters.get('scenario')) ?? 'demo';
  const { deviceId, isNewDevice, markSeeded, ...storage } = await openBrowserStorage(
    `${scenario}/${parameters.get('device') ?? 'a'}`,
  );
  const platform: PreviewPlatform = {
    ...new FakeDevice(),
    ...storage,
    ...(await openHostServices(deviceId, parameters.get('icloud') ?? 'default')),
    http: new BrowserHttpClient(),
    crypto: crypto as WebCrypto,
    deviceFiles: new BrowserDeviceFiles(),
    clipboard: new BrowserClipboard(),
    system: new BrowserSystemActions(),
    fallbackFontUris: ['/fonts/cjk.woff2', '/fonts/emoji.ttf', '/fonts/symbols.ttf'],
    TerminalInput: TextareaTerminalInput,
    EditorHost: IframeEditorHost,
  };
  suppressClickAfterLongTouch();
  window.addEventListener('error', event => platform.uncaughtErrors.emit(event.error));

  if (isNewDevice) {
    await seedNewDevice(platform, scenario);
    await markSeeded();
  }
  applyScenario(platform, scenario);
  window.rackside = platform;

  AppRegistry.registerComponent('Rackside', () => () => <App platformServices={platform} />);
  AppRegistry.runApplication('Rackside', { rootTag: document.getElementById('root') });
}
