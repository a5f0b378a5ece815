import fs from 'node:fs';
import path from 'node:path';

// Collects the licence of every production package and bundled font, for the About screen.

interface LockfileEntry {
  dev?: boolean;
  devOptional?: boolean;
  optional?: boolean;
  link?: boolean;
  license?: string;
}

interface LicenseNotice {
  name: string;
  license: string;
  text: string;
}

const FONT_LICENSE_FILES = { Inter: 'Inter-OFL.txt', 'JetBrains Mono': 'JetBrainsMono-OFL.txt' };

function readPackageNotice(
  directory: string,
  { license = 'See the text' }: LockfileEntry,
): LicenseNotice {
  const name = directory.replace(/^.*node_modules\//, '');
  const fileName = fs
    .readdirSync(directory)
    .find(candidate => /^licen[cs]e(\.|-|$)/i.test(candidate));
  const text = fileName
    ? fs.readFileSync(path.join(directory, fileName), 'utf8')
    : `${name} is available under the ${license} licence.`;
  return { name, license, text };
}

function listPackageNotices(): LicenseNotice[] {
  const lockfile: { packages: Record<string, LockfileEntry> } = JSON.parse(
    fs.readFileSync('package-lock.json', 'utf8'),
  );
  const notices = Object.entries(lockfile.packages)
    .filter(([directory]) => directory.startsWith('node_modules/'))
    .filter(([, entry]) => !entry.dev && !entry.devOptional && !entry.optional && !entry.link)
    .map(([directory, entry]) => readPackageNotice(directory, entry));
  return [...new Map(notices.map(notice => [notice.name, notice])).values()];
}

function listFontNotices(): LicenseNotice[] {
  return Object.entries(FONT_LICENSE_FILES).map(([name, fileName]) => ({
    name,
    license: 'OFL-1.1',
    text: fs.readFileSync(path.join('src/assets/fonts', fileName), 'utf8'),
  }));
}

fs.writeFileSync(
  'src/assets/licenses.generated.ts',
  `export const LICENSE_NOTICES = ${JSON.stringify([...listFontNotices(), ...listPackageNotices()])};\n`,
);
