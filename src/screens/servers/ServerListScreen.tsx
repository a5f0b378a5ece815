import type { ReactNode } from 'react';
import { ListRow, Screen, ScreenScrollView, Section, TitleBar } from '../../components/ui';
import { useOpenServer } from '../../hooks/useOpenServer';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { DrawerButton } from '../../navigation/NavigationButtons';

export function ServerListScreen(): ReactNode {
  const servers = useRecords(useServices().servers);
  const openServer = useOpenServer();
  return (
    <Screen titleBar={<TitleBar title="Servers" leading={<DrawerButton />} />}>
      <ScreenScrollView>
        <Section>
          {servers.map(({ id, name, hostname }) => (
            <ListRow
              key={id}
              aria-label={`${name}, ${hostname}`}
              title={name}
              subtitle={hostname}
              onPress={() => openServer(id)}
            />
          ))}
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
