import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../../hooks/useServices';
import type { RouteParams } from '../../../navigation/routes';
import {
  applyServerFields,
  createServerDraft,
  createServerForm,
  createServerFormSchema,
  type ServerFields,
  type ServerForm,
} from '../../../services/servers/serverForm';
import type { Server } from '../../../types/server';
import { useDestinationInput, type DestinationInput } from './useDestinationInput';

export type EditorForm = UseFormReturn<ServerForm, unknown, ServerFields>;

export interface ServerEditor {
  form: EditorForm;
  /** The server as it was when the editor opened. A new one is blank, and has its final ID. */
  initialServer: Server;
  isNew: boolean;
  destinationInput: DestinationInput;
  /** Resolves the unsaved server that the form describes. If it is invalid, shows why and resolves null. */
  buildServer(): Promise<Server | null>;
}

export function useServerEditor({
  serverId,
  isDuplicate,
}: RouteParams['ServerEditor']): ServerEditor {
  const services = useServices();
  const [initialServer] = useState(() => {
    const savedServer = serverId ? services.servers.findRecord(serverId) : undefined;
    return savedServer && !isDuplicate ? savedServer : createServerDraft(services, savedServer);
  });
  const [schema] = useState(() => createServerFormSchema(initialServer.id, services));
  const form = useForm<ServerForm, unknown, ServerFields>({
    defaultValues: createServerForm(initialServer),
    resolver: zodResolver(schema),
    mode: 'onTouched',
  });
  const destinationInput = useDestinationInput(form, initialServer.id);

  async function buildServer(): Promise<Server | null> {
    // A tap on a button leaves the hostname field focused, so its blur handler has not run.
    destinationInput.splitTypedText();
    let server: Server | null = null;
    await form.handleSubmit(async fields => {
      server = await applyServerFields(services, initialServer, fields);
    })();
    return server;
  }

  return {
    form,
    initialServer,
    isNew: initialServer.id !== serverId,
    destinationInput,
    buildServer,
  };
}
