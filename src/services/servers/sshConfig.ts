import { AppError } from '../../utils/errors/AppError';
import { formatBytes, formatCount } from '../../utils/format';
import { hostnameSchema, usernameSchema } from './fieldSchemas';
import { isLiteralPattern, SshConfigResolver, type SshConfigHost } from './SshConfigResolver';
import { parseConfigSyntax } from './sshConfigSyntax';

/** A typical host takes 150 bytes, so this leaves room for the most hosts and their comments. */
export const MAX_SSH_CONFIG_BYTES = 512 * 1024;
const MAX_HOST_COUNT = 2000;

export interface SshConfig {
  /** Each name on a `Host` line that is not a pattern, in file order. */
  hosts: SshConfigHost[];
  /** Sentences for the user about what cannot be imported. */
  warnings: string[];
  ignoredKeywords: string[];
  /** Also resolves names without a `Host` line, as a jump host may be. */
  resolver: SshConfigResolver;
}

/** Returns why `host` cannot be saved as a server, or null if it can. */
export function findHostProblem({ hostname, port, username }: SshConfigHost): string | null {
  if (!hostnameSchema.safeParse(hostname).success) {
    return `“${hostname}” isn’t a valid hostname.`;
  }
  if (Number.isNaN(port)) {
    return `The port for ${hostname} isn’t a number from 1 to 65535.`;
  }
  return usernameSchema.optional().safeParse(username).success
    ? null
    : `The user for ${hostname} is empty or too long.`;
}

export function formatSkippedHost(name: string, problem: string): string {
  return `${name} was left out. ${problem}`;
}

export function parseSshConfig(text: string): SshConfig {
  if (text.length > MAX_SSH_CONFIG_BYTES) {
    throw new AppError(
      'sshConfigTooLarge',
      `text length ${text.length} exceeds ${MAX_SSH_CONFIG_BYTES}`,
      {
        detail: `The limit is ${formatBytes(MAX_SSH_CONFIG_BYTES)}.`,
      },
    );
  }
  if (text.includes('\0')) {
    throw new AppError('sshConfigNotText', 'text contains a NUL character');
  }
  const { blocks, warnings, ignoredKeywords } = parseConfigSyntax(text);
  const names = new Set(blocks.flatMap(block => block.patterns).filter(isLiteralPattern));
  if (names.size > MAX_HOST_COUNT) {
    throw new AppError('sshConfigTooLarge', `host count ${names.size} exceeds ${MAX_HOST_COUNT}`, {
      detail: `The limit is ${formatCount(MAX_HOST_COUNT, 'host')}.`,
    });
  }
  const resolver = new SshConfigResolver(blocks);
  const hosts: SshConfigHost[] = [];
  for (const name of names) {
    const host = resolver.resolveHost(name);
    const problem = findHostProblem(host);
    if (problem === null) {
      hosts.push(host);
    } else {
      warnings.push(formatSkippedHost(name, problem));
    }
  }
  return { hosts, warnings, ignoredKeywords, resolver };
}
