import type { RequestPrompts } from '../../src/services/ai/conversation/RequestPreparer';
import type { AppServices } from '../../src/services/createAppServices';
import type { Diagnosis } from '../../src/services/diagnose/Diagnosis';
import type { DiagnosisScope } from '../../src/services/diagnose/types';
import { waitUntil } from './waitUntil';

export const AGREEING_PROMPTS: RequestPrompts = {
  requestProviderSetup: async () => {},
  requestConsent: async () => true,
};

/** Connects to the server, and returns its diagnosis for `scope`, which has not run yet. */
export async function openDiagnosis(
  services: AppServices,
  serverId: string,
  scope: DiagnosisScope = { kind: 'system' },
) {
  await services.connections.connectServer(serverId);
  const diagnoses = services.getServerDiagnoses(serverId);
  await diagnoses.loadProfile();
  return diagnoses.selectScope(scope);
}

export function getProbeResult(diagnosis: Diagnosis, title: string) {
  return diagnosis.store.getState().results.find(({ probe }) => probe.title === title)!;
}

export function getFixRun(diagnosis: Diagnosis, command: string) {
  return diagnosis.fixes.store.getState().runsByProposal.get(command);
}

export async function waitForPrompt({ prompts }: AppServices) {
  await waitUntil(() => prompts.store.getState().prompts[0]);
  return prompts.store.getState().prompts[0];
}
