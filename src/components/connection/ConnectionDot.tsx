import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useConnectionState } from '../../hooks/useConnectionState';
import { StatusDot } from '../ui';
import { STATUS_APPEARANCES } from './connectionLabels';

export function ConnectionDot({ serverId }: { serverId: string }): ReactNode {
  const state = useConnectionState(serverId);
  const appearance = state && STATUS_APPEARANCES[state.status];
  return (
    <View accessible role="img" aria-label={appearance?.label ?? 'Not connected'}>
      <StatusDot tone={appearance?.tone ?? 'neutral'} isHollow={!state} />
    </View>
  );
}
