export type Unsubscribe = () => void;

export interface NetworkState {
  /** Whether any network is attached. A LAN without internet access counts. */
  isConnected: boolean;
  isWifi: boolean;
  ipAddress: string | null;
  subnetMask: string | null;
}

export interface NetworkMonitor {
  /** Returns the same object until the state changes. */
  getState(): NetworkState;
  subscribe(listener: () => void): Unsubscribe;
  /** Resolves true if iOS blocks the endpoint because local network access is denied. */
  checkLocalNetworkDenied(hostname: string, port: number): Promise<boolean>;
}

export interface UdpSender {
  sendBroadcast(bytes: Uint8Array, address: string, port: number): Promise<void>;
}

export type BiometryType = 'faceId' | 'touchId';

export interface Biometrics {
  /** Resolves null if biometrics are absent, not enrolled or denied. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Resolves false on cancellation and on failure. */
  verifyBiometrics(reason: string): Promise<boolean>;
  /** Accepts biometrics or the device passcode. `unavailable` means that the device has neither. */
  verifyDeviceOwner(reason: string): Promise<'verified' | 'rejected' | 'unavailable'>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export type HapticKind = 'keyPress' | 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  playFeedback(kind: HapticKind): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getTime(): number;
  /** Milliseconds since boot, sleep included. The user cannot change this clock. */
  getMonotonicTime(): number;
}

export type AppActivity = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getActivity(): AppActivity;
  subscribe(listener: (activity: AppActivity) => void): Unsubscribe;
}

export interface BackgroundTask {
  /** Asks iOS to delay suspension, by about 30 s at most. Returns the function that ends the task. */
  beginTask(name: string): () => void;
}

export type ColorSchemeSetting = 'system' | 'dark' | 'light';

export interface SystemActions {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in Settings. */
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Cancels an open share sheet or file picker, which iOS draws above the whole app. */
  dismissSystemSheet(): void;
  /** Sets the appearance of what iOS draws for the app: the keyboard, its sheets and its menus. */
  setColorScheme(colorScheme: ColorSchemeSetting): void;
}

export interface UncaughtErrors {
  subscribe(listener: (error: unknown) => void): Unsubscribe;
}
