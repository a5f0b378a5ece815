import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { DeviceFiles, PickedFile } from '../../src/types/deviceFiles';
import { createTemporaryDirectory } from './temporaryDirectory';

/** DeviceFiles over `node:fs`, in temporary directories. */
export class NodeDeviceFiles implements DeviceFiles {
  readonly downloadDirectory = createTemporaryDirectory();
  readonly temporaryDirectory = createTemporaryDirectory();
  readonly sharedFiles: { name: string; bytes: Uint8Array }[] = [];
  private readonly queuedPicks: PickedFile[] = [];

  /** Adds a file to what the next `pickFiles` call resolves. */
  async queuePickedFile(name: string, content: string | Uint8Array) {
    const filePath = path.join(this.temporaryDirectory, randomUUID());
    await fs.writeFile(filePath, content);
    const file = { name, path: filePath, size: Buffer.byteLength(content) };
    this.queuedPicks.push(file);
    return file;
  }

  async pickFiles() {
    return this.queuedPicks.splice(0);
  }

  async shareFile(filePath: string) {
    this.sharedFiles.push({ name: path.basename(filePath), bytes: await fs.readFile(filePath) });
  }

  getFileUri(filePath: string) {
    return pathToFileURL(filePath).href;
  }

  async getInfo(filePath: string) {
    const stats = await fs.stat(filePath).catch(() => null);
    return stats && { size: stats.size, isDirectory: stats.isDirectory() };
  }

  async readChunk(filePath: string, position: number, length: number) {
    const file = await fs.open(filePath);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
      return buffer.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  }

  writeFile(filePath: string, bytes: Uint8Array) {
    return fs.writeFile(filePath, bytes);
  }

  appendChunk(filePath: string, bytes: Uint8Array) {
    return fs.appendFile(filePath, bytes);
  }

  async createDirectory(directory: string) {
    await fs.mkdir(directory, { recursive: true });
  }

  async movePath(sourcePath: string, destinationPath: string) {
    if (await this.getInfo(destinationPath)) {
      throw new Error(`destinationPath ${destinationPath} exists`);
    }
    await fs.rename(sourcePath, destinationPath);
  }

  removePath(filePath: string) {
    return fs.rm(filePath, { recursive: true, force: true });
  }
}
