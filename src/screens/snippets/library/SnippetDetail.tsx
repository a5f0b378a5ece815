import Braces from 'lucide-react-native/icons/braces';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatReasons } from '../../../components/ai/formatReasons';
import { RiskBadge } from '../../../components/ai/RiskBadge';
import { CodeBlock } from '../../../components/code/CodeBlock';
import {
  AppText,
  Button,
  Card,
  ListRow,
  MenuButton,
  Row,
  Screen,
  ScreenScrollView,
  Section,
  Sheet,
  StatusBadge,
  TitleBar,
} from '../../../components/ui';
import { previewRisk } from '../../../services/batch/stepDraft';
import { SNIPPET_LANGUAGES } from '../../../services/snippets/languages';
import { listVariables } from '../../../services/snippets/variables/placeholders';
import { READABLE_WIDTH, spacing } from '../../../theme';
import type { Snippet } from '../../../types/snippet';
import { RunRow } from '../results/RunRow';
import { useBatchRuns } from '../useBatchRuns';
import type { SnippetActions } from './useSnippetActions';

/** Older runs are in the history. */
const RECENT_RUN_COUNT = 3;

interface Props {
  snippet: Snippet;
  actions: SnippetActions;
  onShowRun(runId: string): void;
}

function describeDefault(defaultValue: string | null): string {
  if (defaultValue === null) {
    return 'Required';
  }
  return defaultValue === '' ? 'Optional' : `Default: ${defaultValue}`;
}

function DetailSections({ snippet, onShowRun }: Props): ReactNode {
  const variables = listVariables(snippet.body);
  const recentRuns = (useBatchRuns().runs ?? [])
    .filter(run => run.steps.some(step => step.snippetId === snippet.id))
    .slice(0, RECENT_RUN_COUNT);
  const riskWithDefaults = useMemo(() => previewRisk(snippet), [snippet]);
  return (
    <>
      <Card isPadded>
        <Row gap={6} style={styles.badges}>
          {riskWithDefaults && <RiskBadge level={riskWithDefaults.level} />}
          <StatusBadge tone="violet" label={SNIPPET_LANGUAGES[snippet.language].label} />
          {snippet.tags.map(tag => (
            <StatusBadge key={tag} tone="neutral" label={`#${tag}`} />
          ))}
        </Row>
        <CodeBlock code={snippet.body.trim()} language={snippet.language} canCopy />
        <AppText variant="footnote" color="foregroundTertiary">
          {riskWithDefaults
            ? formatReasons(riskWithDefaults.reasons)
            : 'Its risk is checked before each run.'}
        </AppText>
      </Card>
      {variables.length > 0 && (
        <Section title="Variables" footer="You’re asked for these before each run.">
          {variables.map(({ name, defaultValue }) => (
            <ListRow
              key={name}
              icon={Braces}
              tone="info"
              title={name}
              subtitle={describeDefault(defaultValue)}
            />
          ))}
        </Section>
      )}
      <Section title="Recent runs">
        {recentRuns.map(run => (
          <RunRow key={run.id} run={run} onPress={() => onShowRun(run.id)} />
        ))}
        {recentRuns.length === 0 && (
          <ListRow
            title="No runs yet"
            subtitle="Run it on one server or many to see the results here."
          />
        )}
      </Section>
    </>
  );
}

function DetailButtons({ snippet, actions }: Props): ReactNode {
  return (
    <Row>
      <MenuButton
        accessibilityLabel="Snippet actions"
        title={snippet.title}
        items={actions.listMenuItems(snippet)}
      />
      <Button
        label="Edit"
        icon={Pencil}
        onPress={() => actions.editSnippet(snippet)}
        style={styles.button}
      />
      <Button
        label="Run on servers"
        variant="primary"
        icon={Play}
        isIconFilled
        onPress={() => actions.runSnippets([snippet])}
        style={styles.button}
      />
    </Row>
  );
}

export function SnippetDetailPane({
  leading,
  ...props
}: Props & { leading: ReactNode }): ReactNode {
  return (
    <Screen titleBar={<TitleBar title={props.snippet.title} leading={leading} />}>
      <ScreenScrollView contentContainerStyle={styles.sections}>
        <DetailSections {...props} />
      </ScreenScrollView>
      <View style={styles.footer}>
        <DetailButtons {...props} />
      </View>
    </Screen>
  );
}

export function SnippetDetailSheet({ onClose, ...props }: Props & { onClose(): void }): ReactNode {
  return (
    <Sheet
      title={props.snippet.title}
      icon={Braces}
      onClose={onClose}
      footer={<DetailButtons {...props} />}
    >
      <DetailSections {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { paddingTop: spacing.md },
  badges: { flexWrap: 'wrap' },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  footer: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
});
