import type { SecretPattern } from './types';

/** The arguments between a program and its password option, also over continued lines. */
const OTHER_ARGUMENTS = /(?: (?:\\\r?\n|[^\n|;&]){0,200}?)?(?:[ \t]|\\\r?\n)/.source;

/** The contents of a quoted argument, or an unquoted one. */
const ARGUMENT_VALUE = /(?<=')[^'\r\n]+|(?<=")[^"\r\n]+|[^\s"'-][^\s"']*/.source;

function createOptionPattern(program: RegExp, option: RegExp): SecretPattern {
  return {
    name: `password option of ${program.source}`,
    pattern: new RegExp(
      `(\\b(?:${program.source})${OTHER_ARGUMENTS}(?:${option.source})["']?)(${ARGUMENT_VALUE})`,
      'g',
    ),
  };
}

function createOperandPattern(name: string, context: RegExp): SecretPattern {
  return { name, pattern: new RegExp(`(\\b(?:${context.source})["']?)(${ARGUMENT_VALUE})`, 'g') };
}

/** Passwords in arguments whose meaning depends on the program. */
export const COMMAND_LINE_PATTERNS: SecretPattern[] = [
  createOptionPattern(
    /(?<![/-]|-[ug] |--name )(?:mysql|mariadb)[a-z-]{0,12}|bin\/(?:mysql|mariadb)[a-z-]{0,12}|7za?|unrar|rar/,
    /-p/,
  ),
  createOptionPattern(
    /(?:docker|podman|az|oc|cf|registry) login|mongo(?:sh|dump|restore|export|import)|useradd|usermod|pihole/,
    /-p /,
  ),
  createOptionPattern(/(?:redis|valkey)-(?:cli|benchmark)/, /-a /),
  createOptionPattern(/ldap(?:search|add|modify|delete|whoami|passwd)/, /-w ?/),
  createOptionPattern(/sqlcmd|bcp|ipmitool|mosquitto_[ps]ub|zip|unzip/, /-P ?/),
  createOptionPattern(/snmp(?:walk|get|set|bulkwalk)/, /-[cA] /),
  createOptionPattern(/snmp(?:walk|get|set|bulkwalk)/, /-X /),
  createOptionPattern(/ssh-keygen/, /-N /),
  createOptionPattern(/openssl/, /-[kK] /),
  createOptionPattern(
    /curl|https?|etcdctl/,
    /(?:-[a-zA-Z]{0,4}u ?|-a |--(?:proxy-)?user[ =])["']?[^\s:]{0,80}:/,
  ),
  createOptionPattern(/smbclient|rpcclient|net/, /-U ?["']?[^\s%]{1,80}%/),
  createOptionPattern(/lftp/, /-u ["']?[^\s,]{1,80},/),
  createOptionPattern(/nmcli|mysqladmin/, /(?:password|wifi-sec\.psk) /),
  createOptionPattern(/cmdkey|schtasks/, /\/pass:|\/[rR][pP] /),
  createOperandPattern('openssl passwd', /openssl passwd (?:-(?:salt \S{1,40}|\w{1,4}) ){0,2}/),
  createOperandPattern('password reset', /reset-admin-password |pihole setpassword /),
  createOperandPattern('Vault', /vault (?:login|operator unseal) /),
  createOperandPattern('net use', /net use (?:\S{1,2} )?\\\\\S{1,200} (?:\/\S{1,80} ){0,2}(?!\/)/),
  createOperandPattern('chpasswd here-string', /chpasswd ?<<< ?["']?[\w.-]{1,40}:/),
  createOperandPattern('sshpass', /sshpass (?:-v )?-p ?/),
  createOperandPattern(
    'htpasswd',
    /(?:htpasswd|mosquitto_passwd) (?:-c )?-(?=[a-zA-Z]{0,4}b)(?:[a-mo-zA-Z]{1,5} \S{1,200}|[a-zA-Z]{1,5}) \S{1,80} /,
  ),
  createOperandPattern('rabbitmqctl', /rabbitmqctl (?:add_user|change_password) \S{1,80} /),
  createOperandPattern('MinIO client', /mc (?:alias set|config host add) (?:\S{1,200} ){3}/),
  createOperandPattern('net user', /net user \S{1,80} (?!\/)/),
  createOperandPattern('wpa_passphrase', /wpa_passphrase \S{1,80} /),
  createOperandPattern(
    'ConvertTo-SecureString',
    /ConvertTo-SecureString (?:-String |-AsPlainText ){0,2}/,
  ),
  createOperandPattern(
    'configuration command',
    /(?:set|SET) \S{0,60}(?:secret_access_key|_authToken|requirepass|masterauth) /,
  ),
  {
    name: 'chpasswd input',
    pattern:
      /(\b(?:echo|printf) ["']?[\w.-]{1,40}:)([^\r\n|]{1,200}?)(?=["']? ?\| ?(?:sudo )?chpasswd)/g,
  },
  {
    name: 'password on stdin',
    pattern:
      /(\becho (?:-n )?["']?)([^\r\n|"']{1,200}?)(?=["']? ?\| ?(?:sudo -k?S|[^\n|]{0,120}--(?:password-)?stdin))/g,
  },
];
