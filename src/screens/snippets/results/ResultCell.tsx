import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Spinner, Touchable } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { radius, spacing, TONES, useTheme } from '../../../theme';
import type { BatchItem } from '../../../types/batchRun';
import { getResultDetail, STATUS_APPEARANCES } from './statusAppearance';

const MS_PER_SECOND = 1000;

interface Props extends BatchItem {
  isSelected: boolean;
  /** For a layout without column headers. */
  showsTitle: boolean;
  onPress(): void;
}

function ElapsedSeconds({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedMs = Math.max(0, useCurrentTime(MS_PER_SECOND) - startedAt);
  return `${Math.floor(elapsedMs / MS_PER_SECOND)} s`;
}

export function ResultCell({
  target,
  step,
  result,
  isSelected,
  showsTitle,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { status, startedAt } = result;
  const { label, tone, icon } = STATUS_APPEARANCES[status];
  const { text: textColor, tint } = TONES[tone];
  const detail = getResultDetail(result);
  return (
    <Touchable
      aria-label={[`${step.title} on ${target.name}`, label, detail].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: colors[tint], borderColor: colors[isSelected ? textColor : tint] },
      ]}
    >
      {showsTitle && (
        <AppText variant="footnote" color="foregroundSecondary" numberOfLines={1}>
          {step.title}
        </AppText>
      )}
      <Row gap={5}>
        {status === 'running' || status === 'connecting' ? (
          <Spinner color={textColor} />
        ) : (
          <Icon icon={icon} size={17} color={textColor} />
        )}
        <AppText variant="detailStrong" color={textColor} numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="footnote" color={textColor} numberOfLines={1} style={styles.detail}>
          {status === 'running' && startedAt !== null ? (
            <ElapsedSeconds startedAt={startedAt} />
          ) : (
            detail
          )}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 2,
  },
  detail: { flex: 1, textAlign: 'right' },
});
