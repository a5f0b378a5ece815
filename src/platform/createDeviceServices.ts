import { createCloudKitStore, createDeviceSystem } from 'rackside-native';
import { argon2 } from 'react-native-quick-crypto';
import { XhrStreamClient } from '../services/http/XhrStreamClient';
import { createSshKeyCodec } from '../services/keys/sshKeyCodec';
import { Ssh2Transport } from '../services/ssh/Ssh2Transport';
import type { PlatformServices } from '../types/platformServices';
import { createBiometrics } from './biometrics';
import { CloudKitSyncStore } from './CloudKitSyncStore';
import { createCrypto } from './crypto';
import { createDeviceFiles } from './deviceFiles';
import { EditorHost } from './EditorHost';
import { createNetworkMonitor } from './networkMonitor';
import { createDatabase, createKeychain, createKeyValueStore } from './storage';
import {
  createBackgroundTask,
  createClipboard,
  createClock,
  createHaptics,
  createLifecycle,
  createSystemActions,
} from './system';
import { openTcpSocket } from './tcpSocket';
import { TerminalInput } from './TerminalInput';
import { createUdpSender } from './udpSender';
import { createUncaughtErrors } from './uncaughtErrors';

/** Call it once: the adapters hold native subscriptions for as long as the process lives. */
export function createDeviceServices(): PlatformServices {
  const crypto = createCrypto();
  const deviceSystem = createDeviceSystem();
  const lifecycle = createLifecycle();
  return {
    sshTransport: new Ssh2Transport({ crypto, openSocket: openTcpSocket }),
    sshKeyCodec: createSshKeyCodec(crypto, argon2),
    http: new XhrStreamClient(),
    crypto,
    database: createDatabase(),
    keyValueStore: createKeyValueStore(),
    keychain: createKeychain(),
    syncStore: new CloudKitSyncStore(createCloudKitStore()),
    deviceFiles: createDeviceFiles(crypto),
    network: createNetworkMonitor(deviceSystem, lifecycle),
    udpSender: createUdpSender(),
    biometrics: createBiometrics(),
    clipboard: createClipboard(),
    haptics: createHaptics(),
    clock: createClock(deviceSystem),
    lifecycle,
    backgroundTask: createBackgroundTask(deviceSystem),
    system: createSystemActions(deviceSystem),
    uncaughtErrors: createUncaughtErrors(),
    fallbackFontUris: [],
    TerminalInput,
    EditorHost,
  };
}
