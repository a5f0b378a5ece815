import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Row, StatusBadge } from '../../components/ui';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { Server } from '../../types/server';
import { formatCount } from '../../utils/format';

/** Names the servers that lose their login when a key is deleted. */
export function AffectedServers({ servers }: { servers: Server[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText variant="detailStrong" color="statusWarning">
        {formatCount(servers.length, 'server')} will need another key or a password
      </AppText>
      <Row gap={spacing.xs} style={styles.names}>
        {servers.map(server => (
          <StatusBadge key={server.id} label={server.name} tone="neutral" style={styles.name} />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.screenBackground,
  },
  names: { flexWrap: 'wrap' },
  name: { maxWidth: '100%' },
}));
