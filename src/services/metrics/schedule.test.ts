import { createDefaultSchedule, isOutsideWindow } from './schedule';
import {
  buildFormValues,
  parseTimeOfDay,
  scheduleFormSchema,
  type ScheduleFormValues,
} from './scheduleForm';

const SCHEDULE = { ...createDefaultSchedule('server'), enabled: true };

function getLocalTime(timeOfDay: string) {
  return new Date(`2027-01-08T${timeOfDay}`).getTime();
}

function listInvalidFields(changes: Partial<ScheduleFormValues>) {
  const { error } = scheduleFormSchema.safeParse({ ...buildFormValues(SCHEDULE), ...changes });
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

test.each([
  ['08:00', '20:00', '07:59', true],
  ['08:00', '20:00', '08:00', false],
  ['08:00', '20:00', '20:00', true],
  ['22:00', '06:00', '23:30', false],
  ['22:00', '06:00', '05:59', false],
  ['22:00', '06:00', '12:00', true],
])(
  'for a window from %s to %s, whether %s is outside is %s',
  (windowStart, windowEnd, time, expected) => {
    expect(isOutsideWindow({ ...SCHEDULE, windowStart, windowEnd }, getLocalTime(time))).toBe(
      expected,
    );
  },
);

test('ignores the window of a disabled schedule', () => {
  const schedule = { ...SCHEDULE, enabled: false, windowStart: '08:00', windowEnd: '09:00' };

  expect(isOutsideWindow(schedule, getLocalTime('12:00'))).toBe(false);
});

test.each([
  ['8', '08:00'],
  [' 8:30 ', '08:30'],
  ['830', '08:30'],
  ['22.15', '22:15'],
  ['8:30 PM', '20:30'],
  ['12am', '00:00'],
  ['24:00', '00:00'],
  ['24:01', null],
  ['8:60', null],
  ['13pm', null],
  ['', null],
])('reads the time "%s" as %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});

test.each(['2', '300', ' 5 '])('accepts the interval "%s"', intervalSec => {
  expect(listInvalidFields({ intervalSec })).toEqual([]);
});

test.each(['1', '301', '2.5', '', 'five'])('rejects the interval "%s"', intervalSec => {
  expect(listInvalidFields({ intervalSec })).toEqual(['intervalSec']);
});

test('rejects a schedule without metrics', () => {
  expect(listInvalidFields({ metrics: [] })).toEqual(['metrics']);
});

test('rejects a window that ends when it starts', () => {
  expect(listInvalidFields({ hasWindow: true, windowStart: '8', windowEnd: '08:00' })).toEqual([
    'windowEnd',
  ]);
});
