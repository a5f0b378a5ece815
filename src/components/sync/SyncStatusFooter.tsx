import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { spacing, TOUCH_TARGET } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';
import { useSyncStatus } from './useSyncStatus';

export function SyncStatusFooter({ isCompact }: { isCompact: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { label, icon, hasFailed } = useSyncStatus();
  const color = hasFailed ? 'statusWarning' : 'foregroundTertiary';
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() => navigation.navigate('SettingsSection', { sectionId: 'sync' })}
      style={[styles.footer, isCompact && styles.compactFooter]}
    >
      <Icon icon={icon} color={color} />
      {!isCompact && (
        <AppText variant="detail" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
  },
  compactFooter: { justifyContent: 'center', paddingHorizontal: 0 },
  label: { flex: 1 },
});
