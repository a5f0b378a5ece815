import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { RadioRow, ScreenScrollView, Section } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';

const COLOR_SCHEME_OPTIONS = {
  system: { title: 'Match device', icon: SunMoon },
  dark: { title: 'Dark', icon: Moon },
  light: { title: 'Light', icon: Sun },
};

export function useAppearanceSummary(): string {
  const { colorScheme } = useStore(useServices().appearanceSettings.store);
  return COLOR_SCHEME_OPTIONS[colorScheme].title;
}

export function AppearancePane(): ReactNode {
  const { appearanceSettings } = useServices();
  const dialogs = useDialogs();
  const selectedScheme = useStore(appearanceSettings.store, settings => settings.colorScheme);
  return (
    <ScreenScrollView>
      <Section
        title="Colours"
        footer="Terminals have their own theme for dark and for light, under Terminal theme."
      >
        {(['system', 'dark', 'light'] as const).map(colorScheme => (
          <RadioRow
            key={colorScheme}
            {...COLOR_SCHEME_OPTIONS[colorScheme]}
            isChecked={colorScheme === selectedScheme}
            onPress={() =>
              appearanceSettings.updateValues({ colorScheme }).catch(dialogs.showError)
            }
          />
        ))}
      </Section>
    </ScreenScrollView>
  );
}
