import { readMetricFixture } from '../../../../test/support/metrics';
import { parseMacosReading } from './macosReading';

test('takes CPU usage from the last sample of top', () => {
  expect(parseMacosReading(readMetricFixture('macos-top'), 8).cpuPct).toBe(5.25);
});

test('reads unpadded hundredths', () => {
  const output = 'CPU usage: 5.0% user, 4.95% sys, 90.5% idle';

  expect(parseMacosReading(output, 8).cpuPct).toBeCloseTo(9.95);
});

test('adds up app, wired and compressed memory in the stated page size', () => {
  const output = `${readMetricFixture('macos-vm-stat')}hw.memsize: 17179869184\n`;

  expect(parseMacosReading(output, 8).memory).toEqual({
    totalBytes: 16 * 1024 ** 3,
    usedBytes: (450_000 - 8000 + 140_000 + 100_000) * 16_384,
  });
});

test('has no values for empty output', () => {
  expect(parseMacosReading('', null)).toMatchObject({ cpuPct: null, memory: null });
});
