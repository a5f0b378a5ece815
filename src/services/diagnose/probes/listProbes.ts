import type { DiagnosisScope, HostProfile, Probe } from '../types';
import { listContainerProbes } from './containerProbes';
import { listServiceProbes } from './serviceProbes';
import {
  ACTIVITY_PROBES,
  FAILURE_PROBES,
  listRuntimeProbes,
  RESOURCE_PROBES,
} from './systemProbes';

/** Returns the fixed set of read-only commands that examine `scope` on a host. */
export function listProbes(
  scope: DiagnosisScope,
  { serviceManager, runtimeName }: HostProfile,
): Probe[] {
  const resourceProbes = RESOURCE_PROBES[serviceManager];
  switch (scope.kind) {
    case 'system':
      return [
        ...ACTIVITY_PROBES[serviceManager],
        ...resourceProbes,
        ...FAILURE_PROBES[serviceManager],
        ...(runtimeName ? listRuntimeProbes(runtimeName) : []),
      ];
    case 'service':
      return [...listServiceProbes(serviceManager, scope.name), ...resourceProbes];
    case 'container':
      return [...listContainerProbes(scope.runtimeName, scope.name), ...resourceProbes];
  }
}
