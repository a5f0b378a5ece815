import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  EmptyState,
  ErrorNotice,
  ErrorState,
  Fill,
  LoadingState,
  Row,
  StatusDot,
} from '../../../components/ui';
import { useCopyText } from '../../../hooks/useCopyText';
import {
  LOG_TAIL_LINE_COUNT,
  type ContainerLog,
} from '../../../services/containers/logs/ContainerLog';
import { formatLogText, searchLogLines } from '../../../services/containers/logs/logLine';
import { spacing, TONES, type Tone } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { LogList } from './LogList';
import { PaneFooter, type SearchProps } from './PaneFooter';

/** With the question, this stays below the 12,000 characters at which a request loses its middle. */
const MAX_EXPLAINED_LENGTH = 11_000;

export type FollowStatus = 'following' | 'off' | 'offline' | 'stopped';

const FOLLOW_STATUSES: Record<FollowStatus, { label: string; tone: Tone }> = {
  following: { label: 'Following new lines', tone: 'primary' },
  off: { label: 'Not following', tone: 'neutral' },
  offline: { label: 'Continues when the connection is back', tone: 'warning' },
  stopped: { label: 'The container isn’t running', tone: 'neutral' },
};

function FollowStatusRow({ status }: { status: FollowStatus }): ReactNode {
  const { label, tone } = FOLLOW_STATUSES[status];
  return (
    <Row style={styles.status}>
      <StatusDot tone={tone} isHollow={tone === 'neutral'} />
      <AppText variant="footnote" color={TONES[tone].text}>
        {label}
      </AppText>
    </Row>
  );
}

interface Props extends SearchProps {
  log: ContainerLog;
  followStatus: FollowStatus;
  onRetry(): void;
  onExplain(text: string): void;
}

export function LogPane({ log, followStatus, onRetry, onExplain, ...search }: Props): ReactNode {
  const { lines, error } = useStore(log.store);
  const copyText = useCopyText();
  const query = search.query?.trim() ?? '';
  const matches = useMemo(() => searchLogLines(lines ?? [], query), [lines, query]);
  const countText = formatCount(matches.length, query ? 'matching line' : 'line');
  const isTail = query === '' && matches.length >= LOG_TAIL_LINE_COUNT;

  function renderContent(): ReactNode {
    if (error !== null && !lines?.some(line => line.timestamp !== null)) {
      return <ErrorState error={error} onRetry={onRetry} />;
    }
    if (lines === null) {
      const isOffline = followStatus === 'offline';
      return <LoadingState message={isOffline ? 'Waiting for the connection…' : 'Loading logs…'} />;
    }
    if (lines.length === 0) {
      return (
        <EmptyState
          icon={ScrollText}
          tone="neutral"
          title="No logs yet"
          message="Whatever this container prints will appear here."
        />
      );
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No matching lines"
          message="Try a shorter search. It covers only the lines that have loaded."
        />
      );
    }
    return (
      <>
        <LogList
          key={query}
          lines={matches}
          query={query}
          status={<FollowStatusRow status={error === null ? followStatus : 'off'} />}
        />
        {error !== null && (
          <ErrorNotice error={error} isBanner>
            <Button label="Try again" isCompact onPress={onRetry} />
          </ErrorNotice>
        )}
      </>
    );
  }

  return (
    <>
      <Fill>{renderContent()}</Fill>
      <PaneFooter
        {...search}
        contentName="logs"
        summary={isTail ? `Last ${countText}` : countText}
        canCopy={matches.length > 0}
        onCopy={() => copyText(formatLogText(matches), `Copied ${countText}`)}
      >
        <Button
          label="Explain"
          variant="tinted"
          icon={Sparkles}
          isDisabled={matches.length === 0}
          onPress={() => onExplain(formatLogText(matches, MAX_EXPLAINED_LENGTH))}
        />
      </PaneFooter>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
