import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { createTemporaryDirectory } from '../temporaryDirectory';

/** The behaviour of react-native-fs's ReactNativeFs.mm, over `node:fs`. */
export function createFileSystemModule() {
  const constants = {
    DocumentDirectoryPath: createTemporaryDirectory(),
    TemporaryDirectoryPath: `${createTemporaryDirectory()}/`,
    FileTypeDirectory: 'directory',
    FileTypeRegular: 'regular',
  };
  return {
    getConstants: () => constants,
    exists: async (path: string) => existsSync(path),
    mkdir: (path: string) => fs.mkdir(path, { recursive: true }),
    unlink: (path: string) => fs.rm(path, { recursive: true }),
    moveFile: (sourcePath: string, destinationPath: string) =>
      fs.rename(sourcePath, destinationPath),
    writeFile: (path: string, base64: string) => fs.writeFile(path, base64, 'base64'),
    appendFile: (path: string, base64: string) => fs.appendFile(path, base64, 'base64'),
    async read(path: string, length: number, position: number) {
      const bytes = await fs.readFile(path);
      return bytes.toString('base64', position, length > 0 ? position + length : undefined);
    },
    async stat(path: string) {
      const stats = await fs.stat(path);
      return { size: stats.size, type: stats.isDirectory() ? 'directory' : 'regular' };
    },
  };
}
