import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatReasons } from '../../../components/ai/formatReasons';
import { RiskBadge } from '../../../components/ai/RiskBadge';
import { CodeBlock } from '../../../components/code/CodeBlock';
import { AppText, Row } from '../../../components/ui';
import { buildUnifiedDiff } from '../../../services/editor/diff/unifiedDiff';
import { classifyScript } from '../../../services/snippets/snippetRisk';
import type { SnippetLanguage } from '../../../types/snippet';
import { DiffRowView } from '../../editor/review/DiffRowView';

interface Props {
  script: string;
  /** The script that `script` revises, or empty. A revision is shown as a diff. */
  revisedBody: string;
  language: SnippetLanguage;
}

export function ProposalView({ script, revisedBody, language }: Props): ReactNode {
  const risk = useMemo(() => classifyScript(script, language), [language, script]);
  const diff = useMemo(
    () =>
      revisedBody === ''
        ? null
        : buildUnifiedDiff(`${revisedBody.trimEnd()}\n`, `${script.trimEnd()}\n`),
    [revisedBody, script],
  );
  return (
    <>
      {diff && diff.changeCount > 0 && !diff.isTruncated ? (
        <View>
          {diff.rows.map((row, index) => (
            <DiffRowView key={index} row={row} diff={diff} />
          ))}
        </View>
      ) : (
        <CodeBlock code={script} language={language} canCopy />
      )}
      <Row>
        <RiskBadge level={risk.level} />
        <AppText variant="footnote" color="foregroundTertiary" style={styles.reasons}>
          {formatReasons(risk.reasons)}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flex: 1 },
});
