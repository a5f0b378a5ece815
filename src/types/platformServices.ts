import type { ComponentType } from 'react';
import type { WebCrypto } from './crypto';
import type {
  AppLifecycle,
  BackgroundTask,
  Biometrics,
  Clipboard,
  Clock,
  Haptics,
  NetworkMonitor,
  SystemActions,
  UdpSender,
  UncaughtErrors,
} from './device';
import type { DeviceFiles } from './deviceFiles';
import type { HttpStreamClient } from './http';
import type { EditorHostProps, TerminalInputProps } from './nativeViews';
import type { SshTransport } from './ssh';
import type { SshKeyCodec } from './sshKey';
import type { Keychain, KeyValueStore, SqlDatabase } from './storage';
import type { SyncStore } from './sync';

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export interface PlatformServices {
  sshTransport: SshTransport;
  sshKeyCodec: SshKeyCodec;
  http: HttpStreamClient;
  crypto: WebCrypto;
  database: SqlDatabase;
  keyValueStore: KeyValueStore;
  keychain: Keychain;
  syncStore: SyncStore;
  deviceFiles: DeviceFiles;
  network: NetworkMonitor;
  udpSender: UdpSender;
  biometrics: Biometrics;
  clipboard: Clipboard;
  haptics: Haptics;
  clock: Clock;
  lifecycle: AppLifecycle;
  backgroundTask: BackgroundTask;
  system: SystemActions;
  uncaughtErrors: UncaughtErrors;
  /** Font files for glyphs that the terminal font lacks. Empty where Skia has system fonts. */
  fallbackFontUris: string[];
  TerminalInput: ComponentType<TerminalInputProps>;
  EditorHost: ComponentType<EditorHostProps>;
}
