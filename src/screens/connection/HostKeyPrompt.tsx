import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { formatHostKeyType } from '../../components/connection/connectionLabels';
import { AlertCard, AppText, Button } from '../../components/ui';
import { formatAddress } from '../../services/ssh/hostIdentity';
import type { HostKeyRequest, PromptControls } from '../../services/ssh/PromptQueue';
import { FingerprintCard } from './FingerprintCard';

interface Props {
  prompt: HostKeyRequest & PromptControls;
}

function FirstUsePrompt({ prompt: { endpoint, hostKey, submit, cancel } }: Props): ReactNode {
  return (
    <AlertCard
      icon={FingerprintPattern}
      title="Trust this server?"
      message={
        <>
          This is your first connection to{' '}
          <AppText variant="bodyStrong">{formatAddress(endpoint)}</AppText>. Confirm its fingerprint
          before any password or key is sent.
        </>
      }
      buttons={
        <>
          <Button label="Trust and connect" variant="primary" onPress={() => submit([])} />
          <Button label="Cancel" onPress={cancel} />
        </>
      }
    >
      <FingerprintCard hostKey={hostKey} knownHost={null} />
      <AppText variant="footnote" color="foregroundTertiary" isCentered>
        To compare, run this on the server:{'\n'}
        <AppText variant="monospaceSmall" color="foregroundSecondary">
          {`ssh-keygen -lf \\\n/etc/ssh/ssh_host_${formatHostKeyType(hostKey.keyType)}_key.pub`}
        </AppText>
      </AppText>
    </AlertCard>
  );
}

function ChangedKeyPrompt({
  prompt: { endpoint, hostKey, knownHost, submit, cancel },
}: Props): ReactNode {
  return (
    <AlertCard
      icon={ShieldAlert}
      tone="error"
      title="Host key has changed"
      message={
        <>
          The connection to <AppText variant="bodyStrong">{formatAddress(endpoint)}</AppText> is
          blocked. The server may have been rebuilt, or someone may be impersonating it.
        </>
      }
      onDismiss={cancel}
      buttons={
        <>
          <Button label="Don’t connect" variant="primary" onPress={cancel} />
          <Button
            label="Replace saved key"
            variant="destructiveTinted"
            onPress={() => submit([])}
          />
        </>
      }
    >
      <FingerprintCard hostKey={hostKey} knownHost={knownHost} />
      <AppText variant="footnote" color="foregroundTertiary" isCentered>
        Replace it only after checking the new fingerprint with whoever runs this server.
      </AppText>
    </AlertCard>
  );
}

export function HostKeyPrompt({ prompt }: Props): ReactNode {
  return prompt.knownHost ? (
    <ChangedKeyPrompt prompt={prompt} />
  ) : (
    <FirstUsePrompt prompt={prompt} />
  );
}
