import { zodResolver } from '@hookform/resolvers/zod';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  CheckMark,
  ErrorNotice,
  Field,
  FormTextField,
  Row,
  Section,
  Sheet,
  ToggleRow,
  Touchable,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import {
  MAX_INTERVAL_SEC,
  MIN_INTERVAL_SEC,
  type MetricSchedule,
} from '../../../services/metrics/schedule';
import {
  applyFormValues,
  buildFormValues,
  scheduleFormSchema,
  type ScheduleFormValues,
} from '../../../services/metrics/scheduleForm';
import { SUPPORTED_METRICS, type MetricKind } from '../../../services/metrics/types';
import { spacing, TOUCH_TARGET } from '../../../theme';
import type { Server } from '../../../types/server';
import { METRIC_LABELS } from '../metricLabels';

interface FieldsProps {
  control: Control<ScheduleFormValues>;
}

interface Props {
  schedule: MetricSchedule;
  server: Server;
  onClose(): void;
}

function MetricsField({ control, server }: FieldsProps & Pick<Props, 'server'>): ReactNode {
  const supportedMetrics = SUPPORTED_METRICS[server.osFamily];
  const { field, fieldState } = useController({ control, name: 'metrics' });
  const isSelected = (metric: MetricKind): boolean => field.value.includes(metric);

  function toggleMetric(toggledMetric: MetricKind): void {
    field.onChange(
      supportedMetrics.filter(metric =>
        metric === toggledMetric ? !isSelected(metric) : isSelected(metric),
      ),
    );
  }

  return (
    <Field label="Metrics to capture" errorMessage={fieldState.error?.message}>
      <Row gap={0} style={styles.options}>
        {supportedMetrics.map(metric => (
          <Touchable
            key={metric}
            role="checkbox"
            aria-checked={isSelected(metric)}
            onPress={() => toggleMetric(metric)}
            style={styles.option}
          >
            <CheckMark isChecked={isSelected(metric)} />
            <AppText>{METRIC_LABELS[metric]}</AppText>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

function TimingSection({ control }: FieldsProps): ReactNode {
  const { field: enabled } = useController({ control, name: 'enabled' });
  const { field: hasWindow } = useController({ control, name: 'hasWindow' });
  const showsTimes = enabled.value && hasWindow.value;
  const timeFieldProps = {
    control,
    keyboardType: 'numbers-and-punctuation',
    maxLength: 10,
    style: styles.timeField,
  } as const;
  const footer = showsTimes
    ? 'Times are in this device’s time zone. They can cross midnight, like 22:00 to 06:00.'
    : 'Sampling pauses when you leave Rackside.';
  return (
    <Section footer={footer}>
      <ToggleRow
        title="Sample from any screen"
        subtitle="Connects by itself with the saved login. When off, only the open Metrics tab samples."
        isOn={enabled.value}
        onChange={enabled.onChange}
      />
      {enabled.value && (
        <ToggleRow
          title="Only at certain times"
          isOn={hasWindow.value}
          onChange={hasWindow.onChange}
        />
      )}
      {showsTimes && (
        <Row gap={spacing.md} style={styles.times}>
          <FormTextField name="windowStart" label="From" {...timeFieldProps} />
          <FormTextField name="windowEnd" label="Until" {...timeFieldProps} />
        </Row>
      )}
    </Section>
  );
}

export function ScheduleSheet({ schedule, server, onClose }: Props): ReactNode {
  const { metricSchedules } = useServices();
  const dialogs = useDialogs();
  const [saveError, setSaveError] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm<ScheduleFormValues>({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: buildFormValues(schedule),
  });
  const { isDirty } = formState;
  const [saveSchedule, isSaving] = useAsyncAction(async (values: ScheduleFormValues) => {
    await metricSchedules.saveRecord(applyFormValues(schedule, values));
    onClose();
  }, setSaveError);

  async function requestClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await dialogs.confirmAction({
        title: 'Discard changes?',
        message: 'The schedule stays as it was.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  return (
    <Sheet
      title="Sampling schedule"
      subtitle={server.name}
      icon={CalendarClock}
      hasUnsavedInput={isDirty}
      onClose={requestClose}
      footer={
        <>
          {saveError !== null && <ErrorNotice error={saveError} />}
          <Button
            label="Save schedule"
            variant="primary"
            isLoading={isSaving}
            onPress={() => handleSubmit(values => saveSchedule(values))()}
          />
        </>
      }
    >
      <Section isForm>
        <FormTextField
          control={control}
          name="intervalSec"
          label="Sample every"
          hint={`From ${MIN_INTERVAL_SEC} to ${MAX_INTERVAL_SEC} seconds.`}
          keyboardType="number-pad"
          selectTextOnFocus
          accessory={
            <AppText color="foregroundTertiary" style={styles.unit}>
              seconds
            </AppText>
          }
        />
        <MetricsField control={control} server={server} />
      </Section>
      <TimingSection control={control} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
  options: { flexWrap: 'wrap' },
  option: {
    width: '50%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  times: { alignItems: 'flex-start', padding: spacing.lg },
  timeField: { flex: 1 },
});
