import { z } from 'zod';
import type { RecordCollection } from '../storage/RecordCollection';
import { METRIC_KINDS } from './types';

export const MIN_INTERVAL_SEC = 2;
export const MAX_INTERVAL_SEC = 300;

/** "HH:mm" in the device's time zone. */
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const metricScheduleSchema = z.object({
  id: z.string(),
  serverId: z.string(),
  intervalSec: z.number().int().min(MIN_INTERVAL_SEC).max(MAX_INTERVAL_SEC),
  windowStart: timeOfDaySchema.nullable(),
  windowEnd: timeOfDaySchema.nullable(),
  metrics: z.array(z.enum(METRIC_KINDS)).min(1),
  /** Whether the server is sampled from any screen. Only then does the window apply. */
  enabled: z.boolean(),
});
export type MetricSchedule = z.infer<typeof metricScheduleSchema>;

/** Derived from `serverId`, so that two devices edit one record. */
export function getScheduleId(serverId: string): string {
  return `metricSchedule-${serverId}`;
}

export function createDefaultSchedule(serverId: string): MetricSchedule {
  return {
    id: getScheduleId(serverId),
    serverId,
    intervalSec: 5,
    windowStart: null,
    windowEnd: null,
    metrics: [...METRIC_KINDS],
    enabled: false,
  };
}

export function getSchedule(
  schedules: RecordCollection<MetricSchedule>,
  serverId: string,
): MetricSchedule {
  return schedules.findRecord(getScheduleId(serverId)) ?? createDefaultSchedule(serverId);
}

function getMinuteOfDay(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

/** The window includes its start and excludes its end. An end before the start is on the next day. */
export function isOutsideWindow(
  { enabled, windowStart, windowEnd }: MetricSchedule,
  time: number,
): boolean {
  if (!enabled || windowStart === null || windowEnd === null) {
    return false;
  }
  const date = new Date(time);
  const minuteOfDay = date.getHours() * 60 + date.getMinutes();
  const isBeforeStart = minuteOfDay < getMinuteOfDay(windowStart);
  const isAfterEnd = minuteOfDay >= getMinuteOfDay(windowEnd);
  return windowStart < windowEnd ? isBeforeStart || isAfterEnd : isBeforeStart && isAfterEnd;
}
