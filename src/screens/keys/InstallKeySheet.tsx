import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { Button, ErrorNotice, Notice, Sheet } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useServices } from '../../hooks/useServices';
import { isKeyUsedByServer } from '../../services/keys/keyUsage';
import type { Server } from '../../types/server';
import type { SshKey } from '../../types/sshKey';
import { hasErrorCode } from '../../utils/errors/AppError';
import { InstallServerList } from './InstallServerList';
import { InstallSteps } from './InstallSteps';
import { useKeyInstallation, type Installation } from './useKeyInstallation';

interface Props {
  sshKey: SshKey;
  onClose(): void;
}

function describeNextStep(server: Server, sshKey: SshKey): string {
  if (isKeyUsedByServer(sshKey.id, server)) {
    return `${server.name} already logs in with it.`;
  }
  const question = `Log in to ${server.name} with it from now on?`;
  return server.secretEnc === null
    ? question
    : `${question} Rackside then forgets the saved password.`;
}

function InstallFailure({ error }: { error: unknown }): ReactNode {
  const { system } = useServices().platform;
  const [openSettings] = useAsyncAction(() => system.openSettings());
  return (
    <ErrorNotice error={error}>
      {hasErrorCode(error, 'localNetworkDenied') && (
        <Button label="Open Settings" isCompact onPress={openSettings} />
      )}
    </ErrorNotice>
  );
}

export function InstallKeySheet({ sshKey, onClose }: Props): ReactNode {
  const { keyInstaller } = useServices();
  const dialogs = useDialogs();
  const { installation, startInstallation, cancelInstallation } = useKeyInstallation(sshKey);
  const headerProps = { title: 'Install on server', icon: HardDriveUpload, onClose };

  const [switchServer, isSwitching] = useAsyncAction(async (server: Server) => {
    await keyInstaller.switchServerToKey(server.id, sshKey.id);
    dialogs.showToast(`${server.name} now uses this key`);
    onClose();
  });

  function renderButtons({ status, server }: Installation): ReactNode {
    if (status === 'running') {
      return <Button label="Cancel" onPress={cancelInstallation} />;
    }
    if (status === 'failed') {
      return (
        <>
          <Button
            label="Try again"
            variant="primary"
            icon={RotateCw}
            onPress={() => startInstallation(server)}
          />
          <Button label="Choose another server" onPress={cancelInstallation} />
        </>
      );
    }
    if (isKeyUsedByServer(sshKey.id, server)) {
      return <Button label="Done" variant="primary" onPress={onClose} />;
    }
    return (
      <>
        <Button
          label="Use this key"
          variant="primary"
          isLoading={isSwitching}
          onPress={() => switchServer(server)}
        />
        <Button label="Keep current login" onPress={onClose} />
      </>
    );
  }

  if (installation === null) {
    return (
      <Sheet {...headerProps} subtitle={`Choose where to add “${sshKey.label}”.`} hasOwnList>
        <InstallServerList keyId={sshKey.id} onSelect={startInstallation} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...headerProps}
      subtitle={`“${sshKey.label}” on ${installation.server.name}`}
      footer={renderButtons(installation)}
    >
      <InstallSteps currentStep={installation.step} currentStatus={installation.status} />
      {installation.status === 'failed' && <InstallFailure error={installation.error} />}
      {installation.status === 'done' && (
        <Notice
          tone="primary"
          icon={CircleCheck}
          title={
            installation.wasAlreadyInstalled
              ? 'The key was already there, and it works'
              : 'The key is installed, and it works'
          }
          message={describeNextStep(installation.server, sshKey)}
        />
      )}
    </Sheet>
  );
}
