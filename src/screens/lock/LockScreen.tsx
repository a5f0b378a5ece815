import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppLogo } from '../../components/AppLogo';
import { AppText, Button, Screen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { ForgottenPasscodeView } from './ForgottenPasscodeView';
import { PasscodePad } from './PasscodePad';
import { useBiometry } from './useBiometry';

function UnlockView({ onForgotPasscode }: { onForgotPasscode(): void }): ReactNode {
  const { appLock } = useServices();
  const biometry = useBiometry();
  const usesBiometrics = useStore(appLock.settings.store, settings => settings.usesBiometrics);
  const biometricAction =
    biometry && usesBiometrics
      ? {
          label: `Unlock with ${biometry.name}`,
          icon: biometry.icon,
          onPress: () => appLock.unlockWithBiometrics(),
        }
      : undefined;

  async function submitPasscode(passcode: string): Promise<string | null> {
    const isUnlocked = await appLock.unlockWithPasscode(passcode);
    return isUnlocked
      ? null
      : formatCount(appLock.settings.getValues().failedAttemptCount, 'wrong passcode');
  }

  const header = (
    <View style={styles.header}>
      <AppLogo size={64} />
      <AppText role="heading" variant="heading">
        Rackside is locked
      </AppText>
    </View>
  );
  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <PasscodePad
        header={header}
        prompt="Enter your passcode"
        cornerAction={biometricAction}
        submitPasscode={submitPasscode}
      />
      <Button label="Forgot passcode?" variant="plain" isCompact onPress={onForgotPasscode} />
    </ScrollView>
  );
}

export function LockScreen(): ReactNode {
  const { appLock } = useServices();
  const isInForeground = useStore(appLock.store, state => state.backgroundedAt === null);
  const [isPasscodeForgotten, setIsPasscodeForgotten] = useState(false);

  useEffect(() => {
    if (isInForeground) {
      void appLock.unlockWithBiometrics();
    }
  }, [appLock, isInForeground]);

  return (
    <Screen titleBar={null}>
      {isPasscodeForgotten ? (
        <ForgottenPasscodeView onCancel={() => setIsPasscodeForgotten(false)} />
      ) : (
        <UnlockView onForgotPasscode={() => setIsPasscodeForgotten(true)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  header: { alignItems: 'center', gap: spacing.lg },
});
