import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, Row, Section, StatusBadge } from '../../../components/ui';
import { ITEM_TIMEOUT_MS, MAX_CONCURRENT_SERVERS } from '../../../services/batch/batchRuns';
import type { Server } from '../../../types/server';
import type { Snippet } from '../../../types/snippet';
import { formatCount, formatDuration } from '../../../utils/format';

export function TargetSummary({
  servers,
  snippets,
}: {
  servers: Server[];
  snippets: Snippet[];
}): ReactNode {
  const windowsNames = servers
    .filter(server => server.osFamily === 'windows')
    .map(server => server.name);
  const hasUnsupportedSnippet =
    windowsNames.length > 0 && snippets.some(snippet => snippet.language !== 'powershell');
  return (
    <Section
      title={`Runs on ${formatCount(servers.length, 'server')}`}
      footer={`Up to ${MAX_CONCURRENT_SERVERS} servers at a time, and ${formatDuration(ITEM_TIMEOUT_MS)} per snippet.`}
      isForm
    >
      <Row gap={6} style={styles.names}>
        {servers.map(({ id, name }) => (
          <StatusBadge key={id} tone="neutral" label={name} style={styles.name} />
        ))}
      </Row>
      {hasUnsupportedSnippet && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Windows runs only PowerShell"
          message={`Other snippets will fail on ${windowsNames.join(', ')}.`}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  names: { flexWrap: 'wrap' },
  name: { maxWidth: '100%' },
});
