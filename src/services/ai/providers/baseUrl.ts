import ipaddr from 'ipaddr.js';
import type { ProviderKind } from '../../../types/ai';

/** React Native's `URL` neither validates nor normalizes, and it misreads IPv6 hosts. */
const URL_PATTERN =
  /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[\w-]+(?:\.[\w-]+)*\.?)(?::(\d{1,5}))?(\/[^\s?#\\]*)?(\?[^\s#]*)?(?:#\S*)?$/i;
/** Users often paste a whole endpoint from a curl example. */
const ENDPOINT_SUFFIX =
  /\/(chat\/completions|responses|messages|models|api\/(chat|generate|tags))$/;
const PRIVATE_IP_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const MAX_PORT = 65535;

export interface BaseUrl {
  /** The scheme, host and port, in lowercase and without a default port. */
  origin: string;
  /** Without the brackets of an IPv6 address. */
  hostname: string;
  port: number;
  path: string;
  query: string;
  isLocal: boolean;
  /** App Transport Security permits plain HTTP only on the local network. */
  isBlockedByIos: boolean;
}

function isLocalHost(hostname: string): boolean {
  if (ipaddr.isValid(hostname)) {
    return PRIVATE_IP_RANGES.includes(ipaddr.process(hostname).range());
  }
  return !hostname.includes('.') || hostname.endsWith('.local');
}

/** Returns null if `text` is not an HTTP URL. Without a scheme, only a local host gets plain HTTP. */
export function parseBaseUrl(text: string): BaseUrl | null {
  const match = URL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, typedScheme, typedHost, typedPort, path = '', query = ''] = match;
  const host = typedHost.toLowerCase();
  const hostname = host.replace(/^\[|\]$|\.$/g, '');
  const isLocal = isLocalHost(hostname);
  const scheme = typedScheme?.toLowerCase() ?? (isLocal ? 'http' : 'https');
  const defaultPort = scheme === 'https' ? 443 : 80;
  const port = Number(typedPort ?? defaultPort);
  if (port < 1 || port > MAX_PORT) {
    return null;
  }
  return {
    origin: `${scheme}://${host}${port === defaultPort ? '' : `:${port}`}`,
    path: path
      .replace(/\/+/g, '/')
      .replace(/\/$/, '')
      .replace(ENDPOINT_SUFFIX, '')
      .replace(/\/V1$/, '/v1'),
    query,
    hostname,
    port,
    isLocal,
    isBlockedByIos: scheme === 'http' && !isLocal,
  };
}

/** Appends `/v1` where it is missing. A compatible server's own path, such as Gemini's, is kept. */
export function formatBaseUrl({ origin, path, query }: BaseUrl, kind: ProviderKind): string {
  const needsVersion = kind === 'anthropic' ? !path.endsWith('/v1') : path === '';
  return `${origin}${path}${needsVersion ? '/v1' : ''}${query}`;
}

/** Returns `baseUrl` with `/v1` after its path, or null if the path already names a version. */
export function addMissingVersion(baseUrl: string): string | null {
  const hasVersion = /\/v\d/.test(parseBaseUrl(baseUrl)?.path ?? '');
  return hasVersion ? null : buildEndpointUrl(baseUrl, '/v1');
}

/** Returns `baseUrl` itself if it is not a URL. */
export function getOrigin(baseUrl: string): string {
  return parseBaseUrl(baseUrl)?.origin ?? baseUrl;
}

/** Keeps the query of `baseUrl`, in which Azure expects `api-version`. */
export function buildEndpointUrl(baseUrl: string, endpointPath: string, extraQuery = ''): string {
  const [address, baseQuery] = baseUrl.split('?');
  const query = [baseQuery, extraQuery].filter(Boolean).join('&');
  return `${address}${endpointPath}${query && `?${query}`}`;
}
