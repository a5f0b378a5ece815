import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsVisible } from './useIsVisible';

/** Makes VoiceOver read `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  const isVisible = useIsVisible();
  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isVisible, message]);
}
