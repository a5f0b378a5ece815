/** File commands that need what just-bash does not model: owners, access rights and a terminal. */
import { latin1FromBytes } from 'just-bash';
import type { ExecResult } from 'just-bash';
import { formatLongName, getNodeSize } from '../FileNode';
import type { FileNode } from '../FileNode';
import {
  colorText,
  createFailure,
  followOutput,
  formatHumanSize,
  hasFlag,
  joinLines,
  listOperands,
  runOriginalCommand,
} from './programHelpers';
import type { DemoColor } from './programHelpers';
import type { DemoOutput, DemoProcess, DemoPrograms } from './types';

const FOLLOW_INTERVAL_MS = 1500;
const FOLLOW_OPTIONS = ['-f', '-F', '--follow'];

/** Fits beside the navigation pane on an iPad. */
const LISTING_COLUMN_COUNT = 80;

type NamedNode = [name: string, node: FileNode];

function getNameColor({ type, mode }: FileNode): DemoColor | undefined {
  const fileColor = mode & 0o111 ? 'green' : undefined;
  return ({ directory: 'blue', symlink: 'cyan', file: fileColor } as const)[type];
}

function formatEntries(entries: NamedNode[], args: string[], process: DemoProcess): string {
  const isLong = hasFlag(args, 'l');
  const cells = entries.map(([name, node]) => {
    const coloredName = colorText(process, getNameColor(node), name);
    const target = node.type === 'symlink' ? ` -> ${node.content}` : '';
    const size = hasFlag(args, 'h') ? formatHumanSize(getNodeSize(node)) : undefined;
    return isLong ? formatLongName(node, coloredName + target, size) : coloredName;
  });
  const names = entries.map(([name]) => name);
  if (isLong || !process.isTerminal || hasFlag(args, '1') || entries.length === 0) {
    return joinLines(cells);
  }
  if (names.join('  ').length <= LISTING_COLUMN_COUNT) {
    return `${cells.join('  ')}\n`;
  }
  const cellWidth = Math.max(...names.map(name => name.length)) + 2;
  const cellsPerRow = Math.floor(LISTING_COLUMN_COUNT / cellWidth) || 1;
  const paddedCells = cells.map((cell, index) => {
    const endsRow = (index + 1) % cellsPerRow === 0 || index === cells.length - 1;
    return cell + (endsRow ? '\n' : ' '.repeat(cellWidth - names[index].length));
  });
  return paddedCells.join('');
}

function listFiles(args: string[], process: DemoProcess): string {
  const { files, resolvePath } = process;
  const operands = listOperands(args);
  const sections = (operands.length > 0 ? operands : ['.']).map(operand => {
    const path = resolvePath(operand);
    if (hasFlag(args, 'd') || !files.hasPath(path) || files.getNode(path).type !== 'directory') {
      return formatEntries([[operand, files.getLinkNode(path)]], args, process);
    }
    const showsHidden = hasFlag(args, 'a') || hasFlag(args, 'A');
    const entries = files.listDirectory(path).filter(([name]) => showsHidden || name[0] !== '.');
    return (operands.length > 1 ? `${operand}:\n` : '') + formatEntries(entries, args, process);
  });
  return sections.join('');
}

function changeOwner(args: string[], { files, resolvePath, username }: DemoProcess): DemoOutput {
  const [account = '', ...paths] = listOperands(args);
  const [owner, group] = account.split(':');
  if (username !== 'root') {
    return createFailure(`chown: changing ownership of '${paths[0]}': Operation not permitted`);
  }
  function updateNode(node: FileNode): void {
    node.owner = owner || node.owner;
    node.group = group || node.group;
    if (hasFlag(args, 'R')) {
      node.children.forEach(updateNode);
    }
  }
  paths.forEach(path => updateNode(files.getNode(resolvePath(path))));
  return '';
}

/** Opens each file first, since just-bash reports every failed read as a missing file. */
function readFiles(args: string[], process: DemoProcess): Promise<ExecResult> {
  listOperands(args)
    .map(process.resolvePath)
    .filter(path => process.files.hasPath(path))
    .forEach(path => process.files.openFile(path, 'read'));
  return runOriginalCommand(args, process);
}

/** With `-f`, repeats the last lines as if they were new. */
async function readFileEnd(args: string[], process: DemoProcess): Promise<DemoOutput> {
  // just-bash reads `-c +N`, which starts at byte N, as `-c N`.
  if (args.length === 2 && args[0] === '-c' && args[1].startsWith('+')) {
    const stdout = latin1FromBytes(process.context.stdin).slice(Number(args[1]) - 1);
    return { stdout, stdoutKind: 'bytes', stderr: '', exitCode: 0 };
  }
  const otherArgs = args.filter(arg => !FOLLOW_OPTIONS.includes(arg));
  const result = await readFiles(otherArgs, process);
  if (otherArgs.length === args.length || result.exitCode !== 0) {
    return result;
  }
  const lines = result.stdout.trimEnd().split('\n');
  process.writeStdout(result.stdout);
  return followOutput(process, FOLLOW_INTERVAL_MS, index => lines[index % lines.length]);
}

function findFiles(args: string[], process: DemoProcess): Promise<DemoOutput> {
  const supportedArgs = args.filter(arg => arg !== '-xdev');
  return runOriginalCommand(supportedArgs, process);
}

/** just-bash reads a size suffix only if the size is the whole sort key. */
function sortLines(args: string[], process: DemoProcess): Promise<DemoOutput> {
  const needsKey = hasFlag(args, 'h') && !args.some(arg => arg.startsWith('-k'));
  return runOriginalCommand(needsKey ? ['-k', '1,1', ...args] : args, process);
}

export function createFilePrograms(): DemoPrograms {
  return {
    cat: readFiles,
    chown: changeOwner,
    find: findFiles,
    head: readFiles,
    ls: listFiles,
    sort: sortLines,
    tail: readFileEnd,
  };
}
