import SystemClipboard from '@react-native-clipboard/clipboard';
import type { DeviceSystem } from 'rackside-native';
import { Appearance, AppState, Linking, Share, type AppStateStatus } from 'react-native';
import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type {
  AppActivity,
  AppLifecycle,
  BackgroundTask,
  Clipboard,
  Clock,
  HapticKind,
  Haptics,
  SystemActions,
} from '../types/device';

const FEEDBACK_TYPES_BY_KIND: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  keyPress: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export function createHaptics(): Haptics {
  return { playFeedback: kind => trigger(FEEDBACK_TYPES_BY_KIND[kind]) };
}

export function createClipboard(): Clipboard {
  return {
    getText: () => SystemClipboard.getString(),
    setText: text => SystemClipboard.setString(text),
  };
}

export function createClock(deviceSystem: DeviceSystem): Clock {
  return { getTime: () => Date.now(), getMonotonicTime: () => deviceSystem.getMonotonicTime() };
}

/** The status is `unknown` early in the launch. */
function convertAppState(status: AppStateStatus): AppActivity {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createLifecycle(): AppLifecycle {
  return {
    getActivity: () => convertAppState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', status =>
        listener(convertAppState(status)),
      );
      return () => subscription.remove();
    },
  };
}

export function createBackgroundTask(deviceSystem: DeviceSystem): BackgroundTask {
  let lastTaskId = 0;
  return {
    beginTask(name) {
      const taskId = ++lastTaskId;
      deviceSystem.beginBackgroundTask(taskId, name);
      return () => deviceSystem.endBackgroundTask(taskId);
    },
  };
}

export function createSystemActions(deviceSystem: DeviceSystem): SystemActions {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.share({ message: text });
    },
    dismissSystemSheet: () => deviceSystem.dismissSystemSheet(),
    setColorScheme: colorScheme =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
  };
}
