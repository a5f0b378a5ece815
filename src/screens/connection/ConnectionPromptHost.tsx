import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { CredentialPrompt } from './CredentialPrompt';
import { HostKeyPrompt } from './HostKeyPrompt';

/** Shows the first prompt of the queue, above whichever screen is open. */
export function ConnectionPromptHost(): ReactNode {
  const prompt = useStore(useServices().prompts.store, state => state.prompts[0]);
  if (!prompt) {
    return null;
  }
  return prompt.kind === 'hostKey' ? (
    <HostKeyPrompt key={prompt.id} prompt={prompt} />
  ) : (
    <CredentialPrompt key={prompt.id} prompt={prompt} />
  );
}
