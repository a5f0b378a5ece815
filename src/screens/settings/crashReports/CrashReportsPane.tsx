import type { ReactNode } from 'react';

export function useCrashReportsSummary(): string {
  return '';
}

export function CrashReportsPane(): ReactNode {
  return null;
}
