import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CodeBlock } from '../../../components/code/CodeBlock';
import { AppText, Card, SectionHeader } from '../../../components/ui';
import { buildRunArguments, newContainerSchema } from '../../../services/containers/newContainer';
import type { NewContainer } from '../../../services/containers/newContainer';
import { spacing } from '../../../theme';
import { useServerContainers } from '../useServerContainers';

interface Props {
  serverId: string;
  control: Control<NewContainer>;
}

export function CommandPreview({ serverId, control }: Props): ReactNode {
  const { runtime, usesSudo } = useServerContainers(serverId);
  const container = newContainerSchema.safeParse(useWatch({ control })).data;
  return (
    <View style={styles.section}>
      <SectionHeader title="Command" />
      {container && runtime ? (
        <CodeBlock
          code={`${usesSudo ? 'sudo ' : ''}${runtime.name} ${buildRunArguments(container)}`}
          language="bash"
          canCopy
        />
      ) : (
        <Card isPadded>
          <AppText variant="detail" color="foregroundTertiary">
            The exact command appears here once the fields above are complete.
          </AppText>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
