import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText, Fill, Row, StatusBadge, Touchable } from '../../../components/ui';
import { useDialogs } from '../../../hooks/useDialogs';
import { formatPort } from '../../../services/containers/containerOutput';
import type {
  ContainerAction,
  ContainerInfo,
  ContainerStats,
} from '../../../services/containers/types';
import { createThemedStyles, spacing, TOUCH_TARGET } from '../../../theme';
import { getStateBadge } from '../containerLabels';
import type { ContainerActions } from '../useContainerActions';
import { ActionButtons } from './ActionButtons';
import { getCpuUsage, getMemoryUsage, NameCell, PortsCell, UsageCell } from './rowCells';
import { columnStyles, type RowLayout } from './rowLayout';

interface Props {
  container: ContainerInfo;
  stats?: ContainerStats;
  pendingAction?: ContainerAction;
  layout: RowLayout;
  isSelected: boolean;
  actions: ContainerActions;
  onOpen(container: ContainerInfo): void;
}

function describeRow({ container, stats, pendingAction }: Props): string {
  const cpuUsage = getCpuUsage(stats);
  const memoryUsage = getMemoryUsage(stats);
  return [
    container.name,
    getStateBadge(container, pendingAction).label,
    container.health && `health check ${container.health}`,
    container.image,
    ...container.ports.map(formatPort),
    cpuUsage && `CPU ${cpuUsage.text}`,
    memoryUsage && `memory ${memoryUsage.text}`,
  ]
    .filter(Boolean)
    .join(', ');
}

function TableCells({ container, stats, pendingAction, layout }: Props): ReactNode {
  return (
    <>
      <Fill>
        <NameCell container={container} hasPortSummary={layout === 'table'} />
      </Fill>
      {layout === 'wideTable' && <PortsCell ports={container.ports} />}
      <View style={columnStyles.state}>
        <StatusBadge hasDot {...getStateBadge(container, pendingAction)} />
      </View>
      <UsageCell label="CPU" usage={getCpuUsage(stats)} isRightAligned style={columnStyles.cpu} />
      <UsageCell
        label="Memory"
        usage={getMemoryUsage(stats)}
        isRightAligned
        style={columnStyles.memory}
      />
    </>
  );
}

function StackedCells({ container, stats, pendingAction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      <NameCell
        container={container}
        hasPortSummary
        accessory={<StatusBadge hasDot {...getStateBadge(container, pendingAction)} />}
      />
      <Row style={styles.stackedDetails}>
        {stats ? (
          <>
            <UsageCell label="CPU" usage={getCpuUsage(stats)} suffix=" CPU" style={styles.cpu} />
            <UsageCell label="Memory" usage={getMemoryUsage(stats)} style={styles.memory} />
          </>
        ) : (
          <AppText variant="footnote" color="foregroundSecondary" numberOfLines={2}>
            {container.status}
          </AppText>
        )}
      </Row>
    </>
  );
}

export function ContainerRow(props: Props): ReactNode {
  const { container, pendingAction, layout, isSelected, actions, onOpen } = props;
  const styles = useStyles();
  const dialogs = useDialogs();
  const actionStyles = {
    stacked: styles.stackedActions,
    table: columnStyles.actions,
    wideTable: columnStyles.wideActions,
  };

  function showMenu({ nativeEvent }: GestureResponderEvent): void {
    const items = actions.buildMenuItems(container);
    dialogs.showMenu({ title: container.name, items, anchor: nativeEvent });
  }

  return (
    <Row gap={0} style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={describeRow(props)}
        accessibilityHint="Shows the logs"
        onPress={() => onOpen(container)}
        onLongPress={showMenu}
        style={layout === 'stacked' ? styles.stackedCells : [columnStyles.cells, styles.tableCells]}
      >
        {layout === 'stacked' ? <StackedCells {...props} /> : <TableCells {...props} />}
      </Touchable>
      <ActionButtons
        container={container}
        pendingAction={pendingAction}
        actions={actions}
        hasShellButton={layout === 'wideTable'}
        style={actionStyles[layout]}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  selected: { backgroundColor: colors.controlBackground },
  tableCells: { minHeight: 64, paddingVertical: spacing.sm },
  stackedCells: { flex: 1, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  stackedDetails: { minHeight: TOUCH_TARGET + spacing.xs, marginRight: 3 * TOUCH_TARGET - 10 },
  stackedActions: { position: 'absolute', right: spacing.xs, bottom: spacing.xxs },
  cpu: { flexBasis: 68, flexGrow: 1, maxWidth: 84 },
  memory: { flexBasis: 50, flexGrow: 1, maxWidth: 84 },
}));
