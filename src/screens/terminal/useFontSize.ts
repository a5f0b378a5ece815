import { useMemo } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { clampFontSize } from '../../services/terminalThemes/terminalSettings';

interface FontSizeSetting {
  getFontSize(): number;
  /** Rounds `fontSize` to the nearest allowed size. */
  setFontSize(fontSize: number): void;
}

export function useFontSize(): FontSizeSetting {
  const { terminalSettings } = useServices();
  const { showError } = useDialogs();
  return useMemo(() => {
    const getFontSize = (): number => terminalSettings.getValues().fontSize;
    function setFontSize(requestedSize: number): void {
      const fontSize = clampFontSize(requestedSize);
      if (fontSize !== getFontSize()) {
        terminalSettings.updateValues({ fontSize }).catch(showError);
      }
    }
    return { getFontSize, setFontSize };
  }, [showError, terminalSettings]);
}
