import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { hasErrorCode } from '../../utils/errors/AppError';
import { describeError } from '../../utils/errors/describeError';
import { AppText, Button, ErrorNotice, Notice, Row, Spinner } from '../ui';
import type { ConversationController } from './useConversation';
import { useDefaultProvider } from './useDefaultProvider';

const UNFINISHED_NOTICES = {
  truncated: {
    tone: 'warning',
    icon: Scissors,
    title: 'The answer was cut off',
    message: 'The model reached its length limit.',
  },
  cancelled: { tone: 'neutral', icon: CircleStop, title: 'Stopped' },
  failed: { tone: 'neutral', icon: Scissors, title: 'The answer didn’t finish' },
} as const;

/** Shows that a request is waiting, or why it has no complete reply. Otherwise renders nothing. */
export function ReplyStatus({ conversation }: { conversation: ConversationController }): ReactNode {
  const { reply, error, isBusy, retryRequest } = conversation;
  const { system } = useServices().platform;
  const [openSettings] = useAsyncAction(() => system.openSettings());
  const navigation = useAppNavigation();
  const provider = useDefaultProvider();
  const retryButton = (
    <Button label="Retry" icon={RotateCw} isCompact onPress={() => retryRequest()} />
  );

  if (isBusy) {
    const hasText = reply?.status === 'streaming' && reply.content !== '';
    return hasText ? null : (
      <Row>
        <Spinner />
        <AppText color="foregroundSecondary">Thinking…</AppText>
      </Row>
    );
  }
  if (hasErrorCode(error, 'providerMissing')) {
    return (
      <Notice tone="info" icon={Sparkles} {...describeError(error)}>
        <Button label="Set up" variant="primary" isCompact onPress={() => retryRequest()} />
      </Notice>
    );
  }
  if (error) {
    const isSettingsProblem = hasErrorCode(
      error,
      'providerUnauthorized',
      'providerNotFound',
      'providerReplyInvalid',
      'httpRequestFailed',
    );
    return (
      <ErrorNotice error={error}>
        {isSettingsProblem && provider && (
          <Button
            label="Edit provider"
            isCompact
            onPress={() => navigation.navigate('ProviderEditor', { providerId: provider.id })}
          />
        )}
        {hasErrorCode(error, 'localNetworkDenied') && (
          <Button label="Open Settings" isCompact onPress={() => openSettings()} />
        )}
        {retryButton}
      </ErrorNotice>
    );
  }
  if (!reply || reply.status === 'complete' || reply.status === 'streaming') {
    return null;
  }
  return <Notice {...UNFINISHED_NOTICES[reply.status]}>{retryButton}</Notice>;
}
