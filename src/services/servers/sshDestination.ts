import { hostnameSchema, removeInvisibleCharacters } from './fieldSchemas';
import { splitArguments } from './splitArguments';

export interface SshDestination {
  hostname: string;
  /** As written, so that the port field can report a value that is out of range. */
  port?: string;
  username?: string;
  proxyJump?: string;
}

type CommandOptions = Partial<SshDestination>;

/** Captures the arguments. The command may follow a shell prompt or `sudo`. */
const SSH_COMMAND_PATTERN = /^(?:[$%#>]\s*)?(?:sudo\s+)?ssh\s([^]*)$/i;
/** Flags without a value, then one of the flags of ssh(1) that take a value, then that value if attached. */
const VALUE_FLAG_PATTERN = /^-[^-]*?([BbcDEeFIiJLlmOoPpQRSWw])(.*)$/;
const OPTION_NAMES = new Map<string, keyof CommandOptions>([
  ['p', 'port'],
  ['l', 'username'],
  ['J', 'proxyJump'],
  ['port', 'port'],
  ['user', 'username'],
  ['proxyjump', 'proxyJump'],
  ['hostname', 'hostname'],
]);

function splitPort(address: string): Pick<SshDestination, 'hostname' | 'port'> {
  // Without brackets, an address with several colons is IPv6 and has no port.
  const match = /^(\[.+\]|[^:]+):(\d+)$/.exec(address);
  return match ? { hostname: match[1], port: match[2] } : { hostname: address };
}

/** Drops a password (`user:password`) and connection parameters (`user;fingerprint=…`). */
function decodeUriUsername(userInfo: string): string {
  const [encodedUsername] = userInfo.split(/[:;]/);
  try {
    return decodeURIComponent(encodedUsername);
  } catch {
    return encodedUsername;
  }
}

/** Parses `[user@]host[:port]` or `ssh://[user@]host[:port]`, without validating the host. */
export function splitDestination(text: string): SshDestination {
  const uriAuthority = /^(?:ssh|sftp|scp):\/\/([^/]*)/i.exec(text)?.[1];
  const authority = uriAuthority ?? text;
  const separatorIndex = authority.lastIndexOf('@');
  const userInfo = authority.slice(0, Math.max(separatorIndex, 0));
  const username = uriAuthority === undefined ? userInfo : decodeUriUsername(userInfo);
  return { ...splitPort(authority.slice(separatorIndex + 1)), username: username || undefined };
}

function parseOption(flag: string, value: string): CommandOptions {
  const [, keyword = '', keywordValue] = /^(\w+)[\s=]+(.+)$/.exec(value) ?? [];
  const name = OPTION_NAMES.get(flag === 'o' ? keyword.toLowerCase() : flag);
  return name ? { [name]: flag === 'o' ? keywordValue : value } : {};
}

/** As in ssh, the first value of an option wins. */
function mergeOptions(earlier: CommandOptions, later: CommandOptions): CommandOptions {
  return {
    hostname: earlier.hostname ?? later.hostname,
    port: earlier.port ?? later.port,
    username: earlier.username ?? later.username,
    proxyJump: earlier.proxyJump ?? later.proxyJump,
  };
}

/** Options may follow the destination. The next other argument starts the remote command. */
function parseCommandArguments(commandArguments: string[]): CommandOptions {
  const remainingArguments = [...commandArguments];
  let options: CommandOptions = {};
  let hasDestination = false;
  while (remainingArguments.length > 0) {
    const argument = remainingArguments.shift() ?? '';
    const [, flag, attachedValue] = VALUE_FLAG_PATTERN.exec(argument) ?? [];
    if (flag) {
      options = mergeOptions(
        options,
        parseOption(flag, attachedValue || (remainingArguments.shift() ?? '')),
      );
    } else if (!argument.startsWith('-')) {
      if (hasDestination) {
        break;
      }
      hasDestination = true;
      options = mergeOptions(options, splitDestination(argument));
    }
  }
  return options;
}

/** Undoes what a chat or a web page does to a command: backticks, typographic quotes and dashes. */
function restorePlainText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(/`/g, '')
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .trim();
}

/** Parses an address, an `ssh://` link or an `ssh` command. Returns null if it has no valid host. */
export function parseSshDestination(text: string): SshDestination | null {
  const line = restorePlainText(text);
  const hasOption = /\s-[a-z]/i.test(line);
  const commandText = SSH_COMMAND_PATTERN.exec(line)?.[1] ?? (hasOption ? line : undefined);
  // A single-line field turns each line continuation into a backslash between spaces.
  const commandArguments = splitArguments(commandText?.replace(/\s\\\s/g, ' ') ?? '') ?? [];
  const destination =
    commandText === undefined ? splitDestination(line) : parseCommandArguments(commandArguments);
  const hostname = hostnameSchema.safeParse(destination.hostname).data;
  return hostname === undefined ? null : { ...destination, hostname };
}
