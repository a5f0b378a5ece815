import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { groupContainers, type ContainerGroup } from '../../../services/containers/containerGroups';
import { findStats } from '../../../services/containers/containerStats';
import type { ContainerInfo } from '../../../services/containers/types';
import { useTheme } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';
import { useContainerActions } from '../useContainerActions';
import { useServerContainers } from '../useServerContainers';
import { ContainerRow } from './ContainerRow';
import { GroupHeader } from './GroupHeader';
import type { RowLayout } from './rowLayout';

type ListItem =
  | { type: 'group'; key: string; group: ContainerGroup; isCollapsed: boolean }
  | { type: 'container'; key: string; container: ContainerInfo };

/** Otherwise a container that appears above the first one would push the list away from its top. */
const FIXED_SCROLL_OFFSET = { disabled: true };

function buildListItems(containers: ContainerInfo[], collapsedKeys: string[]): ListItem[] {
  const groups = groupContainers(containers);
  const hasProjects = groups.some(group => group.composeProject !== null);
  return groups.flatMap((group): ListItem[] => {
    const key = `group:${group.composeProject ?? ''}`;
    const isCollapsed = collapsedKeys.includes(key);
    const rows = group.containers.map((container): ListItem => ({
      type: 'container',
      key: container.id,
      container,
    }));
    return hasProjects
      ? [{ type: 'group', key, group, isCollapsed }, ...(isCollapsed ? [] : rows)]
      : rows;
  });
}

interface Props {
  serverId: string;
  containers: ContainerInfo[];
  layout: RowLayout;
  selectedId?: string;
  onOpen(container: ContainerInfo): void;
}

export function ContainerList({
  serverId,
  containers,
  layout,
  selectedId,
  onOpen,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { serverContainers, statsById, pendingActionsById } = useServerContainers(serverId);
  const actions = useContainerActions(serverId);
  const [refreshList, isRefreshing] = useAsyncAction(() => serverContainers.refreshList());
  const [collapsedKeys, setCollapsedKeys] = useState<string[]>([]);
  const items = useMemo(
    () => buildListItems(containers, collapsedKeys),
    [collapsedKeys, containers],
  );

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'group') {
      return (
        <GroupHeader
          group={item.group}
          isCollapsed={item.isCollapsed}
          onToggle={() => setCollapsedKeys(keys => toggleItem(keys, item.key))}
        />
      );
    }
    const { container } = item;
    return (
      <ContainerRow
        container={container}
        stats={findStats(statsById, container)}
        pendingAction={pendingActionsById[container.id]}
        layout={layout}
        isSelected={container.id === selectedId}
        actions={actions}
        onOpen={onOpen}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.foregroundSecondary}
        />
      }
    />
  );
}
