import { createDefaultSchedule, type MetricSchedule } from '../../../src/services/metrics/schedule';
import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';

export function getChart({ page }: PreviewApp, title: string) {
  return page.getByRole('img', { name: new RegExp(`^${title} chart`) });
}

/** Reads the number of plotted samples from the chart's VoiceOver summary. */
export async function countPlottedSamples(app: PreviewApp, title: string) {
  const summary = await getChart(app, title).getAttribute('aria-label');
  return Number(/(\d+) samples?/.exec(summary!)![1]);
}

export function waitUntilLive({ page }: PreviewApp) {
  return expect(page.getByText('Live', { exact: true })).toBeVisible();
}

export function buildScheduleRecord(serverId: string, overrides: Partial<MetricSchedule>) {
  return { type: 'metricSchedule', value: { ...createDefaultSchedule(serverId), ...overrides } };
}
