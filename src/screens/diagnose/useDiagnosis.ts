import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useRequestPrompts } from '../../components/ai/useRequestPrompts';
import { useConnectionState } from '../../hooks/useConnectionState';
import { useIsVisible } from '../../hooks/useIsVisible';
import type { RequestPrompts } from '../../services/ai/conversation/RequestPreparer';
import type { Diagnosis, DiagnosisState } from '../../services/diagnose/Diagnosis';
import { hasRunningFix } from '../../services/diagnose/FixRunner';

export interface DiagnosisProps {
  diagnosis: Diagnosis;
  prompts: RequestPrompts;
}

/** Returns the state of the probes, and whether they can start now. */
export function useDiagnosis(diagnosis: Diagnosis): DiagnosisState & { canStartProbes: boolean } {
  const state = useStore(diagnosis.store);
  const isFixRunning = useStore(diagnosis.fixes.store, hasRunningFix);
  const isConnected = useConnectionState(diagnosis.host.serverId)?.status === 'connected';
  return { ...state, canStartProbes: isConnected && !isFixRunning && state.phase !== 'probing' };
}

/**
 * The probes can end after the user has left the tab. These prompts then decline, so that no setup
 * screen or consent dialog interrupts other work. The tab offers to send when the user returns.
 */
export function useVisiblePrompts(): RequestPrompts {
  const prompts = useRequestPrompts();
  const isVisible = useIsVisible();
  const isVisibleRef = useRef(isVisible);
  useEffect(() => {
    isVisibleRef.current = isVisible;
    return () => {
      isVisibleRef.current = false;
    };
  }, [isVisible]);
  return {
    requestProviderSetup: async () =>
      isVisibleRef.current ? prompts.requestProviderSetup() : undefined,
    requestConsent: async request => isVisibleRef.current && prompts.requestConsent(request),
  };
}
