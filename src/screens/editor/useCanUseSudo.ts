import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

export function useCanUseSudo(serverId: string): boolean {
  return useRecord(useServices().servers, serverId)?.osFamily !== 'windows';
}
