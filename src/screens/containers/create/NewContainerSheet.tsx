import { zodResolver } from '@hookform/resolvers/zod';
import Box from 'lucide-react-native/icons/box';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Sheet } from '../../../components/ui';
import { useConnectionState } from '../../../hooks/useConnectionState';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRecord } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import {
  EMPTY_NEW_CONTAINER,
  newContainerSchema,
  type NewContainer,
} from '../../../services/containers/newContainer';
import { CommandPreview } from './CommandPreview';
import { ContainerFields } from './ContainerFields';
import { CreationOutput } from './CreationOutput';
import { useContainerCreation } from './useContainerCreation';

const DISCARD_QUESTION = {
  title: 'Discard this container?',
  message: 'What you entered will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const INTERRUPT_QUESTION = {
  title: 'Stop creating this container?',
  message: 'If the server has already created it, it stays in the list.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep waiting',
  isDestructive: true,
};

interface Props {
  serverId: string;
  onClose(): void;
}

export function NewContainerSheet({ serverId, onClose }: Props): ReactNode {
  const { servers, containers } = useServices();
  const server = useRecord(servers, serverId);
  const dialogs = useDialogs();
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  const { control, handleSubmit, formState } = useForm<NewContainer>({
    defaultValues: EMPTY_NEW_CONTAINER,
    resolver: zodResolver(newContainerSchema),
  });
  const { creation, startCreation, resetCreation } = useContainerCreation(
    containers.getServerContainers(serverId),
  );
  const { status } = creation;
  const isEditing = status === 'idle' || status === 'failed';
  const hasUnsavedInput = formState.isDirty && status !== 'succeeded';

  async function requestClose(): Promise<void> {
    const question = isEditing ? DISCARD_QUESTION : INTERRUPT_QUESTION;
    if (!hasUnsavedInput || (await dialogs.confirmAction(question))) {
      onClose();
    }
  }

  const footer = (
    <>
      {status !== 'idle' && (
        <CreationOutput {...creation} status={status} onDismiss={resetCreation} />
      )}
      {isEditing && (
        <Button
          label={isConnected ? 'Create and start' : 'Waiting for the connection…'}
          variant="primary"
          isDisabled={!isConnected}
          onPress={() => handleSubmit(startCreation)()}
        />
      )}
      {status === 'running' && <Button label="Cancel" onPress={resetCreation} />}
      {status === 'succeeded' && <Button label="Done" variant="primary" onPress={onClose} />}
    </>
  );
  return (
    <Sheet
      title="New container"
      subtitle={`On ${server?.name}`}
      icon={Box}
      footer={footer}
      hasUnsavedInput={hasUnsavedInput}
      onClose={requestClose}
    >
      {isEditing && <ContainerFields control={control} />}
      <CommandPreview serverId={serverId} control={control} />
    </Sheet>
  );
}
