import type { ReactNode } from 'react';

export function useProvidersSummary(): string {
  return '';
}

export function ProvidersPane(): ReactNode {
  return null;
}
