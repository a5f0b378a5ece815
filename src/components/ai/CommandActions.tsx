import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useDialogs } from '../../hooks/useDialogs';
import type { CommandReview } from '../../services/ai/commandReview';
import { spacing } from '../../theme';
import type { CommandTarget } from '../../types/commandTarget';
import { AppError } from '../../utils/errors/AppError';
import { Button, Row } from '../ui';
import { useConfirmDestructive } from './useConfirmDestructive';

interface Props {
  review: CommandReview;
  language: string;
  target: CommandTarget;
  isEditing: boolean;
  isSendDisabled?: boolean;
  /** Shares the row's width between the buttons. */
  isStretched: boolean;
  /** Without their icons, Edit and Insert leave room for a risk badge beside them. */
  hasSecondaryIcons: boolean;
  onToggleEditing(): void;
  onSent(): void;
}

/** Edit, Insert and Run, with the questions that come before a command reaches the server. */
export function CommandActions({
  review,
  language,
  target,
  isEditing,
  isSendDisabled,
  isStretched,
  hasSecondaryIcons,
  onToggleEditing,
  onSent,
}: Props): ReactNode {
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const confirmDestructive = useConfirmDestructive();
  const { command, risk, hasRedactionPlaceholder } = review;
  const isDestructive = risk.level === 'destructive';
  const canSend =
    target.isConnected && command !== '' && !hasRedactionPlaceholder && !isSendDisabled;

  // After a reconnect the shell is in another directory, so an open question no longer applies.
  const connectionChangeCount = useRef(0);
  useEffect(() => {
    connectionChangeCount.current += 1;
  }, [target.isConnected]);

  async function confirmAndRun(expectedChangeCount: number): Promise<void> {
    const confirmation = {
      command,
      language,
      reasons: risk.reasons,
      serverNames: [target.serverName],
    };
    if (isDestructive && !(await confirmDestructive(confirmation))) {
      return;
    }
    if (connectionChangeCount.current !== expectedChangeCount) {
      throw new AppError('connectionLost', 'connection changed during the confirmation', {
        detail: 'The command didn’t run.',
      });
    }
    if (await target.runCommand(command)) {
      onSent();
    }
  }

  async function offerCopyOrRun(): Promise<void> {
    const expectedChangeCount = connectionChangeCount.current;
    const choice = await dialogs.chooseOption({
      title: 'This can’t be inserted safely',
      icon: TextCursorInput,
      message: 'This shell could run part of it as it’s typed.',
      options: [
        { value: 'copy', label: 'Copy' },
        { value: 'run', label: 'Run', isDestructive },
      ],
    });
    if (choice === 'copy') {
      copyText(command);
    } else if (choice === 'run') {
      await confirmAndRun(expectedChangeCount);
    }
  }

  const [runCommand, isRunning] = useAsyncAction(() =>
    confirmAndRun(connectionChangeCount.current),
  );
  const [insertCommand, isInserting] = useAsyncAction(async () => {
    if (!target.canInsertCommand(command)) {
      await offerCopyOrRun();
    } else if (await target.insertCommand(command)) {
      onSent();
    }
  });

  const editIcon = isEditing ? Check : Pencil;
  const buttonStyle = isStretched && styles.stretchedButton;
  return (
    <Row>
      <Button
        label={isEditing ? 'Done' : 'Edit'}
        icon={hasSecondaryIcons ? editIcon : undefined}
        isDisabled={isRunning || isInserting}
        onPress={onToggleEditing}
        style={buttonStyle}
      />
      <Button
        label="Insert"
        icon={hasSecondaryIcons ? TextCursorInput : undefined}
        isDisabled={!canSend || isRunning}
        isLoading={isInserting}
        onPress={() => insertCommand()}
        style={buttonStyle}
      />
      <Button
        label="Run"
        variant={isDestructive ? 'destructiveTinted' : 'primary'}
        icon={isDestructive ? TriangleAlert : Play}
        isIconFilled={!isDestructive}
        isDisabled={!canSend || isInserting}
        isLoading={isRunning}
        onPress={() => runCommand()}
        style={buttonStyle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stretchedButton: { flex: 1, paddingHorizontal: spacing.xs },
});
