import { SERVER_DEFAULTS } from '../../types/server';
import { portSchema } from './fieldSchemas';
import type { ConfigBlock, ConfigDirective } from './sshConfigSyntax';

export interface SshConfigHost {
  /** The alias that is passed to `ssh`. */
  name: string;
  hostname: string;
  /** NaN if the config's value is not a valid port. */
  port: number;
  username?: string;
  /** Comma-separated hops, outermost first. */
  proxyJump?: string;
  proxyCommand?: string;
  identityFiles: string[];
}

/** Returns whether `pattern` names one host, without a wildcard or a negation. */
export function isLiteralPattern(pattern: string): boolean {
  return !/^!|[*?]/.test(pattern);
}

export function parsePort(text: string): number {
  return portSchema.safeParse(text).data ?? NaN;
}

/** Replaces tokens such as `%h`. An unknown token is kept. */
export function expandTokens(
  text: string,
  valuesByToken: Record<string, string | undefined>,
): string {
  return text.replace(/%(.)/g, (token, letter: string) =>
    letter === '%' ? '%' : (valuesByToken[letter] ?? token),
  );
}

function compilePattern(pattern: string): RegExp {
  const escapedPattern = pattern.replace(/[\\^$.|+()[\]{}]/g, '\\$&').replace(/\?/g, '.');
  const [prefix, ...middleParts] = escapedPattern.split(/\*+/);
  const suffix = middleParts.pop();
  // A lookahead with a backreference cannot backtrack, so many stars cannot freeze the import.
  const middle = middleParts.map((part, index) => `(?=(.*?${part}))\\${index + 1}`).join('');
  return new RegExp(suffix === undefined ? `^${prefix}$` : `^${prefix}${middle}.*${suffix}$`);
}

/** A block applies if one of its patterns matches and none of its negated ones does. */
function createBlockMatcher({ patterns }: ConfigBlock): (name: string) => boolean {
  const included = patterns.filter(pattern => !pattern.startsWith('!')).map(compilePattern);
  const excluded = patterns
    .filter(pattern => pattern.startsWith('!'))
    .map(pattern => compilePattern(pattern.slice(1)));
  return name =>
    included.some(regex => regex.test(name)) && !excluded.some(regex => regex.test(name));
}

/** Resolves a name as `ssh -G` does. */
export class SshConfigResolver {
  /** Most blocks name one host. The index keeps a large config from taking quadratic time. */
  private readonly literalBlocksByName = new Map<string, Set<ConfigBlock>>();
  private readonly wildcardBlocks: { block: ConfigBlock; matchesName(name: string): boolean }[] =
    [];

  constructor(blocks: ConfigBlock[]) {
    for (const block of blocks) {
      if (block.patterns.every(isLiteralPattern)) {
        for (const name of block.patterns) {
          this.literalBlocksByName.set(
            name,
            (this.literalBlocksByName.get(name) ?? new Set()).add(block),
          );
        }
      } else {
        this.wildcardBlocks.push({ block, matchesName: createBlockMatcher(block) });
      }
    }
  }

  resolveHost(name: string): SshConfigHost {
    const directives = this.listDirectives(name);
    const findValue = (keyword: string): string | undefined =>
      directives.find(directive => directive.keyword === keyword)?.value;
    // ProxyJump and ProxyCommand compete: the first of either wins, even if it is `none`.
    const proxy = directives.find(directive => directive.keyword.startsWith('proxy'));
    const proxyValue = proxy?.value.toLowerCase() === 'none' ? undefined : proxy?.value;
    return {
      name,
      hostname: expandTokens(findValue('hostname') ?? '%h', { h: name }).toLowerCase(),
      port: parsePort(findValue('port') ?? String(SERVER_DEFAULTS.port)),
      username: findValue('user'),
      proxyJump: proxy?.keyword === 'proxyjump' ? proxyValue : undefined,
      proxyCommand: proxy?.keyword === 'proxycommand' ? proxyValue : undefined,
      identityFiles: directives
        .filter(
          ({ keyword, value }) => keyword === 'identityfile' && value.toLowerCase() !== 'none',
        )
        .map(directive => directive.value),
    };
  }

  /** Returns the directives that apply to `name`, in file order. */
  private listDirectives(name: string): ConfigDirective[] {
    const wildcardBlocks = this.wildcardBlocks
      .filter(entry => entry.matchesName(name))
      .map(entry => entry.block);
    return [...(this.literalBlocksByName.get(name) ?? []), ...wildcardBlocks]
      .flatMap(block => block.directives)
      .sort((first, second) => first.lineNumber - second.lineNumber);
  }
}
