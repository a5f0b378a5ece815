import FileInput from 'lucide-react-native/icons/file-input';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import ServerIcon from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RestoreFromICloudCard } from '../../../components/sync/RestoreFromICloudCard';
import { Button, EmptyState } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';

export function NoServersView(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <EmptyState
        icon={ServerIcon}
        title="No servers yet"
        message="Add a server to open a terminal, edit its files and get help with commands."
      >
        <Button
          label="Add server"
          icon={Plus}
          variant="primary"
          onPress={() => navigation.navigate('ServerEditor', {})}
        />
        <Button
          label="Set up an SSH key"
          icon={KeyRound}
          onPress={() => navigation.reset({ routes: [{ name: 'Keys' }] })}
        />
        <Button
          label="Import SSH config"
          icon={FileInput}
          variant="accent"
          onPress={() => navigation.navigate('SshConfigImport')}
        />
      </EmptyState>
      <View style={styles.footer}>
        <RestoreFromICloudCard />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.lg },
});
