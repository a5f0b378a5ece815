/** More names would push a dialog's buttons off a phone's screen. */
const MAX_NAME_COUNT = 10;

/** Returns "a", "a and b", or "a, b, … and 3 more". */
export function formatServerNames(servers: { name: string }[]): string {
  const names = servers.slice(0, MAX_NAME_COUNT).map(server => server.name);
  const lastPart =
    servers.length > names.length ? `${servers.length - names.length} more` : names.pop();
  return names.length > 0 ? `${names.join(', ')} and ${lastPart}` : (lastPart ?? '');
}
