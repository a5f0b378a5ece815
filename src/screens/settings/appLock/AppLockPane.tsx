import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { RadioRow, ListRow, ScreenScrollView, Section, ToggleRow } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { formatCount } from '../../../utils/format';
import { useBiometry } from '../../lock/useBiometry';
import { PasscodeSheet, type PasscodeTask } from './PasscodeSheet';

const TIMEOUT_CHOICES_SEC = [0, 60, 300, 900, 3600];

function formatTimeout(timeoutSec: number): string {
  if (timeoutSec === 0) {
    return 'Immediately';
  }
  return timeoutSec < 3600
    ? `After ${formatCount(timeoutSec / 60, 'minute')}`
    : `After ${formatCount(timeoutSec / 3600, 'hour')}`;
}

export function useAppLockSummary(): string {
  const { passcodeHash, timeoutSec } = useStore(useServices().appLock.settings.store);
  return passcodeHash ? `On · ${formatTimeout(timeoutSec).toLowerCase()}` : 'Off';
}

export function AppLockPane(): ReactNode {
  const { settings } = useServices().appLock;
  const dialogs = useDialogs();
  const biometry = useBiometry();
  const values = useStore(settings.store);
  const isEnabled = values.passcodeHash !== null;
  const [passcodeTask, setPasscodeTask] = useState<PasscodeTask | null>(null);
  return (
    <>
      <ScreenScrollView>
        <Section
          title="Passcode"
          footer="The passcode stays on this device. If you forget it, you have to erase Rackside’s data here to get back in."
        >
          <ToggleRow
            title="Lock Rackside"
            subtitle="At launch, and when you come back"
            icon={LockKeyhole}
            isOn={isEnabled}
            onChange={isOn => setPasscodeTask(isOn ? 'set' : 'turnOff')}
          />
          {isEnabled && biometry && (
            <ToggleRow
              title={`Unlock with ${biometry.name}`}
              icon={biometry.icon}
              isOn={values.usesBiometrics}
              onChange={usesBiometrics =>
                settings.updateValues({ usesBiometrics }).catch(dialogs.showError)
              }
            />
          )}
          {isEnabled && (
            <ListRow
              title="Change passcode"
              icon={RectangleEllipsis}
              onPress={() => setPasscodeTask('change')}
            />
          )}
        </Section>
        {isEnabled && (
          <Section title="Lock when you leave the app">
            {TIMEOUT_CHOICES_SEC.map(timeoutSec => (
              <RadioRow
                key={timeoutSec}
                title={formatTimeout(timeoutSec)}
                isChecked={timeoutSec === values.timeoutSec}
                onPress={() => settings.updateValues({ timeoutSec }).catch(dialogs.showError)}
              />
            ))}
          </Section>
        )}
      </ScreenScrollView>
      {passcodeTask && <PasscodeSheet task={passcodeTask} onClose={() => setPasscodeTask(null)} />}
    </>
  );
}
