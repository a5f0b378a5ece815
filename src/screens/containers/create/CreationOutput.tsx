import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Icon, IconButton, Row, Spinner } from '../../../components/ui';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { radius, spacing, TONES, TOUCH_TARGET, useTheme } from '../../../theme';
import { describeError } from '../../../utils/errors/describeError';
import type { Creation } from './useContainerCreation';

const STATUS_STYLES = {
  running: { title: 'Creating the container…', tone: 'neutral', icon: null },
  succeeded: { title: 'Container created', tone: 'primary', icon: CircleCheck },
  failed: { title: 'Couldn’t run the container', tone: 'error', icon: CircleX },
} as const;

interface Props extends Creation {
  status: keyof typeof STATUS_STYLES;
  onDismiss(): void;
}

/** The progress and the output of the command, scrolled to its newest line. */
export function CreationOutput({ status, output, error, onDismiss }: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const { title, tone, icon } = STATUS_STYLES[status];
  const backgroundColor = useTheme().colors[TONES[tone].tint];
  const text = `${output}\n${error === null ? '' : describeError(error).message}`.trim();
  useAnnouncement(title);
  return (
    <View style={[styles.box, { backgroundColor }]}>
      <Row style={styles.header}>
        {icon ? <Icon icon={icon} color={TONES[tone].text} /> : <Spinner />}
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {status === 'failed' && (
          <IconButton icon={X} accessibilityLabel="Hide error" onPress={onDismiss} />
        )}
      </Row>
      {text !== '' && (
        <ScrollView
          ref={scrollView}
          onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
          style={status === 'failed' ? styles.outputBelowForm : styles.output}
        >
          <AppText variant="monospaceSmall" selectable style={styles.outputText}>
            {text}
          </AppText>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.field },
  header: { minHeight: TOUCH_TARGET, paddingLeft: spacing.md },
  title: { flex: 1 },
  output: { maxHeight: 192 },
  outputBelowForm: { maxHeight: 84 },
  outputText: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
