import Box from 'lucide-react-native/icons/box';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Fill,
  IconButton,
  Notice,
  Row,
  SearchField,
  Separator,
} from '../../../components/ui';
import { useConnectionState } from '../../../hooks/useConnectionState';
import { useLayout } from '../../../hooks/useLayout';
import { useMeasuredWidth } from '../../../hooks/useMeasuredWidth';
import { searchContainers } from '../../../services/containers/containerGroups';
import type { ContainerInfo } from '../../../services/containers/types';
import { spacing } from '../../../theme';
import { hasErrorCode } from '../../../utils/errors/AppError';
import { describeError } from '../../../utils/errors/describeError';
import { ContainerSheet } from '../detail/ContainerSheet';
import { ContainerList } from './ContainerList';
import { ListFooter } from './ListFooter';
import { getRowLayout } from './rowLayout';
import { TableHeader } from './TableHeader';

/** A container that is removed while its sheet is open keeps its logs on screen. */
function findCurrentVersion(containers: ContainerInfo[], opened: ContainerInfo): ContainerInfo {
  const current = containers.find(({ id }) => id === opened.id);
  return current ?? { ...opened, state: 'unknown', status: 'Removed', health: null, ports: [] };
}

interface Props {
  serverId: string;
  containers: ContainerInfo[];
  /** Why the last refresh failed, or null. */
  error: unknown;
  onCreate(): void;
}

export function ContainerBrowser({ serverId, containers, error, onCreate }: Props): ReactNode {
  const { isCompact, screenMargin } = useLayout();
  const isConnected = useConnectionState(serverId)?.status === 'connected';
  const [listWidth, handleLayout] = useMeasuredWidth();
  const [query, setQuery] = useState('');
  const [openedContainer, setOpenedContainer] = useState<ContainerInfo | null>(null);
  const matches = useMemo(() => searchContainers(containers, query), [containers, query]);
  const layout = getRowLayout(listWidth);

  function openContainer(container: ContainerInfo): void {
    Keyboard.dismiss();
    setOpenedContainer(container);
  }

  function renderContent(): ReactNode {
    if (containers.length === 0) {
      return (
        <EmptyState
          icon={Box}
          title="No containers yet"
          message="Run one from an image, and it appears here with its logs, CPU and memory."
        >
          <Button label="Run a container" variant="tinted" icon={Plus} onPress={onCreate} />
        </EmptyState>
      );
    }
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No matching containers"
          message="Search by name, image, state, port or Compose project."
        />
      );
    }
    return (
      <>
        {layout !== 'stacked' && <TableHeader isWide={layout === 'wideTable'} />}
        <ContainerList
          // A search starts at the top, with every group expanded.
          key={query === '' ? 'all' : 'matches'}
          serverId={serverId}
          containers={matches}
          layout={layout}
          selectedId={openedContainer?.id}
          onOpen={openContainer}
        />
      </>
    );
  }

  return (
    <Fill
      style={[styles.page, isCompact && styles.compactPage, { paddingHorizontal: screenMargin }]}
    >
      <Row gap={spacing.md}>
        <SearchField
          placeholder="Search containers"
          value={query}
          onChangeText={setQuery}
          style={styles.fill}
        />
        {isCompact ? (
          <IconButton
            icon={Plus}
            variant="primary"
            accessibilityLabel="New container"
            onPress={onCreate}
          />
        ) : (
          <Button label="New container" variant="primary" icon={Plus} onPress={onCreate} />
        )}
      </Row>
      {/* The connection's own banner explains a lost connection. */}
      {isConnected && error !== null && !hasErrorCode(error, 'connectionLost') && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Can’t refresh this list"
          message={describeError(error).message}
        />
      )}
      <Card onLayout={handleLayout} style={styles.fill}>
        <Fill>{renderContent()}</Fill>
        <Separator />
        <ListFooter
          serverId={serverId}
          containers={matches}
          isStale={error !== null || !isConnected}
        />
      </Card>
      {openedContainer && (
        <ContainerSheet
          key={openedContainer.id}
          serverId={serverId}
          container={findCurrentVersion(containers, openedContainer)}
          onClose={() => setOpenedContainer(null)}
        />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  compactPage: { paddingTop: spacing.sm },
  fill: { flex: 1 },
});
