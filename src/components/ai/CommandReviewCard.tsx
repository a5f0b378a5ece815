import type { LucideIcon } from 'lucide-react-native';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import {
  reviewCommand,
  reviewEditedCommand,
  type ReviewOptions,
} from '../../services/ai/commandReview';
import { removeHiddenCharacters } from '../../services/ai/hiddenCharacters';
import { createThemedStyles, radius, spacing, textVariants } from '../../theme';
import type { AssistantMessageStatus } from '../../types/ai';
import type { CommandTarget } from '../../types/commandTarget';
import { CodeBlock } from '../code/CodeBlock';
import { AppText, AppTextInput, Row, Spinner, StatusBadge } from '../ui';
import { CommandActions } from './CommandActions';
import { CommandCautions } from './CommandCautions';
import { formatReasons } from './formatReasons';
import { PanelCard, PanelCardHeader } from './PanelCard';
import { RiskBadge } from './RiskBadge';

/** From this width, in points, the buttons fit beside the explanation. */
const MIN_WIDE_LAYOUT_WIDTH = 560;

interface Props extends ReviewOptions {
  command: string;
  target: CommandTarget;
  language?: string;
  title?: string;
  icon?: LucideIcon;
  /** Shown after the title in a wide card. */
  subtitle?: string;
  explanation?: string;
  /** The status of the reply that proposed `command`. Only a complete one offers Run and Insert. */
  replyStatus?: AssistantMessageStatus;
  /** Replaces the title row. The risk badge then moves below the command. */
  header?: ReactNode;
  /** Styles the card as one of a screen's sections, instead of a panel of its own. */
  isInSection?: boolean;
  /** Disables Run and Insert. */
  isSendDisabled?: boolean;
  notice?: ReactNode;
  /** Shown at the end of the card, such as the command's output. */
  children?: ReactNode;
  onClose?(): void;
  /** Called after the command was run or inserted. */
  onSent?(): void;
}

function UnfinishedCommandCard({
  command,
  language = 'bash',
  replyStatus,
  icon,
  header,
  isInSection,
  notice,
  children,
  onClose,
}: Props): ReactNode {
  const isStreaming = replyStatus === 'streaming';
  return (
    <PanelCard isAccented={onClose !== undefined} isInSection={isInSection}>
      {header ?? (
        <PanelCardHeader
          title="Command"
          icon={icon}
          accessory={
            isStreaming ? (
              <Spinner />
            ) : (
              <StatusBadge label="Incomplete" tone="neutral" icon={Scissors} />
            )
          }
          onClose={onClose}
        />
      )}
      <CodeBlock code={removeHiddenCharacters(command)} language={language} />
      <AppText variant="detail" color="foregroundTertiary">
        {isStreaming
          ? 'You can run this once the answer is complete.'
          : 'The answer didn’t finish, so this can’t be run.'}
      </AppText>
      {children}
      {notice}
    </PanelCard>
  );
}

function CompleteCommandCard({ isWide, ...props }: Props & { isWide: boolean }): ReactNode {
  const {
    command,
    target,
    language = 'bash',
    title = 'Review command',
    explanation,
    header,
    notice,
  } = props;
  const { dialect, suggestedLevel, classifyRisk } = props;
  const styles = useStyles();
  const [editedCommand, setEditedCommand] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const review = useMemo(() => {
    const options = { dialect, suggestedLevel, classifyRisk };
    return editedCommand === null
      ? reviewCommand(command, options)
      : reviewEditedCommand(editedCommand, command, options);
  }, [classifyRisk, command, dialect, editedCommand, suggestedLevel]);
  const isDestructive = review.risk.level === 'destructive';
  const badge = <RiskBadge level={review.risk.level} />;

  function handleSent(): void {
    setIsEditing(false);
    props.onSent?.();
  }

  return (
    <PanelCard isAccented={props.onClose !== undefined} isInSection={props.isInSection}>
      {header ?? (
        <PanelCardHeader
          title={title}
          icon={props.icon}
          subtitle={isWide ? props.subtitle : undefined}
          accessory={badge}
          onClose={props.onClose}
        />
      )}
      {isEditing ? (
        <AppTextInput
          aria-label="Command"
          isCode
          multiline
          autoFocus
          value={editedCommand ?? review.command}
          onChangeText={text => setEditedCommand(removeHiddenCharacters(text))}
          style={styles.editor}
        />
      ) : (
        <CodeBlock
          code={review.command}
          language={language}
          isDestructive={isDestructive}
          canCopy
        />
      )}
      <CommandCautions review={review} target={target} />
      <View style={[styles.footer, isWide && styles.wideFooter]}>
        <View style={[styles.summary, isWide && styles.fill]}>
          {explanation && !isEditing && editedCommand === null ? (
            <AppText variant={isWide ? 'body' : 'detail'}>{explanation}</AppText>
          ) : null}
          <Row>
            {header ? badge : null}
            <AppText
              variant="footnote"
              color={isDestructive ? 'statusError' : 'foregroundTertiary'}
              style={styles.fill}
            >
              {formatReasons(review.risk.reasons)}
            </AppText>
          </Row>
          {isWide && notice}
        </View>
        <CommandActions
          review={review}
          language={language}
          target={target}
          isEditing={isEditing}
          isSendDisabled={props.isSendDisabled}
          isStretched={!isWide}
          hasSecondaryIcons={!props.isInSection}
          onToggleEditing={() => setIsEditing(!isEditing)}
          onSent={handleSent}
        />
      </View>
      {!isWide && notice}
      {props.children}
    </PanelCard>
  );
}

/** The one path from a proposed command to a server: classify, review, confirm, run. */
export function CommandReviewCard({ replyStatus = 'complete', ...props }: Props): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  return (
    <View onLayout={handleLayout}>
      {replyStatus === 'complete' ? (
        // The key discards the edit of a previous command.
        <CompleteCommandCard
          key={props.command}
          {...props}
          isWide={width >= MIN_WIDE_LAYOUT_WIDTH}
        />
      ) : (
        <UnfinishedCommandCard {...props} replyStatus={replyStatus} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  editor: {
    lineHeight: textVariants.monospace.lineHeight,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.primaryGraphic,
    backgroundColor: colors.screenBackground,
  },
  footer: { gap: 10 },
  wideFooter: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summary: { gap: spacing.xs },
}));
