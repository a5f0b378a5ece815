import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { ErrorState, LoadingState } from '../../../components/ui';
import type { DiagnosedHost } from '../../../services/diagnose/DiagnosedHost';
import type { DiagnosisScope, ServiceInfo, ServiceManager } from '../../../services/diagnose/types';
import { NamePickerList, type NameOption } from './NamePickerList';

const STATE_BADGES: Record<ServiceInfo['state'], NameOption['badge']> = {
  failed: { label: 'Failed', tone: 'error' },
  restarting: { label: 'Restarting', tone: 'info' },
  running: { label: 'Active', tone: 'primary' },
  stopped: { label: 'Stopped', tone: 'neutral' },
  unknown: undefined,
};

interface Props {
  host: DiagnosedHost;
  serviceManager: ServiceManager;
  onSelect(scope: DiagnosisScope): void;
}

export function ServicePicker({ host, serviceManager, onSelect }: Props): ReactNode {
  const [result, setResult] = useState<{ services?: ServiceInfo[]; error?: unknown }>({});
  const [revision, reloadList] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    setResult({});
    host.listServices(serviceManager).then(
      services => setResult({ services }),
      error => setResult({ error }),
    );
  }, [host, revision, serviceManager]);

  if (result.error) {
    return <ErrorState error={result.error} onRetry={reloadList} />;
  }
  if (!result.services) {
    return <LoadingState message="Loading services…" />;
  }
  return (
    <NamePickerList
      pluralNoun="services"
      options={result.services.map(service => ({ ...service, badge: STATE_BADGES[service.state] }))}
      onSelect={name => onSelect({ kind: 'service', name })}
    />
  );
}
