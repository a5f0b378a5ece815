import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Row, Section } from '../../../components/ui';
import { PROVIDER_PRESETS, type ProviderPreset } from '../../../services/ai/providers/presets';
import { spacing } from '../../../theme';

interface Props {
  selectedPreset: ProviderPreset;
  onSelect(preset: ProviderPreset): void;
}

export function PresetPicker({ selectedPreset, onSelect }: Props): ReactNode {
  return (
    <Section title="Provider" footer={selectedPreset.hint}>
      <Row style={styles.chips}>
        {Object.values(PROVIDER_PRESETS).map(preset => (
          <Chip
            key={preset.name}
            label={preset.name}
            isSelected={preset === selectedPreset}
            onPress={() => onSelect(preset)}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexWrap: 'wrap',
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
