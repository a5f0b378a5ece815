import { useStore } from 'zustand';
import { useMetricSummary } from '../../../hooks/useMetricSummary';
import { useRecord } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { buildCardContent, type CardContent } from './cardContent';
import type { ServerEntry } from './useServerFilters';
import { useCurrentTime } from '../../../hooks/useCurrentTime';

/** "Last seen" shows minutes. */
const TIME_REFRESH_INTERVAL_MS = 60_000;

export function useCardContent({ server, status }: ServerEntry): CardContent {
  const { servers, serverFacts, lastSeenTimes } = useServices();
  const summary = useMetricSummary(server.id);
  const osName = useStore(serverFacts.store, state => state.factsByServerId[server.id]?.osName);
  const jumpServerName = useRecord(servers, server.jumpServerId)?.name;
  const currentTime = useCurrentTime(TIME_REFRESH_INTERVAL_MS);
  const lastSeenAt = lastSeenTimes.findTime(server.id);
  return buildCardContent({
    server,
    status,
    summary,
    osName,
    jumpServerName,
    lastSeenAt,
    currentTime,
  });
}
