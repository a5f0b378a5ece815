import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useConnectionActions } from '../../components/connection/useConnectionActions';
import { Button, ErrorNotice, Notice } from '../../components/ui';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useServices } from '../../hooks/useServices';
import { isOutsideWindow, type MetricSchedule } from '../../services/metrics/schedule';
import type { SamplerState } from '../../services/metrics/ServerSampler';

interface Props {
  schedule: MetricSchedule;
  sampler: SamplerState;
  onIgnoreWindow(): void;
}

/** Says why no samples arrive. A lost connection has the server screen's own banner. */
export function SamplingNotice({ schedule, sampler, onIgnoreWindow }: Props): ReactNode {
  const { serverId, windowStart, windowEnd } = schedule;
  const { metricScheduler, platform } = useServices();
  const connection = useConnectionState(serverId);
  const { reconnect } = useConnectionActions(serverId);

  if (connection?.status === 'failed') {
    return (
      <ErrorNotice error={connection.error}>
        <Button label="Try again" isCompact onPress={reconnect} />
      </ErrorNotice>
    );
  }
  if (connection?.status !== 'connected') {
    return null;
  }
  if (sampler.error) {
    return (
      <ErrorNotice error={sampler.error}>
        <Button
          label="Try again"
          isCompact
          onPress={() => metricScheduler.getSampler(serverId).restartSampling()}
        />
      </ErrorNotice>
    );
  }
  if (sampler.status === 'stopped' && isOutsideWindow(schedule, platform.clock.getTime())) {
    return (
      <Notice
        tone="info"
        icon={CalendarClock}
        title={`Paused until ${windowStart}`}
        message={`Your schedule captures metrics from ${windowStart} to ${windowEnd}.`}
      >
        <Button label="Go live now" isCompact onPress={onIgnoreWindow} />
      </Notice>
    );
  }
  return null;
}
