import type {
  AppActivity,
  AppLifecycle,
  BackgroundTask,
  Biometrics,
  BiometryType,
  Clipboard,
  Clock,
  HapticKind,
  Haptics,
  NetworkMonitor,
  NetworkState,
  SystemActions,
  UdpSender,
} from '../../src/types/device';
import { ListenerSet } from '../../src/utils/ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  isLocalNetworkDenied = false;
  private state: NetworkState = {
    isConnected: true,
    isWifi: true,
    ipAddress: '192.0.2.10',
    subnetMask: '255.255.255.0',
  };
  private readonly listeners = new ListenerSet();
  readonly subscribe = this.listeners.subscribe;

  getState(): NetworkState {
    return this.state;
  }

  setState(changes: Partial<NetworkState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.emit();
  }

  async checkLocalNetworkDenied(): Promise<boolean> {
    return this.isLocalNetworkDenied;
  }
}

/** Records packets and sends none. */
export class FakeUdpSender implements UdpSender {
  readonly packets: { bytes: Uint8Array; address: string; port: number }[] = [];
  failure: Error | null = null;

  async sendBroadcast(bytes: Uint8Array, address: string, port: number): Promise<void> {
    if (this.failure) {
      throw this.failure;
    }
    this.packets.push({ bytes, address, port });
  }
}

export class FakeBiometrics implements Biometrics {
  biometryType: BiometryType | null = null;
  isBiometricMatch = true;
  ownerVerification: 'verified' | 'rejected' | 'unavailable' = 'verified';

  async getBiometryType(): Promise<BiometryType | null> {
    return this.biometryType;
  }

  async verifyBiometrics(): Promise<boolean> {
    return this.biometryType !== null && this.isBiometricMatch;
  }

  async verifyDeviceOwner(): Promise<'verified' | 'rejected' | 'unavailable'> {
    return this.ownerVerification;
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  async getText(): Promise<string> {
    return this.text;
  }

  setText(text: string): void {
    this.text = text;
  }
}

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  playFeedback(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}

/** Follows `Date.now()`, plus the offsets that a test adds. */
export class FakeClock implements Clock {
  /** Changing only this simulates the user setting the date. */
  wallOffsetMs = 0;
  monotonicOffsetMs = 0;

  getTime(): number {
    return Date.now() + this.wallOffsetMs;
  }

  getMonotonicTime(): number {
    return Date.now() + this.monotonicOffsetMs;
  }

  advanceTime(durationMs: number): void {
    this.wallOffsetMs += durationMs;
    this.monotonicOffsetMs += durationMs;
  }
}

export class FakeLifecycle implements AppLifecycle {
  private activity: AppActivity = 'active';
  private readonly listeners = new ListenerSet<AppActivity>();
  readonly subscribe = this.listeners.subscribe;

  getActivity(): AppActivity {
    return this.activity;
  }

  setActivity(activity: AppActivity): void {
    this.activity = activity;
    this.listeners.emit(activity);
  }
}

export class FakeBackgroundTask implements BackgroundTask {
  readonly runningTasks = new Set<{ name: string }>();

  beginTask(name: string): () => void {
    const task = { name };
    this.runningTasks.add(task);
    return () => this.runningTasks.delete(task);
  }
}

export class FakeSystemActions implements SystemActions {
  readonly openedUrls: string[] = [];
  readonly sharedTexts: string[] = [];
  settingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  dismissSystemSheet(): void {}

  setColorScheme(): void {}
}

/** The controllable stand-ins that the preview and the tests share. */
export class FakeDevice {
  readonly network = new FakeNetworkMonitor();
  readonly udpSender = new FakeUdpSender();
  readonly biometrics = new FakeBiometrics();
  readonly clipboard = new FakeClipboard();
  readonly haptics = new FakeHaptics();
  readonly clock = new FakeClock();
  readonly lifecycle = new FakeLifecycle();
  readonly backgroundTask = new FakeBackgroundTask();
  readonly system = new FakeSystemActions();
  readonly uncaughtErrors = new ListenerSet<unknown>();
}
