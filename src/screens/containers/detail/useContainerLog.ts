import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useConnectionState } from '../../../hooks/useConnectionState';
import { useIsInBackground } from '../../../hooks/useIsInBackground';
import { useIsVisible } from '../../../hooks/useIsVisible';
import { ContainerLog } from '../../../services/containers/logs/ContainerLog';
import type { ContainerInfo } from '../../../services/containers/types';
import { useServerContainers } from '../useServerContainers';
import type { FollowStatus } from './LogPane';

interface LogController {
  log: ContainerLog;
  followStatus: FollowStatus;
  shouldFollow: boolean;
  setShouldFollow(shouldFollow: boolean): void;
  retryFollowing(): void;
}

/** Follows the log while it is on screen, and continues after a reconnect or a container restart. */
export function useContainerLog(
  serverId: string,
  { id, state, status }: ContainerInfo,
  isPaneOpen: boolean,
): LogController {
  const { serverContainers, updatedAt } = useServerContainers(serverId);
  const log = useMemo(
    () => new ContainerLog(serverContainers.runRuntime, id),
    [id, serverContainers],
  );
  const hasLoaded = useStore(log.store, ({ lines }) => lines !== null);
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  const isVisible = useIsVisible();
  const isInBackground = useIsInBackground();
  const [shouldFollow, setShouldFollow] = useState(true);
  const canRead = isPaneOpen && isVisible && !isInBackground && isConnected && state !== 'unknown';
  const isActive = canRead && (shouldFollow || !hasLoaded);
  const isRunning = state === 'running' || state === 'restarting';

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    void log.startFollowing();
    return () => log.stopFollowing();
  }, [isActive, log]);

  // `logs --follow` exits when the container does, and a quick restart shows in no refresh.
  const restartKey = isRunning ? updatedAt : status;
  useEffect(() => {
    if (isActive && log.store.getState().error === null) {
      void log.startFollowing();
    }
  }, [isActive, log, restartKey]);

  function getFollowStatus(): FollowStatus {
    if (!isConnected) {
      return 'offline';
    }
    if (!isRunning) {
      return 'stopped';
    }
    return shouldFollow ? 'following' : 'off';
  }

  function retryFollowing(): void {
    setShouldFollow(true);
    void log.startFollowing();
  }

  return { log, followStatus: getFollowStatus(), shouldFollow, setShouldFollow, retryFollowing };
}
