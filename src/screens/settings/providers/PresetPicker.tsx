import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Section } from '../../../components/ui';
import { PROVIDER_PRESETS, type ProviderPreset } from '../../../services/ai/providers/presets';
import { spacing } from '../../../theme';

interface Props {
  selectedPreset: ProviderPreset;
  onSelect(preset: ProviderPreset): void;
}

export function PresetPicker({ selectedPreset, onSelect }: Props): ReactNode {
  return (
    <Section title="Provider" footer={selectedPreset.hint}>
      <View style={styles.chips}>
        {Object.values(PROVIDER_PRESETS).map(preset => (
          <Chip
            key={preset.name}
            label={preset.name}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
