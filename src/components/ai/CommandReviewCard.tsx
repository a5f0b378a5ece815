import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scissors from 'lucide-react-native/icons/scissors';
import Unplug from 'lucide-react-native/icons/unplug';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { reviewCommand, type ReviewOptions } from '../../services/ai/commandReview';
import { removeHiddenCharacters } from '../../services/ai/hiddenCharacters';
import { REDACTION_PLACEHOLDER } from '../../services/ai/redaction';
import { createThemedStyles, radius, spacing, textVariants } from '../../theme';
import type { AssistantMessageStatus } from '../../types/ai';
import type { CommandTarget } from '../../types/commandTarget';
import { CodeBlock } from '../code/CodeBlock';
import { AppText, AppTextInput, Icon, Row, Spinner, StatusBadge } from '../ui';
import { CommandActions } from './CommandActions';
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
  notice?: ReactNode;
  /** Shown at the end of the card, such as the command's output. */
  children?: ReactNode;
  onClose?(): void;
  /** Called after the command was run or inserted. */
  onSent?(): void;
}

function Caution({ icon, message }: { icon: LucideIcon; message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={6}>
      <Icon icon={icon} size={15} color="statusWarning" />
      <AppText variant="detail" color="statusWarning" style={styles.fill}>
        {message}
      </AppText>
    </Row>
  );
}

function UnfinishedCommandCard({
  command,
  language = 'bash',
  replyStatus,
  icon,
  header,
  notice,
  children,
  onClose,
}: Props): ReactNode {
  const isStreaming = replyStatus === 'streaming';
  return (
    <PanelCard isAccented={onClose !== undefined}>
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
      {notice}
      {children}
    </PanelCard>
  );
}

function CompleteCommandCard(props: Props): ReactNode {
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
  const [width, handleLayout] = useMeasuredWidth();
  const [editedCommand, setEditedCommand] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const review = useMemo(
    () => reviewCommand(editedCommand ?? command, { dialect, suggestedLevel, classifyRisk }),
    [classifyRisk, command, dialect, editedCommand, suggestedLevel],
  );
  const isWide = width >= MIN_WIDE_LAYOUT_WIDTH;
  const badge = <RiskBadge level={review.risk.level} />;

  function handleSent(): void {
    setIsEditing(false);
    props.onSent?.();
  }

  return (
    <PanelCard isAccented={props.onClose !== undefined} onLayout={handleLayout}>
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
        <CodeBlock code={review.command} language={language} canCopy />
      )}
      {review.hadHiddenCharacters && (
        <Caution
          icon={EyeOff}
          message="Invisible characters were removed. What you see is what runs."
        />
      )}
      {review.hasRedactionPlaceholder && (
        <Caution
          icon={EyeOff}
          message={`Tap Edit and replace ${REDACTION_PLACEHOLDER} with the real value first.`}
        />
      )}
      {!target.isConnected && (
        <Caution icon={Unplug} message={`${target.serverName} is disconnected right now.`} />
      )}
      <View style={[styles.footer, isWide && styles.wideFooter]}>
        <View style={[styles.summary, isWide && styles.fill]}>
          {explanation && editedCommand === null ? (
            <AppText variant={isWide ? 'body' : 'detail'}>{explanation}</AppText>
          ) : null}
          <Row>
            {header ? badge : null}
            <AppText
              variant="footnote"
              color={review.risk.level === 'destructive' ? 'statusError' : 'foregroundTertiary'}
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
          isStretched={!isWide}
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
  if (replyStatus !== 'complete') {
    return <UnfinishedCommandCard {...props} replyStatus={replyStatus} />;
  }
  // The key discards the edit of a previous command.
  return <CompleteCommandCard key={props.command} {...props} />;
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
