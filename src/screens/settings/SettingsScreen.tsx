import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow, Screen, ScreenScrollView, Section, TitleBar, TwoPane } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { BackButton, DrawerButton } from '../../navigation/NavigationButtons';
import type { ScreenProps, SettingsSectionId } from '../../navigation/routes';
import { spacing } from '../../theme';
import { SETTINGS_GROUPS, SETTINGS_SECTIONS } from './settingsSections';

interface SectionRowProps {
  sectionId: SettingsSectionId;
  isSelected: boolean;
  onPress(): void;
}

function SectionRow({ sectionId, isSelected, onPress }: SectionRowProps): ReactNode {
  const { title, icon, useSummary } = SETTINGS_SECTIONS[sectionId];
  const summary = useSummary();
  return (
    <ListRow
      title={title}
      subtitle={summary}
      icon={icon}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

interface SectionListProps {
  selectedId: SettingsSectionId | null;
  onSelect(sectionId: SettingsSectionId): void;
}

function SectionList({ selectedId, onSelect }: SectionListProps): ReactNode {
  return (
    <Screen titleBar={<TitleBar title="Settings" leading={<DrawerButton />} />}>
      <ScreenScrollView contentContainerStyle={styles.list}>
        {SETTINGS_GROUPS.map(({ title, sectionIds }) => (
          <Section key={title} title={title}>
            {sectionIds.map(id => (
              <SectionRow
                key={id}
                sectionId={id}
                isSelected={id === selectedId}
                onPress={() => onSelect(id)}
              />
            ))}
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

function SectionDetail({
  sectionId,
  leading,
}: {
  sectionId: SettingsSectionId;
  leading?: ReactNode;
}): ReactNode {
  const { title, Pane } = SETTINGS_SECTIONS[sectionId];
  return (
    <Screen titleBar={<TitleBar title={title} leading={leading} />}>
      <Pane />
    </Screen>
  );
}

export function SettingsScreen({ route, navigation }: ScreenProps<'Settings'>): ReactNode {
  const { isCompact } = useLayout();
  if (isCompact) {
    return (
      <SectionList
        selectedId={null}
        onSelect={sectionId => navigation.navigate('SettingsSection', { sectionId })}
      />
    );
  }
  const selectedId = route.params?.sectionId ?? 'terminalTheme';
  return (
    <TwoPane
      list={
        <SectionList
          selectedId={selectedId}
          onSelect={sectionId => navigation.setParams({ sectionId })}
        />
      }
      detail={<SectionDetail sectionId={selectedId} />}
    />
  );
}

/** One section as a screen of its own, for compact windows and for links from other features. */
export function SettingsSectionScreen({ route }: ScreenProps<'SettingsSection'>): ReactNode {
  return <SectionDetail sectionId={route.params.sectionId} leading={<BackButton />} />;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
});
