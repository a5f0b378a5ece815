export type FileCategory = keyof typeof EXTENSIONS_BY_CATEGORY | 'text';

const EXTENSIONS_BY_CATEGORY = {
  archive: '7z apk bz2 deb gz iso jar rar rpm tar tbz2 tgz txz war xz zip zst',
  code: 'c cc cpp cs css go h hpp htm html java js jsx kt lua mjs cjs php pl py rb rs scss sql swift ts tsx vue',
  config: 'cfg cnf conf config env hcl ini mount properties service socket tf timer toml',
  data: 'csv json jsonc jsonl plist svg tsv xml yaml yml',
  database: 'db dump mmdb rdb sqlite sqlite3',
  /** The formats that iOS decodes. */
  image: 'avif bmp gif heic ico jpeg jpg png tif tiff webp',
  key: 'asc cer crt csr gpg key p12 pem pfx pub',
  log: 'err log out',
  media: 'avi flac m4a mkv mov mp3 mp4 ogg wav webm',
  script: 'bash bashrc bat cmd fish profile ps1 sh zsh zshrc',
};

const CATEGORIES_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS_BY_CATEGORY).flatMap(([category, extensions]) =>
    extensions.split(' ').map(extension => [extension, category as FileCategory]),
  ),
);

const CATEGORIES_BY_NAME_PATTERN: [RegExp, FileCategory][] = [
  [/^(dockerfile|containerfile|caddyfile|makefile|crontab|\.env\.)|config$/, 'config'],
  [/^(authorized_keys|known_hosts|id_(rsa|ecdsa|ed25519))$/, 'key'],
  [/^syslog|\.log\.\d+$/, 'log'],
];

export function getFileCategory(name: string): FileCategory {
  const lowerCaseName = name.toLowerCase();
  const extension = /\.([^.]+)$/.exec(lowerCaseName)?.[1] ?? '';
  return (
    CATEGORIES_BY_EXTENSION.get(extension) ??
    CATEGORIES_BY_NAME_PATTERN.find(([pattern]) => pattern.test(lowerCaseName))?.[1] ??
    'text'
  );
}
