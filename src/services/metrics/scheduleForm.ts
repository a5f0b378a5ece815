import { z } from 'zod';
import {
  MAX_INTERVAL_SEC,
  metricScheduleSchema,
  MIN_INTERVAL_SEC,
  type MetricSchedule,
} from './schedule';
import { METRIC_KINDS } from './types';

/** Accepts "8", "8:30", "08.30", "0830" and "8:30 pm". Returns "HH:mm", or null for other text. */
export function parseTimeOfDay(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.]?([0-5]\d))?\s*(am|pm)?$/.exec(text.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, hoursText, minutesText = '00', period] = match;
  const typedHours = Number(hoursText);
  const isValid = period ? typedHours <= 12 : typedHours * 60 + Number(minutesText) <= 24 * 60;
  const hours = period ? (typedHours % 12) + (period === 'pm' ? 12 : 0) : typedHours % 24;
  return isValid ? `${String(hours).padStart(2, '0')}:${minutesText}` : null;
}

export const scheduleFormSchema = z
  .object({
    intervalSec: z
      .string()
      .refine(
        text => metricScheduleSchema.shape.intervalSec.safeParse(Number(text)).success,
        `Enter a whole number from ${MIN_INTERVAL_SEC} to ${MAX_INTERVAL_SEC}.`,
      ),
    metrics: z.array(z.enum(METRIC_KINDS)).min(1, 'Choose at least one metric.'),
    enabled: z.boolean(),
    hasWindow: z.boolean(),
    windowStart: z.string(),
    windowEnd: z.string(),
  })
  .superRefine((values, context) => {
    if (!values.enabled || !values.hasWindow) {
      return;
    }
    const addError = (fieldName: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [fieldName], message });
    const start = parseTimeOfDay(values.windowStart);
    const end = parseTimeOfDay(values.windowEnd);
    if (start === null) {
      addError('windowStart', 'Enter a time, like 08:00.');
    }
    if (end === null) {
      addError('windowEnd', 'Enter a time, like 20:00.');
    } else if (end === start) {
      addError('windowEnd', 'Must differ from the start.');
    }
  });
export type ScheduleFormValues = z.infer<typeof scheduleFormSchema>;

export function buildFormValues(schedule: MetricSchedule): ScheduleFormValues {
  return {
    intervalSec: String(schedule.intervalSec),
    metrics: schedule.metrics,
    enabled: schedule.enabled,
    hasWindow: schedule.windowStart !== null,
    windowStart: schedule.windowStart ?? '08:00',
    windowEnd: schedule.windowEnd ?? '20:00',
  };
}

export function applyFormValues(
  schedule: MetricSchedule,
  values: ScheduleFormValues,
): MetricSchedule {
  return {
    ...schedule,
    intervalSec: Number(values.intervalSec),
    metrics: values.metrics,
    enabled: values.enabled,
    windowStart: values.hasWindow ? parseTimeOfDay(values.windowStart) : null,
    windowEnd: values.hasWindow ? parseTimeOfDay(values.windowEnd) : null,
  };
}
