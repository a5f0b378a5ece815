import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from './ui';
import { spacing } from '../theme';

interface Props {
  tags: string[];
  selectedTags: string[];
  onToggle(tag: string): void;
}

/** One scrolling line of tags, which extends through its parent's side padding. */
export function TagChips({ tags, selectedTags, onToggle }: Props): ReactNode {
  return (
    tags.length > 0 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.line}
        contentContainerStyle={styles.chips}
      >
        {tags.map(tag => (
          <Chip
            key={tag}
            label={`#${tag}`}
            isSelected={selectedTags.includes(tag)}
            onPress={() => onToggle(tag)}
          />
        ))}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
