import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/ui';
import { spacing } from '../../theme';

interface Props {
  tags: string[];
  selectedTags: string[];
  onChange(selectedTags: string[]): void;
}

export function TagChips({ tags, selectedTags, onChange }: Props): ReactNode {
  function toggleTag(tag: string): void {
    onChange(
      selectedTags.includes(tag)
        ? selectedTags.filter(other => other !== tag)
        : [...selectedTags, tag],
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {tags.map(tag => (
        <Chip
          key={tag}
          label={tag}
          isSelected={selectedTags.includes(tag)}
          onPress={() => toggleTag(tag)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip.
  scroller: { marginVertical: -6 },
  chips: { gap: spacing.sm },
});
