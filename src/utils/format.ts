import { format } from 'date-fns/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];
const BYTES_PER_UNIT = 1024;

/** Returns a size in binary units, as `ls -h` and `df -h` count them: "180 B", "58.2 MB". */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= BYTES_PER_UNIT && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex === 0 || value >= 100 ? 0 : 1;
  return `${Number(value.toFixed(fractionDigits))} ${BYTE_UNITS[unitIndex]}`;
}

/** Returns "0.4 s", "42 s", "5 min", "3 h 10 min" or "4 days". */
export function formatDuration(durationMs: number): string {
  const seconds = durationMs / 1000;
  if (seconds < 10) {
    return `${Number(seconds.toFixed(1))} s`;
  }
  if (seconds < 60) {
    return `${Math.floor(seconds)} s`;
  }
  const minutes = Math.floor(seconds / 60);
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = Math.floor(minutes / 60);
  if (hours < 48) {
    return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
  }
  return `${Math.floor(hours / 24)} days`;
}

/** Returns "1 server" or "1,200 servers". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Returns "14:30". */
export function formatTime(time: number): string {
  return format(time, 'HH:mm');
}

/** Returns "14 Nov 2026". */
export function formatDate(time: number): string {
  return format(time, 'd MMM yyyy');
}

/** Returns "Today, 09:47", "Yesterday, 18:40", "6 Jan, 11:20" or "14 Nov 2026". */
export function formatDateTime(time: number, currentTime: number): string {
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (dayCount === 0) {
    return `Today, ${formatTime(time)}`;
  }
  if (dayCount === 1) {
    return `Yesterday, ${formatTime(time)}`;
  }
  return isSameYear(time, currentTime) ? format(time, 'd MMM, HH:mm') : formatDate(time);
}
