import type { PlatformServices } from '../types/platformServices';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createAiServices, type AiServices } from './ai/createAiServices';
import {
  createContainerServices,
  type ContainerServices,
} from './containers/createContainerServices';
import {
  createCrashReportServices,
  type CrashReportServices,
} from './crashReports/createCrashReportServices';
import { createDiagnoseServices, type DiagnoseServices } from './diagnose/createDiagnoseServices';
import { createEditorServices, type EditorServices } from './editor/createEditorServices';
import { createFileServices, type FileServices } from './files/createFileServices';
import { createKeyServices, type KeyServices } from './keys/createKeyServices';
import { createLockServices, type LockServices } from './lock/createLockServices';
import { createMetricServices, type MetricServices } from './metrics/createMetricServices';
import { createRemoteServices, type RemoteServices } from './remote/createRemoteServices';
import { createServerServices, type ServerServices } from './servers/createServerServices';
import { createSnippetServices, type SnippetServices } from './snippets/createSnippetServices';
import { createSshServices, type SshServices } from './ssh/createSshServices';
import { createSyncServices, type SyncServices } from './sync/createSyncServices';
import { createTerminalServices, type TerminalServices } from './terminal/createTerminalServices';
import {
  createTerminalThemeServices,
  type TerminalThemeServices,
} from './terminalThemes/createTerminalThemeServices';

export interface AppServices
  extends
    CoreServices,
    SshServices,
    RemoteServices,
    KeyServices,
    ServerServices,
    TerminalThemeServices,
    TerminalServices,
    AiServices,
    FileServices,
    EditorServices,
    MetricServices,
    ContainerServices,
    DiagnoseServices,
    SnippetServices,
    CrashReportServices,
    SyncServices,
    LockServices {}

/** Each feature receives the services that it builds on. */
async function createFeatureServices(core: CoreServices): Promise<AppServices> {
  const ssh = await createSshServices(core);
  const base = { ...core, ...ssh, ...(await createRemoteServices({ ...core, ...ssh })) };
  const keys = await createKeyServices(base);
  const themes = await createTerminalThemeServices(core);
  const ai = await createAiServices(base);
  const containers = await createContainerServices(base);
  const features = {
    ...base,
    ...keys,
    ...themes,
    ...ai,
    ...containers,
    ...(await createServerServices({ ...base, ...keys })),
    ...(await createTerminalServices({ ...base, ...themes })),
    ...(await createFileServices(base)),
    ...(await createEditorServices(base)),
    ...(await createMetricServices(base)),
    ...(await createDiagnoseServices({ ...base, ...ai, ...containers })),
    ...(await createSnippetServices(base)),
    ...(await createCrashReportServices(core)),
    ...(await createLockServices(base)),
  };
  // Sync starts last, when every collection is open.
  return { ...features, ...(await createSyncServices(core)) };
}

/** Creates the services of one App instance. A failure disposes those that already started. */
export async function createAppServices(platform: PlatformServices): Promise<AppServices> {
  const core = await createCoreServices(platform);
  try {
    return await createFeatureServices(core);
  } catch (error) {
    core.dispose();
    throw error;
  }
}
