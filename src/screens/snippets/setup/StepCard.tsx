import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatReasons } from '../../../components/ai/formatReasons';
import { RiskBadge } from '../../../components/ai/RiskBadge';
import { CodeBlock } from '../../../components/code/CodeBlock';
import { AppText, Card, IconButton, Row } from '../../../components/ui';
import type { StepDraft } from '../../../services/batch/stepDraft';
import type { VariableValues } from '../../../services/snippets/variables/renderSnippet';
import { spacing } from '../../../theme';
import { VariableFields } from '../VariableFields';

interface Props {
  draft: StepDraft;
  index: number;
  stepCount: number;
  showsAllErrors: boolean;
  onChangeValues(values: VariableValues): void;
  onMove(toIndex: number): void;
}

export function StepCard({
  draft: { snippet, values, rendered, risk },
  index,
  stepCount,
  showsAllErrors,
  onChangeValues,
  onMove,
}: Props): ReactNode {
  const isDestructive = risk?.level === 'destructive';
  return (
    <Card isPadded>
      <Row>
        <AppText role="heading" variant="bodyStrong" style={styles.text}>
          {stepCount > 1 ? `${index + 1}. ${snippet.title}` : snippet.title}
        </AppText>
        {stepCount > 1 && (
          <Row gap={0} style={styles.moveButtons}>
            <IconButton
              icon={ArrowUp}
              accessibilityLabel={`Run ${snippet.title} earlier`}
              isDisabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              accessibilityLabel={`Run ${snippet.title} later`}
              isDisabled={index === stepCount - 1}
              onPress={() => onMove(index + 1)}
            />
          </Row>
        )}
      </Row>
      <VariableFields
        body={snippet.body}
        values={values}
        errorMessagesByName={rendered.errorMessagesByName}
        showsAllErrors={showsAllErrors}
        onChange={onChangeValues}
      />
      <CodeBlock
        code={rendered.script ?? snippet.body.trim()}
        language={snippet.language}
        isDestructive={isDestructive}
      />
      {risk && (
        <Row>
          <RiskBadge level={risk.level} />
          <AppText
            variant="footnote"
            color={isDestructive ? 'statusError' : 'foregroundTertiary'}
            style={styles.text}
          >
            {formatReasons(risk.reasons)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  // The 44-point targets extend into the card's padding.
  moveButtons: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
