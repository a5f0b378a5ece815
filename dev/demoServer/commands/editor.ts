/** What the editor's save script needs and just-bash lacks. */
import { latin1FromBytes } from 'just-bash';
import { resizeNode, writeNodeRange } from '../FileNode';
import type { DemoOutput, DemoProcess, DemoPrograms } from './types';

/** Copies stdin or /dev/null. `seek` counts bytes, as with `bs=1`. */
function copyBytes(args: string[], process: DemoProcess): DemoOutput {
  const operands = Object.fromEntries(args.map(arg => arg.split(/[=](.*)/s)));
  const input = operands.if === '/dev/null' ? '' : latin1FromBytes(process.context.stdin);
  if (operands.of === undefined) {
    return { stdout: input, stdoutKind: 'bytes', stderr: '', exitCode: 0 };
  }
  const node = process.files.openFile(process.resolvePath(operands.of), 'write');
  const position = Number(operands.seek ?? 0);
  if (operands.conv !== 'notrunc') {
    resizeNode(node, position);
  }
  writeNodeRange(node, position, Buffer.from(input, 'latin1'));
  return '';
}

export function createEditorPrograms(): DemoPrograms {
  return { dd: copyBytes, trap: () => '' };
}
