import { posix } from 'node:path';
import type { DemoPrograms } from './commands/types';
import type { DemoHost } from './demoHosts';
import { createNode } from './FileNode';
import type { FileNode } from './FileNode';
import { UserFileSystem } from './UserFileSystem';

export interface DemoFileOptions extends Partial<
  Pick<FileNode, 'mode' | 'owner' | 'group' | 'virtualSize' | 'generateContent'>
> {
  ageHours?: number;
}

const HOUR_MS = 3_600_000;
const UPTIME_HOURS = 101.3;
const DEFAULT_FILE_AGE_HOURS = 55 * 24;
const HOME_PARENTS = { linux: '/home', macos: '/Users', windows: '/C:/Users' };

/** The state of one demo host, which all connections to it share. */
export class DemoMachine {
  readonly bootedAt = new Date(Date.now() - UPTIME_HOURS * HOUR_MS);
  readonly cpuCount = 4;
  readonly memoryBytes = 7950 * 1024 * 1024;
  /** By name. A test can add or replace a program with `addPrograms`. */
  readonly programs: DemoPrograms = {};
  private readonly root = createNode('directory');
  /** The tree with root's permissions. */
  readonly files = new UserFileSystem(this.root, 'root');

  constructor(readonly host: DemoHost) {}

  openFileSystem(username: string): UserFileSystem {
    return new UserFileSystem(this.root, username);
  }

  getHomeDirectory(username: string): string {
    return username === 'root' ? '/root' : `${HOME_PARENTS[this.host.osFamily]}/${username}`;
  }

  /** Any username can log in. Its first login creates its home directory. */
  addAccount(username: string): void {
    const homeDirectory = this.getHomeDirectory(username);
    if (!this.files.hasPath(homeDirectory)) {
      this.addDirectory(homeDirectory, { owner: username, mode: 0o750 });
    }
  }

  readTextFile(path: string): string {
    return this.files.openFile(path, 'read').content.toString();
  }

  /** Like the other `add` methods, this creates missing parents and replaces an existing entry. */
  addFile(path: string, content: string | Uint8Array, options: DemoFileOptions = {}): void {
    this.addNode(path, 'file', Buffer.from(content), options);
  }

  addDirectory(path: string, options: DemoFileOptions = {}): void {
    this.addNode(path, 'directory', Buffer.alloc(0), options);
  }

  addSymlink(path: string, target: string, options: DemoFileOptions = {}): void {
    this.addNode(path, 'symlink', Buffer.from(target), options);
  }

  addPrograms(programs: DemoPrograms): void {
    Object.assign(this.programs, programs);
    this.addExecutables(Object.keys(programs));
  }

  /** Where /usr/bin exists, just-bash runs only the commands that have a file in it. */
  addExecutables(names: string[]): void {
    if (this.host.osFamily !== 'windows') {
      names.forEach(name => this.addFile(`/usr/bin/${name}`, '\x7fELF\0', { mode: 0o755 }));
    }
  }

  private addNode(
    path: string,
    type: FileNode['type'],
    content: Buffer,
    { ageHours = DEFAULT_FILE_AGE_HOURS, ...fields }: DemoFileOptions,
  ): void {
    const { dir, base } = posix.parse(path);
    if (!this.files.hasPath(dir)) {
      this.addDirectory(dir, { owner: fields.owner ?? 'root', ageHours });
    }
    const modifiedAt = new Date(Date.now() - ageHours * HOUR_MS);
    const node = createNode(type, { content, modifiedAt, ...fields });
    this.files.getNode(dir).children.set(base, node);
  }
}
