import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_OUTGOING_LENGTH } from '../../services/ai/conversation/outgoingText';
import type { SentRequest } from '../../services/ai/conversation/sentRequest';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { AppText, Icon, Row, Sheet } from '../ui';

const ROLE_LABELS = { user: 'You', assistant: 'Earlier answer' };

export function describeRedactions(redactionCount: number): string {
  return redactionCount === 0
    ? 'No secrets found'
    : `${formatCount(redactionCount, 'secret')} hidden`;
}

function SentText({ label, text }: { label: string; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <AppText variant="caption" color="foregroundTertiary">
        {label}
      </AppText>
      <AppText variant="monospaceSmall" selectable>
        {text}
      </AppText>
    </View>
  );
}

export function RedactionSummary({ request }: { request: SentRequest }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={6}>
      <Icon icon={EyeOff} size={16} />
      <AppText variant="detail" color="foregroundSecondary" style={styles.summary}>
        {describeRedactions(request.redactionCount)}
        {request.isTruncated && ` · Shortened to ${formatCount(MAX_OUTGOING_LENGTH, 'character')}`}
      </AppText>
    </Row>
  );
}

/** The exact text of a request. The user's own part comes first. */
export function SentRequestView({ request }: { request: SentRequest }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.messages}>
      {request.prompt.messages.map(({ role, content }, index) => (
        <SentText key={index} label={ROLE_LABELS[role]} text={content} />
      ))}
      <SentText label="Rackside’s instructions" text={request.prompt.systemPrompt} />
    </View>
  );
}

export function SentRequestSheet({
  request,
  onClose,
}: {
  request: SentRequest;
  onClose(): void;
}): ReactNode {
  const { label, model, origin } = request.recipient;
  return (
    <Sheet
      title="What was sent"
      subtitle={`${label} · ${model} · ${origin}`}
      icon={CloudUpload}
      onClose={onClose}
    >
      <RedactionSummary request={request} />
      <SentRequestView request={request} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { flexShrink: 1 },
  messages: { gap: spacing.sm },
  message: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
}));
