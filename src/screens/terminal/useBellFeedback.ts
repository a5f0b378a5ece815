import { useEffect } from 'react';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import type { TerminalEmulator } from '../../services/terminal/emulator/TerminalEmulator';

/** A binary file rings the bell thousands of times. */
const MIN_BELL_INTERVAL_MS = 500;

/** Plays the bell of a visible terminal as a haptic. */
export function useBellFeedback(emulator: TerminalEmulator): void {
  const { haptics, clock } = useServices().platform;
  const isVisible = useIsVisible();

  useEffect(() => {
    let lastBellTime = -Infinity;
    const subscription = emulator.xterm.onBell(() => {
      const currentTime = clock.getMonotonicTime();
      if (isVisible && currentTime - lastBellTime >= MIN_BELL_INTERVAL_MS) {
        lastBellTime = currentTime;
        haptics.playFeedback('warning');
      }
    });
    return () => subscription.dispose();
  }, [clock, emulator, haptics, isVisible]);
}
