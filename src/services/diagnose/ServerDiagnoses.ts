import { createStore } from 'zustand/vanilla';
import type { AiServices } from '../ai/createAiServices';
import { DiagnosedHost, type HostDependencies } from './DiagnosedHost';
import { Diagnosis } from './Diagnosis';
import type { DiagnosisScope, HostProfile, ScopeKind } from './types';

export type DiagnosisDependencies = HostDependencies &
  Pick<AiServices, 'createConversationSession'>;

interface ServerDiagnosesState {
  profile: HostProfile | null;
  /** Why `profile` could not load, or null. */
  error: unknown;
  scopeKind: ScopeKind;
  /** A kind has no diagnosis until its service or container is chosen. */
  diagnosesByKind: Partial<Record<ScopeKind, Diagnosis>>;
}

/** The selected scope of one server, and the last diagnosis of each of its scopes. */
export class ServerDiagnoses {
  readonly store = createStore<ServerDiagnosesState>(() => ({
    profile: null,
    error: null,
    scopeKind: 'system',
    diagnosesByKind: {},
  }));
  readonly host: DiagnosedHost;
  private readonly diagnosesByScopeKey = new Map<string, Diagnosis>();
  private isLoadingProfile = false;

  constructor(
    serverId: string,
    private readonly services: DiagnosisDependencies,
  ) {
    this.host = new DiagnosedHost(serverId, services);
  }

  /** Loads the profile once. Never rejects: a failure becomes the state's `error`. */
  async loadProfile(): Promise<void> {
    if (this.isLoadingProfile || this.store.getState().profile) {
      return;
    }
    this.isLoadingProfile = true;
    this.store.setState({ error: null });
    try {
      this.store.setState({ profile: await this.host.detectProfile() });
      this.selectScope({ kind: 'system' });
    } catch (error) {
      this.store.setState({ error });
    } finally {
      this.isLoadingProfile = false;
    }
  }

  selectScopeKind(scopeKind: ScopeKind): void {
    this.store.setState({ scopeKind });
  }

  selectScope(scope: DiagnosisScope): Diagnosis {
    const scopeKey = JSON.stringify(scope);
    const diagnosis = this.diagnosesByScopeKey.get(scopeKey) ?? this.createDiagnosis(scope);
    this.diagnosesByScopeKey.set(scopeKey, diagnosis);
    this.store.setState(({ diagnosesByKind }) => ({
      scopeKind: scope.kind,
      diagnosesByKind: { ...diagnosesByKind, [scope.kind]: diagnosis },
    }));
    return diagnosis;
  }

  dispose(): void {
    this.diagnosesByScopeKey.forEach(diagnosis => diagnosis.dispose());
  }

  private createDiagnosis(scope: DiagnosisScope): Diagnosis {
    const { profile } = this.store.getState();
    if (!profile) {
      throw new Error('selectScope was called before loadProfile succeeded');
    }
    const { serverId } = this.host;
    const session = this.services.createConversationSession({ serverId, purpose: 'diagnose' });
    return new Diagnosis(scope, session, this.host, profile);
  }
}
