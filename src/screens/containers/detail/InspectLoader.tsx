import { useEffect, useState, type ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../../components/ui';
import type { ServerContainers } from '../../../services/containers/ServerContainers';
import { InspectPane } from './InspectPane';
import type { SearchProps } from './PaneFooter';

interface Props extends SearchProps {
  serverContainers: ServerContainers;
  containerId: string;
}

export function InspectLoader({ serverContainers, containerId, ...search }: Props): ReactNode {
  const [result, setResult] = useState<{ json: string } | { error: unknown } | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const controller = new AbortController();
    serverContainers.inspectContainer(containerId, controller.signal).then(
      json => setResult({ json }),
      error => controller.signal.aborted || setResult({ error }),
    );
    return () => controller.abort();
  }, [containerId, isLoading, serverContainers]);

  if (isLoading) {
    return <LoadingState message="Loading details…" />;
  }
  if ('error' in result) {
    return <ErrorState error={result.error} onRetry={() => setResult(null)} />;
  }
  return <InspectPane json={result.json} {...search} />;
}
