import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { PromptComposer } from '../../../components/ai/PromptComposer';
import { useConversationSession } from '../../../components/ai/useConversation';
import { useLayout } from '../../../hooks/useLayout';
import type { Diagnosis } from '../../../services/diagnose/Diagnosis';

interface Props {
  diagnosis: Diagnosis;
  style: StyleProp<ViewStyle>;
  onFollowUp(): void;
}

/** Renders nothing until the probe output has been sent. */
export function FollowUpComposer({ diagnosis, style, onFollowUp }: Props): ReactNode {
  const { messages, isBusy, sendMessage, stopReply } = useConversationSession(diagnosis.session);
  const { isCompact } = useLayout();

  function sendFollowUp(text: string): Promise<boolean> {
    onFollowUp();
    return sendMessage({ text });
  }

  if (messages.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      <PromptComposer
        placeholder={isCompact ? 'Ask a follow-up…' : 'Ask about these findings…'}
        icon={Sparkles}
        isBusy={isBusy}
        onSend={sendFollowUp}
        onStop={stopReply}
      />
    </View>
  );
}
