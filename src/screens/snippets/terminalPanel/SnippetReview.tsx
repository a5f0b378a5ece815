import Braces from 'lucide-react-native/icons/braces';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CommandReviewCard } from '../../../components/ai/CommandReviewCard';
import { PanelCard, PanelCardHeader } from '../../../components/ai/PanelCard';
import { Button, Fill, IconButton, Row } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { createSnippetTarget } from '../../../services/snippets/createSnippetTarget';
import { classifyScript } from '../../../services/snippets/snippetRisk';
import { listVariables } from '../../../services/snippets/variables/placeholders';
import {
  renderSnippet,
  type VariableValues,
} from '../../../services/snippets/variables/renderSnippet';
import { spacing } from '../../../theme';
import type { CommandTarget } from '../../../types/commandTarget';
import type { Snippet } from '../../../types/snippet';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { VariableFields } from '../VariableFields';

interface Props {
  snippet: Snippet;
  serverId: string;
  target: CommandTarget;
  onBack(): void;
  onClose(): void;
}

/** Asks for the snippet's variables, if it has any, and then shows the script for review. */
export function SnippetReview({ snippet, serverId, target, onBack, onClose }: Props): ReactNode {
  const { title, body, language } = snippet;
  const services = useServices();
  const hasVariables = listVariables(body).length > 0;
  const [values, setValues] = useState<VariableValues>(new Map());
  const [rendered, setRendered] = useState(() =>
    hasVariables ? null : renderSnippet(snippet, values),
  );
  const script = rendered?.script ?? null;
  const isRunGuarded = useDoubleTapGuard(script !== null);
  const classifyRisk = useCallback((text: string) => classifyScript(text, language), [language]);

  function submitValues(): void {
    Keyboard.dismiss();
    setRendered(renderSnippet(snippet, values));
  }

  const header = (
    <Row gap={0}>
      <View style={styles.backButton}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel="Previous step"
          onPress={() => (script !== null && hasVariables ? setRendered(null) : onBack())}
        />
      </View>
      <Fill>
        <PanelCardHeader title={title} icon={Braces} onClose={onClose} />
      </Fill>
    </Row>
  );

  if (script !== null) {
    return (
      <CommandReviewCard
        command={script}
        language={language}
        classifyRisk={classifyRisk}
        target={createSnippetTarget(services, { serverId, language, terminal: target })}
        header={header}
        isSendDisabled={isRunGuarded}
        onClose={onClose}
        onSent={onClose}
      />
    );
  }
  return (
    <PanelCard isAccented>
      {header}
      <VariableFields
        body={body}
        values={values}
        errorMessagesByName={rendered?.errorMessagesByName}
        showsAllErrors
        onChange={setValues}
      />
      <Button label="Review" variant="primary" onPress={submitValues} style={styles.reviewButton} />
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  // The 44-point target extends into the card's padding.
  backButton: { margin: -10, marginLeft: -14, marginRight: -spacing.xs },
  reviewButton: { alignSelf: 'flex-end', minWidth: 140 },
});
