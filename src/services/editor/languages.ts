import type { LanguageId } from '../../types/editorProtocol';

interface Language {
  label: string;
  extensions?: string[];
  /** Matches a well-known file name, in lower case. It takes priority over the extension. */
  namePattern?: RegExp;
  /** Matches a path, in lower case, whose name has no extension or only a generic one. */
  pathPattern?: RegExp;
  /** Programs in a shebang line, without their version. */
  interpreters?: string[];
}

const LANGUAGES: Record<LanguageId, Language> = {
  plainText: { label: 'Plain text', extensions: ['txt', 'csv'] },
  apache: {
    label: 'Apache',
    namePattern: /^(\.htaccess|httpd\.conf|apache2\.conf)$/,
    pathPattern: /\/etc\/(apache2|httpd)\//,
  },
  batch: { label: 'Batch', extensions: ['bat', 'cmd'] },
  c: { label: 'C', extensions: ['c', 'h'] },
  csharp: { label: 'C#', extensions: ['cs'] },
  cpp: { label: 'C++', extensions: ['cpp', 'cc', 'cxx', 'hpp'] },
  cmake: { label: 'CMake', extensions: ['cmake'], namePattern: /^cmakelists\.txt$/ },
  config: { label: 'Config', namePattern: /^(sshd?_config|caddyfile|hosts|fstab|sudoers)$/ },
  crontab: {
    label: 'Crontab',
    extensions: ['cron'],
    namePattern: /^crontab$/,
    pathPattern: /\/(cron\.d|spool\/cron|crontabs)\//,
  },
  css: { label: 'CSS', extensions: ['css'] },
  diff: { label: 'Diff', extensions: ['diff', 'patch'] },
  dockerfile: {
    label: 'Dockerfile',
    extensions: ['dockerfile'],
    namePattern: /^(docker|container)file(\.|$)/,
  },
  dotenv: {
    label: 'Environment',
    extensions: ['env'],
    namePattern: /^(\.env\..+|environment|os-release)$/,
    pathPattern: /\/etc\/(default|sysconfig)\//,
  },
  erlang: { label: 'Erlang', extensions: ['erl', 'hrl'], interpreters: ['escript'] },
  go: { label: 'Go', extensions: ['go'] },
  groovy: { label: 'Groovy', extensions: ['groovy', 'gradle'], namePattern: /^jenkinsfile$/ },
  hcl: { label: 'HCL', extensions: ['hcl', 'tf', 'tfvars', 'nomad'] },
  html: { label: 'HTML', extensions: ['html', 'htm', 'vue', 'svelte'] },
  ini: {
    label: 'INI',
    extensions: [
      'ini',
      'cnf',
      'properties',
      'repo',
      'desktop',
      'gitconfig',
      'editorconfig',
      'npmrc',
    ],
  },
  java: { label: 'Java', extensions: ['java'] },
  javascript: {
    label: 'JavaScript',
    extensions: ['js', 'mjs', 'cjs', 'jsx'],
    interpreters: ['node', 'bun'],
  },
  jinja: { label: 'Jinja', extensions: ['j2', 'jinja', 'jinja2'] },
  json: { label: 'JSON', extensions: ['json', 'webmanifest', 'tfstate'] },
  jsonc: {
    label: 'JSON with comments',
    extensions: ['jsonc'],
    namePattern: /^([jt]sconfig.*|devcontainer|appsettings.*)\.json$/,
  },
  kotlin: { label: 'Kotlin', extensions: ['kt', 'kts'] },
  log: { label: 'Log', extensions: ['log'], pathPattern: /\/var\/log\// },
  lua: { label: 'Lua', extensions: ['lua'], interpreters: ['lua', 'luajit'] },
  makefile: {
    label: 'Makefile',
    extensions: ['mk'],
    namePattern: /^(gnu)?makefile$/,
    interpreters: ['make'],
  },
  markdown: { label: 'Markdown', extensions: ['md', 'markdown'] },
  nginx: {
    label: 'nginx',
    extensions: ['nginx'],
    namePattern: /^nginx.*\.conf$/,
    pathPattern: /\/(nginx|openresty)\//,
  },
  perl: { label: 'Perl', extensions: ['pl', 'pm'], interpreters: ['perl'] },
  php: { label: 'PHP', extensions: ['php', 'phtml'], interpreters: ['php'] },
  powershell: { label: 'PowerShell', extensions: ['ps1', 'psm1', 'psd1'], interpreters: ['pwsh'] },
  protobuf: { label: 'Protocol Buffers', extensions: ['proto'] },
  puppet: { label: 'Puppet', extensions: ['pp'] },
  python: { label: 'Python', extensions: ['py', 'pyi', 'wsgi'], interpreters: ['python', 'pypy'] },
  r: { label: 'R', extensions: ['r'], interpreters: ['rscript'] },
  ruby: {
    label: 'Ruby',
    extensions: ['rb', 'rake', 'ru', 'gemspec'],
    namePattern: /^(gem|rake|vagrant|brew)file$/,
    interpreters: ['ruby'],
  },
  rust: { label: 'Rust', extensions: ['rs'] },
  scala: { label: 'Scala', extensions: ['scala', 'sbt'] },
  scss: { label: 'SCSS', extensions: ['scss', 'less'] },
  shell: {
    label: 'Shell',
    extensions: ['sh', 'bash', 'zsh', 'ksh', 'fish', 'bashrc', 'zshrc', 'zshenv', 'envrc'],
    namePattern: /^(\.?z?profile|\.bash_\w+|rc\.local)$/,
    interpreters: ['sh', 'bash', 'dash', 'ash', 'zsh', 'ksh', 'fish'],
  },
  sql: { label: 'SQL', extensions: ['sql'] },
  swift: { label: 'Swift', extensions: ['swift'] },
  systemd: {
    label: 'systemd',
    extensions: [
      'service',
      'socket',
      'timer',
      'mount',
      'automount',
      'target',
      'path',
      'slice',
      'network',
      'netdev',
      'container',
    ],
    pathPattern: /\/systemd\//,
  },
  toml: { label: 'TOML', extensions: ['toml'], namePattern: /^(pipfile|cargo\.lock)$/ },
  typescript: {
    label: 'TypeScript',
    extensions: ['ts', 'mts', 'cts', 'tsx'],
    interpreters: ['deno', 'tsx'],
  },
  xml: {
    label: 'XML',
    extensions: ['xml', 'svg', 'plist', 'xsd', 'xsl', 'csproj'],
    namePattern: /^(web|app)\.config$/,
  },
  yaml: { label: 'YAML', extensions: ['yaml', 'yml'], pathPattern: /\/\.kube\/config$/ },
};

/** In the order of their labels, after plain text. */
export const LANGUAGE_IDS = Object.keys(LANGUAGES) as LanguageId[];

/** Suffixes of copies and rotated logs, which hide the real extension. */
const COPY_SUFFIX_PATTERN = /(\.(bak|old|orig|dist|example|sample|rpmnew|rpmsave|dpkg-\w+|\d+)|~)$/;
const GENERIC_CONFIG_PATTERN = /(\.(conf|cfg|cf)|\/config)$|\/etc\//;
/** Captures the program's name without its directory and version, also after `env` and its options. */
const SHEBANG_PATTERN = /^#! *(?:\S*\/)?(?:env +(?:(?:-\S+|\w+=\S*) +)*)?([a-z]+)/i;

function findLanguage(
  predicate: (language: Language) => boolean | undefined,
): LanguageId | undefined {
  return LANGUAGE_IDS.find(id => predicate(LANGUAGES[id]));
}

export function getLanguageLabel(languageId: LanguageId): string {
  return LANGUAGES[languageId].label;
}

export function detectLanguage(path: string, text: string): LanguageId {
  const lowercasePath = path.toLowerCase().replace(COPY_SUFFIX_PATTERN, '');
  const name = lowercasePath.slice(lowercasePath.lastIndexOf('/') + 1);
  const extension = /\.([^.]+)$/.exec(name)?.[1] ?? '';
  const interpreter = SHEBANG_PATTERN.exec(text)?.[1].toLowerCase() ?? '';
  return (
    findLanguage(language => language.namePattern?.test(name)) ??
    findLanguage(language => language.extensions?.includes(extension)) ??
    findLanguage(language => language.interpreters?.includes(interpreter)) ??
    findLanguage(language => language.pathPattern?.test(lowercasePath)) ??
    (GENERIC_CONFIG_PATTERN.test(lowercasePath) ? 'config' : 'plainText')
  );
}
