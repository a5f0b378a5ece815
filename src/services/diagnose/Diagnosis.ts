import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode } from '../../utils/errors/AppError';
import type { ConversationSession, MessageDraft } from '../ai/conversation/ConversationSession';
import type { RequestPrompts } from '../ai/conversation/RequestPreparer';
import type { DiagnosedHost } from './DiagnosedHost';
import { FixRunner, hasRunningFix } from './FixRunner';
import { buildProbeReport } from './probeReport';
import { listProbes } from './probes/listProbes';
import { createEmptyResult, runProbe } from './probes/runProbe';
import type { DiagnosisScope, HostProfile, Probe, ProbeResult } from './types';

/** Leaves one of the connection's five exec channels to the other tabs. */
const MAX_CONCURRENT_PROBES = 4;

export interface DiagnosisState {
  /** From `reported` on, the conversation's state tells the rest. */
  phase: 'idle' | 'probing' | 'reported';
  results: ProbeResult[];
  /** Why the probes could not finish, or null. */
  error: unknown;
  /** Why the denied probes could not be repeated, or null. */
  sudoError: unknown;
}

function discardCancellation(error: unknown): unknown {
  return hasErrorCode(error, 'cancelled') ? null : error;
}

function buildQuestion(scope: DiagnosisScope): MessageDraft {
  return scope.kind === 'system'
    ? { title: 'Whole system', text: 'Diagnose this server' }
    : { title: scope.name, text: `Diagnose the ${scope.kind} ${scope.name}` };
}

/** The probes, the conversation and the fixes for one scope of one server. */
export class Diagnosis {
  readonly store: StoreApi<DiagnosisState>;
  readonly fixes: FixRunner;
  private readonly probes: Probe[];
  private controller = new AbortController();
  /** Once the user has chosen sudo, a later run needs it too, to see the same evidence. */
  private hasChosenSudo = false;

  constructor(
    readonly scope: DiagnosisScope,
    readonly session: ConversationSession,
    readonly host: DiagnosedHost,
    private readonly profile: HostProfile,
  ) {
    this.probes = listProbes(scope, profile);
    this.fixes = new FixRunner(host);
    this.store = createStore<DiagnosisState>(() => ({
      phase: 'idle',
      results: this.createIdleResults(),
      error: null,
      sudoError: null,
    }));
  }

  /** Runs every probe, and starts a new conversation with their output. Never rejects. */
  async runDiagnosis(prompts: RequestPrompts): Promise<void> {
    if (!this.beginProbing()) {
      return;
    }
    this.clearFindings();
    this.store.setState({ results: this.createIdleResults() });
    try {
      await this.runProbes(this.probes, false);
    } catch (error) {
      this.store.setState({ phase: 'idle', error: discardCancellation(error) });
      return;
    }
    const hasSudoAccess = this.scope.kind === 'container' && this.host.usesSudoForContainers();
    if (this.hasChosenSudo || hasSudoAccess) {
      await this.repeatDeniedProbes();
    }
    await this.sendReport(prompts);
  }

  /** Asks for new findings if sudo works, and otherwise keeps the present ones. Never rejects. */
  async repeatWithSudo(prompts: RequestPrompts): Promise<void> {
    if (!this.beginProbing()) {
      return;
    }
    if (await this.repeatDeniedProbes()) {
      this.clearFindings();
      await this.sendReport(prompts);
    } else {
      this.store.setState({ phase: 'reported' });
    }
  }

  stopProbes(): void {
    this.controller.abort();
  }

  dispose(): void {
    this.stopProbes();
    this.session.stopReply();
    this.fixes.stopAllFixes();
  }

  private createIdleResults(): ProbeResult[] {
    return this.probes.map(probe => createEmptyResult(probe, 'idle'));
  }

  /** Returns false while probes or a fix still run. */
  private beginProbing(): boolean {
    if (this.store.getState().phase === 'probing' || hasRunningFix(this.fixes.store.getState())) {
      return false;
    }
    this.controller = new AbortController();
    this.store.setState({ phase: 'probing', error: null, sudoError: null });
    return true;
  }

  private clearFindings(): void {
    this.session.resetConversation();
    this.fixes.clearRuns();
  }

  /** Resolves whether sudo worked. */
  private async repeatDeniedProbes(): Promise<boolean> {
    const deniedResults = this.store.getState().results.filter(({ status }) => status === 'denied');
    try {
      await this.runProbes(
        deniedResults.map(({ probe }) => probe),
        true,
      );
      this.hasChosenSudo = true;
    } catch (error) {
      this.hasChosenSudo = false;
      this.store.setState({ sudoError: discardCancellation(error) });
    }
    return this.hasChosenSudo;
  }

  /** The first rejection cancels the other probes. An unfinished probe keeps its previous result. */
  private async runProbes(probes: Probe[], usesSudo: boolean): Promise<void> {
    const controller = new AbortController();
    this.controller.signal.addEventListener('abort', () => controller.abort());
    const { isJournalRestricted } = this.profile;
    const options = { signal: controller.signal, usesSudo, isJournalRestricted };
    const previousResults = this.store
      .getState()
      .results.filter(({ probe }) => probes.includes(probe));
    const errors: unknown[] = [];

    const updateProbe = async (previousResult: ProbeResult): Promise<void> => {
      this.replaceResult(createEmptyResult(previousResult.probe, 'running'));
      try {
        this.replaceResult(await runProbe(this.host, previousResult.probe, options));
      } catch (error) {
        errors.push(error);
        controller.abort();
        this.replaceResult(previousResult);
      }
    };
    const runLimited = pLimit(MAX_CONCURRENT_PROBES);
    await Promise.all(previousResults.map(result => runLimited(updateProbe, result)));
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private replaceResult(newResult: ProbeResult): void {
    this.store.setState(({ results }) => ({
      results: results.map(result => (result.probe === newResult.probe ? newResult : result)),
    }));
  }

  private async sendReport(prompts: RequestPrompts): Promise<void> {
    const attachment = await buildProbeReport(this.store.getState().results);
    if (this.controller.signal.aborted) {
      this.store.setState({ phase: 'idle' });
      return;
    }
    this.store.setState({ phase: 'reported' });
    await this.session.sendMessage({ ...buildQuestion(this.scope), attachment }, prompts);
  }
}
