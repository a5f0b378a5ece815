import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SentRequest } from '../../services/ai/conversation/sentRequest';
import { textVariants, TOUCH_TARGET } from '../../theme';
import { AppText, Icon, Row, Touchable } from '../ui';
import { SentRequestSheet } from './SentRequestView';
import { useDefaultProvider } from './useDefaultProvider';

/** Mostly below the line, so that it takes no touches from buttons above. */
const HIT_SLOP = { top: 10, bottom: TOUCH_TARGET - textVariants.footnote.lineHeight - 10 };

interface Props {
  sentRequest: SentRequest | null;
  /** The sentence up to the provider's name. */
  prefix?: string;
}

/** Names the provider that receives requests, and opens the exact text of the last one. */
export function PrivacyNotice({
  sentRequest,
  prefix = 'Requests leave this device and go to',
}: Props): ReactNode {
  const defaultProvider = useDefaultProvider();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lastLabel = sentRequest?.recipient.label;
  const nextLabel = defaultProvider?.label ?? lastLabel ?? 'your AI provider';
  const notice = (
    <Row gap={6} style={styles.notice}>
      <Icon icon={CloudUpload} size={15} color="foregroundTertiary" />
      <AppText variant="footnote" color="foregroundTertiary" style={styles.sentence}>
        {prefix} {nextLabel}
        {sentRequest && lastLabel !== nextLabel && `. The last request went to ${lastLabel}`}
        {sentRequest && ' · '}
        {sentRequest && (
          <AppText variant="footnoteStrong" color="primary">
            View what was sent
          </AppText>
        )}
      </AppText>
    </Row>
  );
  if (!sentRequest) {
    return notice;
  }
  return (
    <>
      <Touchable hitSlop={HIT_SLOP} onPress={() => setIsSheetOpen(true)}>
        {notice}
      </Touchable>
      {isSheetOpen && (
        <SentRequestSheet request={sentRequest} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start' },
  sentence: { flex: 1 },
});
