/** `certain`: any value is a secret. `possible`: a value is one if it looks generated. */
export type NameConfidence = 'certain' | 'possible' | 'none';

/** A cheap test that most names fail. */
const SECRET_FRAGMENT =
  /pass|pw|secret|token|key|auth|cred|psk|salt|pepper|sess|sid|sig|cookie|pin|code|jwt|bearer|community|pat|dsn|hmac|seed|mnemonic|licen|dockerc|hash/i;

// The remaining patterns match names in snake case.
const METADATA_NAME =
  /(^|_)(file|path|dir|name|id|url|uri|type|length|policy|algorithm|fingerprint|ref|version|arn|nopasswd|oldpwd|bypass|compass)$|(^|_)(public|pub|host|publishable|site|cache|idempotency|primary|foreign|partition|sort)_?key$|(proxy|fastcgi|uwsgi|grpc|scgi)_pass$/;
const SESSION_ID_NAME = /(sess(ion)?|secret)_?id$/;
const QUALIFIER_SUFFIX =
  /(_(data|base|base64|b64|value|hash|plain|string|prod|production|staging|dev|old|new|confirmation)|_?\d{1,3})$/;

const CERTAIN_NAMES = [
  /(password|passwd|passwort|pass_?phrase|passcode|secret|token|credentials?|requirepass|masterauth|authtok|dockerconfigjson|dockercfg)$/,
  /(^|_)((db|ssh|smtp|admin|user|store|key|root|bind|control|mail|ftp|ldap)?(pass|pwd|pw)|psk|pepper|mnemonic)$/,
  /(api|app|access|account|secret|private|priv|preshared|shared|master|signing|encryption|license|auth|client|unseal|subscription)_?key$/,
  /(auth|logged_in|nonce)_(key|salt)$/,
  /(^_|cli_|basic_|neo4j_)auth$|erlang_cookie$|seed_phrase$/,
];

const POSSIBLE_NAMES = [
  /password|passwd|secret|token|api_?key/,
  /(^|_)(keys?|auth|salt|session|sid|sig|signature|cookie|pin|code|jwt|bearer|community|pat|hmac|seed|license|creds)$/,
  /(^|_)(pass|key)_/,
];

function convertToSnakeCase(name: string): string {
  return name
    .replace(/^-+/, '')
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .replace(/[.-]/g, '_')
    .toLowerCase();
}

/** Estimates from the name of a variable, key or option whether its value is a secret. */
export function classifySecretName(name: string): NameConfidence {
  // The shell's working directory.
  if (name === 'PWD') {
    return 'possible';
  }
  if (!SECRET_FRAGMENT.test(name)) {
    return 'none';
  }
  const snakeName = convertToSnakeCase(name).replace(QUALIFIER_SUFFIX, '');
  if (SESSION_ID_NAME.test(snakeName)) {
    return 'possible';
  }
  if (METADATA_NAME.test(snakeName)) {
    return 'none';
  }
  if (CERTAIN_NAMES.some(pattern => pattern.test(snakeName))) {
    return 'certain';
  }
  return POSSIBLE_NAMES.some(pattern => pattern.test(snakeName)) ? 'possible' : 'none';
}
