import Braces from 'lucide-react-native/icons/braces';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Row, Section } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import { STARTER_SNIPPETS } from '../../../services/snippets/starterSnippets';
import { spacing } from '../../../theme';
import { SnippetSummary } from '../SnippetSummary';

export function NoSnippets(): ReactNode {
  const { snippetLibrary } = useServices();
  const navigation = useAppNavigation();
  const [addStarters, isAdding] = useAsyncAction(() => snippetLibrary.addStarterSnippets());
  return (
    <EmptyState
      icon={Braces}
      title="No snippets yet"
      message="Save a script once, then run it in a terminal or on many servers at a time."
    >
      <Button
        label="Write a snippet"
        variant="primary"
        icon={Plus}
        onPress={() => navigation.navigate('SnippetEditor', {})}
      />
      <Button
        label="Describe one to AI"
        icon={Sparkles}
        onPress={() => navigation.navigate('SnippetEditor', { startsWithAi: true })}
      />
      <View style={styles.starters}>
        <Section title="Read-only starters">
          {STARTER_SNIPPETS.map(snippet => (
            <Row key={snippet.title} style={styles.row}>
              <SnippetSummary snippet={snippet} />
            </Row>
          ))}
          <Button
            label="Add these starters"
            variant="accent"
            icon={Plus}
            isLoading={isAdding}
            onPress={() => addStarters()}
          />
        </Section>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  starters: { width: 360, maxWidth: '100%', marginTop: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
