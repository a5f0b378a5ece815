import { useEffect, type ReactNode } from 'react';
import { LoadingState } from '../../../components/ui';
import type { DiagnosisScope } from '../../../services/diagnose/types';
import { getStateBadge } from '../../containers/containerLabels';
import { ListFailure } from '../../containers/ListFailure';
import { useServerContainers } from '../../containers/useServerContainers';
import { NamePickerList } from './NamePickerList';

interface Props {
  serverId: string;
  onSelect(scope: DiagnosisScope): void;
}

export function ContainerPicker({ serverId, onSelect }: Props): ReactNode {
  const { serverContainers, containers, runtime, error, usesSudo, preferredRuntimeName } =
    useServerContainers(serverId);

  // A change of access discards the list, so it loads again.
  useEffect(() => {
    const controller = new AbortController();
    void serverContainers.refreshList(controller.signal);
    return () => controller.abort();
  }, [preferredRuntimeName, serverContainers, usesSudo]);

  if (!containers || !runtime) {
    return error ? (
      <ListFailure serverId={serverId} />
    ) : (
      <LoadingState message="Loading containers…" />
    );
  }
  return (
    <NamePickerList
      pluralNoun="containers"
      options={containers.map(container => ({
        name: container.name,
        description: container.image,
        badge: getStateBadge(container),
      }))}
      onSelect={name => onSelect({ kind: 'container', name, runtimeName: runtime.name })}
    />
  );
}
