import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { CodeEditor } from '../../../components/editor/CodeEditor';
import { AppText, Button, Card, FieldError, Fill, Row, Separator } from '../../../components/ui';
import { useLayout } from '../../../hooks/useLayout';
import { resolveInterpreter } from '../../../services/snippets/interpreter';
import { SNIPPET_LANGUAGES } from '../../../services/snippets/languages';
import { findBodySizeError } from '../../../services/snippets/snippetForm';
import { listVariables } from '../../../services/snippets/variables/placeholders';
import { createThemedStyles, spacing } from '../../../theme';
import type { SnippetLanguage } from '../../../types/snippet';

interface Props {
  /** The editor reads this once. To replace its text, give the field a new `key`. */
  body: string;
  language: SnippetLanguage;
  errorMessage?: string;
  onChangeText(body: string): void;
  onGenerate(): void;
}

export function ScriptField({
  body,
  language,
  errorMessage,
  onChangeText,
  onGenerate,
}: Props): ReactNode {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const interpreter = resolveInterpreter(body, language);
  const variableNames = listVariables(body).map(variable => variable.name);
  const shownErrorMessage = findBodySizeError(body) ?? errorMessage;
  return (
    <Card style={[styles.card, shownErrorMessage !== undefined && styles.invalidCard]}>
      <Row style={styles.header}>
        <Fill>
          {shownErrorMessage ? (
            <FieldError message={shownErrorMessage} />
          ) : (
            <>
              <AppText variant="detailStrong" color="foregroundSecondary" numberOfLines={1}>
                {interpreter.hasShebang ? `Script, run by ${interpreter.programName}` : 'Script'}
              </AppText>
              <AppText variant="footnote" color="foregroundTertiary" numberOfLines={2}>
                {variableNames.length > 0
                  ? `Asks for ${variableNames.join(', ')}`
                  : 'Variable: {{name=default}}'}
              </AppText>
            </>
          )}
        </Fill>
        <Button
          label={isCompact ? 'Generate' : 'Generate with AI'}
          accessibilityLabel="Generate with AI"
          variant="tinted"
          icon={Sparkles}
          isCompact
          onPress={onGenerate}
        />
      </Row>
      <Separator />
      <CodeEditor
        initialText={body}
        languageId={SNIPPET_LANGUAGES[interpreter.language ?? language].syntax}
        accessibilityLabel="Script"
        onChangeText={onChangeText}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The header, the key bar and four lines.
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 210 },
  invalidCard: { borderColor: colors.statusError },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
}));
