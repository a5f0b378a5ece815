import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ConversationHistory } from '../../components/ai/ConversationHistory';
import { ConnectionGate } from '../../components/connection/ConnectionGate';
import { LimitedSupportState } from '../../components/LimitedSupportState';
import { ErrorState, Fill, LoadingState, ScreenScrollView } from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTerminalCommandTarget } from '../../hooks/useTerminalCommandTarget';
import { DiagnoseView } from './DiagnoseView';

export function AiTab({ serverId }: { serverId: string }): ReactNode {
  const { servers, getServerDiagnoses } = useServices();
  const isWindows = useRecord(servers, serverId)?.osFamily === 'windows';
  const connection = useConnectionState(serverId);
  const isConnected = connection?.isOpenedByUser === true && connection.status === 'connected';
  const terminalTarget = useTerminalCommandTarget(serverId);
  const diagnoses = getServerDiagnoses(serverId);
  const { profile, error } = useStore(diagnoses.store);

  useEffect(() => {
    if (isConnected && !isWindows) {
      void diagnoses.loadProfile();
    }
  }, [diagnoses, isConnected, isWindows]);

  function renderContent(): ReactNode {
    if (profile) {
      return (
        <DiagnoseView diagnoses={diagnoses} profile={profile} terminalTarget={terminalTarget} />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={() => diagnoses.loadProfile()} />
    ) : (
      <LoadingState message="Checking what this server runs…" />
    );
  }

  return (
    <>
      <Fill>
        {isWindows ? (
          <LimitedSupportState serverId={serverId} featureName="AI diagnostics" />
        ) : (
          <ConnectionGate serverId={serverId}>{renderContent()}</ConnectionGate>
        )}
      </Fill>
      {/* The history is on the device, so it shows even where DiagnoseView cannot. */}
      {!profile && (
        <ScreenScrollView style={styles.history}>
          <ConversationHistory serverId={serverId} target={terminalTarget} />
        </ScreenScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  history: { flexGrow: 0, maxHeight: '40%' },
});
