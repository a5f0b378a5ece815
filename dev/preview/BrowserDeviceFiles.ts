import { isWithinDirectory } from '../../src/services/files/remotePath';
import type { DeviceFiles, PickedFile } from '../../src/types/deviceFiles';
import { AppError } from '../../src/utils/errors/AppError';
import { downloadFile } from './downloadFile';

function chooseBrowserFiles(allowsMultiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: allowsMultiple,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Files in memory. One that is shared or moved into `downloadDirectory` becomes a browser download. */
export class BrowserDeviceFiles implements DeviceFiles {
  readonly downloadDirectory = '/Documents';
  readonly temporaryDirectory = '/tmp';
  private readonly files = new Map<string, Blob>();
  private readonly directories = new Set([this.downloadDirectory, this.temporaryDirectory]);

  async pickFiles({ allowsMultiple }: { allowsMultiple: boolean }): Promise<PickedFile[]> {
    return (await chooseBrowserFiles(allowsMultiple)).map(file => {
      const path = `${this.temporaryDirectory}/${crypto.randomUUID()}`;
      this.files.set(path, file);
      return { name: file.name, path, size: file.size };
    });
  }

  async shareFile(path: string): Promise<void> {
    downloadFile(path.slice(path.lastIndexOf('/') + 1), this.getFile(path));
  }

  getFileUri(path: string): string {
    return URL.createObjectURL(this.getFile(path));
  }

  async getInfo(path: string): Promise<{ size: number; isDirectory: boolean } | null> {
    const file = this.files.get(path);
    const isDirectory = this.directories.has(path);
    return file || isDirectory ? { size: file?.size ?? 0, isDirectory } : null;
  }

  async readChunk(path: string, position: number, length: number): Promise<Uint8Array> {
    const chunk = this.getFile(path).slice(position, position + length);
    return new Uint8Array(await chunk.arrayBuffer());
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, new Blob([bytes.slice()]));
  }

  async appendChunk(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, new Blob([this.getFile(path), bytes.slice()]));
  }

  async createDirectory(path: string): Promise<void> {
    this.directories.add(path);
  }

  async movePath(sourcePath: string, destinationPath: string): Promise<void> {
    if (await this.getInfo(destinationPath)) {
      throw new AppError('deviceFileFailed', `destinationPath ${destinationPath} exists`);
    }
    for (const oldPath of this.listTreePaths(sourcePath)) {
      const newPath = destinationPath + oldPath.slice(sourcePath.length);
      if (this.directories.delete(oldPath)) {
        this.directories.add(newPath);
      } else {
        await this.moveFile(oldPath, newPath);
      }
    }
  }

  async removePath(path: string): Promise<void> {
    for (const treePath of this.listTreePaths(path)) {
      this.files.delete(treePath);
      this.directories.delete(treePath);
    }
  }

  private async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.files.set(destinationPath, this.getFile(sourcePath));
    this.files.delete(sourcePath);
    if (isWithinDirectory(destinationPath, this.downloadDirectory)) {
      await this.shareFile(destinationPath);
    }
  }

  private listTreePaths(rootPath: string): string[] {
    return [...this.files.keys(), ...this.directories].filter(path =>
      isWithinDirectory(path, rootPath),
    );
  }

  private getFile(path: string): Blob {
    const file = this.files.get(path);
    if (!file) {
      throw new AppError('deviceFileFailed', `no file exists at path ${path}`);
    }
    return file;
  }
}
