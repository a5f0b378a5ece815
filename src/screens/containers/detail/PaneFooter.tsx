import Copy from 'lucide-react-native/icons/copy';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Row, SearchField, Separator } from '../../../components/ui';
import { spacing } from '../../../theme';

export interface SearchProps {
  /** Null while the search field is closed. */
  query: string | null;
  onChangeQuery(query: string | null): void;
}

interface Props extends SearchProps {
  summary: string;
  /** Completes the labels "Search …" and "Copy …". */
  contentName: string;
  canCopy: boolean;
  onCopy(): void;
  /** The pane's main button. */
  children: ReactNode;
}

export function PaneFooter({
  summary,
  contentName,
  query,
  onChangeQuery,
  canCopy,
  onCopy,
  children,
}: Props): ReactNode {
  return (
    <>
      <Separator />
      <View style={styles.footer}>
        {query !== null && (
          <SearchField
            placeholder={`Search ${contentName}`}
            value={query}
            onChangeText={onChangeQuery}
            autoFocus
          />
        )}
        <Row gap={spacing.xs}>
          <AppText variant="detail" color="foregroundTertiary" style={styles.summary}>
            {summary}
          </AppText>
          <IconButton
            icon={Search}
            accessibilityLabel={query === null ? `Search ${contentName}` : 'Close search'}
            isSelected={query !== null}
            onPress={() => onChangeQuery(query === null ? '' : null)}
          />
          <IconButton
            icon={Copy}
            accessibilityLabel={`Copy ${contentName}`}
            isDisabled={!canCopy}
            onPress={onCopy}
          />
          {children}
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  summary: { flex: 1 },
});
