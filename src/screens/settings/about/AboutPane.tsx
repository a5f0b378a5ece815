import type { ReactNode } from 'react';

export function useAboutSummary(): string {
  return '';
}

export function AboutPane(): ReactNode {
  return null;
}
