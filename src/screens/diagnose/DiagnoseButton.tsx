import Square from 'lucide-react-native/icons/square';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PrivacyNotice } from '../../components/ai/PrivacyNotice';
import { Button } from '../../components/ui';
import { spacing } from '../../theme';
import { useDiagnosis, type DiagnosisProps } from './useDiagnosis';

/** Starts or stops the probes, below the notice that says where their output goes. */
export function DiagnoseButton({ diagnosis, prompts }: DiagnosisProps): ReactNode {
  const { phase, canStartProbes } = useDiagnosis(diagnosis);
  const sentRequest = useStore(diagnosis.session.store, state => state.sentRequest);
  return (
    <View style={styles.column}>
      <PrivacyNotice
        sentRequest={sentRequest}
        prefix="Probe output leaves this device and goes to"
      />
      {phase === 'probing' ? (
        <Button
          label="Stop probes"
          icon={Square}
          isIconFilled
          onPress={() => diagnosis.stopProbes()}
        />
      ) : (
        <Button
          label={phase === 'idle' ? 'Diagnose' : 'Diagnose again'}
          variant={phase === 'idle' ? 'primary' : 'secondary'}
          icon={Stethoscope}
          isDisabled={!canStartProbes}
          onPress={() => diagnosis.runDiagnosis(prompts)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
