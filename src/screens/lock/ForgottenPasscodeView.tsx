import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Button, EmptyState, ErrorState } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRestartApp } from '../../hooks/useRestartApp';
import { useServices } from '../../hooks/useServices';

export function ForgottenPasscodeView({ onCancel }: { onCancel(): void }): ReactNode {
  const { appLock } = useServices();
  const restartApp = useRestartApp();
  const [error, setError] = useState<unknown>(null);
  const [eraseData, isErasing] = useAsyncAction(
    () => appLock.requestReset().then(restartApp),
    setError,
  );
  const cancelButton = <Button label="Cancel" onPress={onCancel} />;

  if (error !== null) {
    return (
      <ErrorState error={error} onRetry={() => setError(null)}>
        {cancelButton}
      </ErrorState>
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title="Erase Rackside’s data?"
      message="Removing the lock erases the servers, keys, snippets and unsaved edits on this device. Only what is in iCloud or in a backup file can be restored."
    >
      <Button
        label="Erase and remove lock"
        variant="destructive"
        isLoading={isErasing}
        onPress={eraseData}
      />
      {cancelButton}
    </EmptyState>
  );
}
