import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { truncateName } from '../../../services/servers/fieldSchemas';
import { findJumpServer, listJumpCandidates } from '../../../services/servers/jumpHosts';
import { parseSshDestination } from '../../../services/servers/sshDestination';
import type { EditorForm } from './useServerEditor';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

export interface DestinationInput {
  /** The `-J` value of a pasted command, if no saved server matches it. */
  unmatchedProxyJump: string | null;
  handleChangeText(text: string): void;
  splitTypedText(): void;
}

/** Spreads `user@host:port`, an `ssh://` link or an `ssh` command from the hostname field over the form. */
export function useDestinationInput(form: EditorForm, serverId: string): DestinationInput {
  const { servers } = useServices();
  const [unmatchedProxyJump, setUnmatchedProxyJump] = useState<string | null>(null);

  function selectJumpServer(proxyJump: string): void {
    const jumpServer = findJumpServer(
      proxyJump,
      listJumpCandidates(serverId, servers.listRecords()),
    );
    form.setValue('jumpServerId', jumpServer?.id ?? null, AS_USER_INPUT);
    setUnmatchedProxyJump(jumpServer ? null : proxyJump);
  }

  function splitTypedText(): void {
    const text = form.getValues('hostname');
    const destination = parseSshDestination(text);
    if (!destination || destination.hostname === text.trim().toLowerCase()) {
      return;
    }
    const { hostname, port, username, proxyJump } = destination;
    form.setValue('hostname', hostname, AS_USER_INPUT);
    if (port !== undefined) {
      form.setValue('port', port, AS_USER_INPUT);
    }
    if (username !== undefined) {
      form.setValue('username', username, AS_USER_INPUT);
    }
    if (proxyJump !== undefined) {
      selectJumpServer(proxyJump);
    }
    if (form.getValues('name') === '') {
      form.setValue('name', truncateName(hostname), AS_USER_INPUT);
    }
  }

  function handleChangeText(text: string): void {
    // TextInput has no paste event. Typed text is split on blur, because it is incomplete until then.
    const isPaste = text.length > form.getValues('hostname').length + 1;
    form.setValue('hostname', text, {
      shouldDirty: true,
      shouldValidate: form.getFieldState('hostname').invalid,
    });
    if (isPaste) {
      splitTypedText();
    }
  }

  return { unmatchedProxyJump, handleChangeText, splitTypedText };
}
