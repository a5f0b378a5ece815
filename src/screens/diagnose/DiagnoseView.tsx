import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useStore } from 'zustand';
import { ConversationHistory } from '../../components/ai/ConversationHistory';
import { Fill, SectionHeader } from '../../components/ui';
import { useLayout } from '../../hooks/useLayout';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import type { ServerDiagnoses } from '../../services/diagnose/ServerDiagnoses';
import type { HostProfile } from '../../services/diagnose/types';
import { radius, spacing } from '../../theme';
import type { CommandTarget } from '../../types/commandTarget';
import { DiagnoseButton } from './DiagnoseButton';
import { FindingsPlaceholder } from './findings/FindingsPlaceholder';
import { FindingsSection } from './findings/FindingsSection';
import { FollowUpComposer } from './findings/FollowUpComposer';
import { ProbeSection } from './probes/ProbeSection';
import { ScopeSection } from './scope/ScopeSection';
import { useVisiblePrompts } from './useDiagnosis';
import { useOptionalStore } from './useOptionalStore';

/** From this width, in points, the scope and the probes have a column of their own. */
const MIN_TWO_COLUMN_WIDTH = 720;
const PROBE_COLUMN_WIDTH = 300;

interface Props {
  diagnoses: ServerDiagnoses;
  profile: HostProfile;
  terminalTarget: CommandTarget;
}

export function DiagnoseView({ diagnoses, profile, terminalTarget }: Props): ReactNode {
  const { scopeKind, diagnosesByKind } = useStore(diagnoses.store);
  const diagnosis = diagnosesByKind[scopeKind];
  const conversationId = useOptionalStore(diagnosis?.session.store, state => state.conversation.id);
  const hasStarted = useOptionalStore(diagnosis?.store, state => state.phase !== 'idle');
  const prompts = useVisiblePrompts();
  const { screenMargin } = useLayout();
  const [width, handleLayout] = useMeasuredWidth();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  const margins = {
    paddingLeft: hasTwoColumns ? spacing.lg : screenMargin,
    paddingRight: screenMargin,
  };

  const scrollView = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  // Findings are read from their start. The view follows a follow-up's answer until it is touched.
  const followedConversationId = useRef<string | null | undefined>(null);

  function startFollowing(): void {
    followedConversationId.current = conversationId;
  }

  function scrollToConversationEnd({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (followedConversationId.current === conversationId) {
      const y = layout.y + layout.height + spacing.lg - viewportHeight.current;
      scrollView.current?.scrollTo({ y: Math.max(0, y), animated: false });
    }
  }

  const button = diagnosis && <DiagnoseButton diagnosis={diagnosis} prompts={prompts} />;
  const controls = (
    <>
      <ScopeSection
        diagnoses={diagnoses}
        profile={profile}
        hasDescription={hasTwoColumns || !hasStarted}
      >
        {!hasTwoColumns && button}
      </ScopeSection>
      {diagnosis && (
        <ProbeSection key={conversationId} diagnosis={diagnosis} isCollapsible={!hasTwoColumns} />
      )}
    </>
  );

  return (
    <View onLayout={handleLayout} style={styles.columns}>
      {hasTwoColumns && (
        <View style={{ width: PROBE_COLUMN_WIDTH, marginLeft: screenMargin }}>
          <ScrollView style={styles.controls} contentContainerStyle={styles.content}>
            {controls}
          </ScrollView>
          <View style={styles.footer}>{button}</View>
        </View>
      )}
      <Fill>
        <ScrollView
          ref={scrollView}
          contentContainerStyle={[styles.content, margins]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onLayout={event => (viewportHeight.current = event.nativeEvent.layout.height)}
          onTouchStart={() => (followedConversationId.current = null)}
        >
          {!hasTwoColumns && controls}
          {diagnosis ? (
            <View key={conversationId} onLayout={scrollToConversationEnd}>
              <FindingsSection
                diagnosis={diagnosis}
                prompts={prompts}
                terminalTarget={terminalTarget}
                onFollowUp={startFollowing}
              />
            </View>
          ) : (
            <View style={styles.section}>
              <SectionHeader title="Findings" />
              <FindingsPlaceholder
                title={`No ${scopeKind} chosen`}
                message={`Choose the ${scopeKind} to diagnose under Scope.`}
              />
            </View>
          )}
          <ConversationHistory
            serverId={diagnoses.host.serverId}
            target={terminalTarget}
            excludedConversationId={conversationId}
          />
        </ScrollView>
        {diagnosis && (
          <FollowUpComposer
            diagnosis={diagnosis}
            style={[styles.footer, margins]}
            onFollowUp={startFollowing}
          />
        )}
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { gap: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  controls: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  section: { gap: spacing.sm },
  footer: { paddingTop: 10, paddingBottom: spacing.sm },
});
