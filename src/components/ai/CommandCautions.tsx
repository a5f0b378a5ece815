import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import type { CommandReview } from '../../services/ai/commandReview';
import { REDACTION_PLACEHOLDER } from '../../services/ai/redaction';
import type { CommandTarget } from '../../types/commandTarget';
import { AppText, Fill, Icon, Row } from '../ui';

function Caution({ icon, message }: { icon: LucideIcon; message: string }): ReactNode {
  return (
    <Row gap={6}>
      <Icon icon={icon} size={15} color="statusWarning" />
      <Fill>
        <AppText variant="detail" color="statusWarning">
          {message}
        </AppText>
      </Fill>
    </Row>
  );
}

/** Says what was changed in a command, and why it cannot run yet. */
export function CommandCautions({
  review,
  target,
}: {
  review: CommandReview;
  target: CommandTarget;
}): ReactNode {
  return (
    <>
      {review.hadHiddenCharacters && (
        <Caution
          icon={EyeOff}
          message="Invisible characters were removed. What you see is what runs."
        />
      )}
      {review.hasRedactionPlaceholder && (
        <Caution
          icon={EyeOff}
          message={`Tap Edit and replace ${REDACTION_PLACEHOLDER} with the real value first.`}
        />
      )}
      {!target.isConnected && (
        <Caution icon={Unplug} message={`${target.serverName} is disconnected right now.`} />
      )}
    </>
  );
}
