import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ShellDialect } from '../../services/ai/commandRisk';

/** The server decides how a command is parsed, whatever language the model tagged it with. */
export function useShellDialect(serverId: string | null): ShellDialect {
  const server = useRecord(useServices().servers, serverId);
  return server?.osFamily === 'windows' ? 'powershell' : 'posix';
}
