import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../createCoreServices';
import type { LocalCollection } from '../storage/LocalCollection';
import type { SettingsGroup } from '../storage/SettingsGroup';
import { formatCrashReport } from './formatCrashReport';

const MAX_REPORT_COUNT = 20;

const crashReportSchema = z.object({ id: z.string(), createdAt: z.number(), text: z.string() });
export type CrashReport = z.infer<typeof crashReportSchema>;

const crashSettingsSchema = z.object({ isEnabled: z.boolean().catch(true) });

/** Redacted reports of unexpected errors. They stay on the device unless the user shares one. */
export class CrashReports {
  /** Newest first. Null until `loadReports` has run. */
  readonly store = createStore<{ reports: CrashReport[] | null }>(() => ({ reports: null }));
  readonly settings: SettingsGroup<z.infer<typeof crashSettingsSchema>>;
  private readonly collection: LocalCollection<CrashReport>;

  constructor(private readonly core: Pick<CoreServices, 'storage' | 'servers' | 'platform'>) {
    this.settings = core.storage.openSettings('crashReports', crashSettingsSchema);
    this.collection = core.storage.openLocalCollection('crashReport', crashReportSchema);
  }

  async loadReports(): Promise<void> {
    this.store.setState({ reports: (await this.collection.listRecords()).items });
  }

  /** Resolves null if reports are off or cannot be stored. It never rejects, which would report again. */
  async recordError(error: unknown, componentStack = ''): Promise<CrashReport | null> {
    if (!this.settings.getValues().isEnabled) {
      return null;
    }
    return this.saveReport(error, componentStack).catch(() => null);
  }

  async deleteReport(id: string): Promise<void> {
    await this.collection.deleteRecord(id);
    await this.loadReports();
  }

  /** Turning reports off also deletes the stored ones. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    await this.settings.updateValues({ isEnabled });
    if (!isEnabled) {
      await this.collection.deleteGroup();
      await this.loadReports();
    }
  }

  private async saveReport(error: unknown, componentStack: string): Promise<CrashReport> {
    const { crypto, clock } = this.core.platform;
    const report = {
      id: crypto.randomUUID(),
      createdAt: clock.getTime(),
      text: formatCrashReport(error, componentStack, this.core.servers.listRecords()),
    };
    await this.collection.saveRecord(report);
    const { items } = await this.collection.listRecords();
    await Promise.all(
      items.slice(MAX_REPORT_COUNT).map(({ id }) => this.collection.deleteRecord(id)),
    );
    await this.loadReports();
    return report;
  }
}
