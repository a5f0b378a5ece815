import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { countRunning, type ContainerGroup } from '../../../services/containers/containerGroups';
import { createThemedStyles, spacing, TOUCH_TARGET } from '../../../theme';

interface Props {
  group: ContainerGroup;
  isCollapsed: boolean;
  onToggle(): void;
}

export function GroupHeader({ group, isCollapsed, onToggle }: Props): ReactNode {
  const styles = useStyles();
  const { composeProject, containers } = group;
  const title = composeProject ?? 'Standalone';
  const summary = `${countRunning(containers)} of ${containers.length} running`;
  return (
    <Touchable
      aria-label={`${title} containers, ${summary}`}
      aria-expanded={!isCollapsed}
      onPress={onToggle}
      style={styles.header}
    >
      <Icon icon={isCollapsed ? ChevronRight : ChevronDown} size={16} color="foregroundTertiary" />
      <AppText
        variant="detailStrong"
        color="foregroundSecondary"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="footnote" color="foregroundTertiary" style={styles.summary}>
        {composeProject === null ? summary : `Compose · ${summary}`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  title: { flexShrink: 1 },
  summary: { flexShrink: 0 },
}));
