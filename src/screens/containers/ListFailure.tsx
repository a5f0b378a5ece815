import Lock from 'lucide-react-native/icons/lock';
import PackageX from 'lucide-react-native/icons/package-x';
import PowerOff from 'lucide-react-native/icons/power-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import { Button, EmptyState, ErrorState } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenServer } from '../../hooks/useOpenServer';
import { RUNTIME_LABELS } from '../../services/containers/runtimeCommands';
import { hasErrorCode } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import { useServerContainers } from './useServerContainers';

/** Replaces a list that has never loaded. */
export function ListFailure({ serverId }: { serverId: string }): ReactNode {
  const { serverContainers, error, usesSudo, runtime, installedRuntimes } =
    useServerContainers(serverId);
  const openServer = useOpenServer();
  const [refreshList, isRefreshing] = useAsyncAction(() => serverContainers.refreshList());
  const otherRuntime = installedRuntimes.find(candidate => candidate !== runtime);
  const canUseSudo = hasErrorCode(error, 'containerPermissionDenied') && !usesSudo;

  const buttons = (
    <>
      {canUseSudo && (
        <Button
          label="Use sudo"
          variant="primary"
          icon={ShieldCheck}
          onPress={() => serverContainers.changeAccess({ usesSudo: true })}
        />
      )}
      <Button
        label="Check again"
        variant={canUseSudo ? 'secondary' : 'primary'}
        icon={RotateCw}
        isLoading={isRefreshing}
        onPress={() => refreshList()}
      />
      {otherRuntime && (
        <Button
          label={`Use ${RUNTIME_LABELS[otherRuntime.name]} instead`}
          onPress={() => serverContainers.changeAccess({ preferredRuntimeName: otherRuntime.name })}
        />
      )}
      {!canUseSudo && (
        <Button
          label="Open terminal"
          icon={SquareTerminal}
          onPress={() => openServer(serverId, 'terminal')}
        />
      )}
    </>
  );

  const stateProps = { ...describeError(error), children: buttons };
  if (hasErrorCode(error, 'containerRuntimeMissing')) {
    return <EmptyState icon={PackageX} tone="neutral" {...stateProps} />;
  }
  if (hasErrorCode(error, 'containerDaemonStopped')) {
    return <EmptyState icon={PowerOff} tone="error" {...stateProps} />;
  }
  if (hasErrorCode(error, 'containerPermissionDenied')) {
    return <EmptyState icon={Lock} tone="warning" {...stateProps} />;
  }
  return <ErrorState error={error}>{buttons}</ErrorState>;
}
