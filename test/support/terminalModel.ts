import {
  createTerminalModel,
  type TerminalModel,
} from '../../src/services/terminal/createTerminalModel';
import { readLogicalLines } from '../../src/services/terminal/emulator/bufferText';
import type { TerminalTheme } from '../../src/types/terminalTheme';

export const TEST_THEME: TerminalTheme = {
  id: 'test',
  name: 'Test',
  background: '#000000',
  foreground: '#ffffff',
  cursor: '#00ff00',
  selection: '#000080',
  ansiColors: Array.from('0123456789abcdef', digit => `#${digit}${digit}4020`),
};

const openModels: TerminalModel[] = [];

afterEach(() => openModels.splice(0).forEach(model => model.dispose()));

/** Returns the text in view, with wrapped lines joined. */
export function readVisibleText({ emulator: { buffer, size } }: Pick<TerminalModel, 'emulator'>) {
  const lines = readLogicalLines(buffer, buffer.viewportY, buffer.viewportY + size.rowCount);
  return lines
    .map(line => line.text.trimEnd())
    .join('\n')
    .trimEnd();
}

/** Returns `line 1`, `line 2` and so on, each with a line break. */
export function buildNumberedLines(lineCount: number, firstNumber = 1) {
  return Array.from({ length: lineCount }, (_, index) => `line ${firstNumber + index}\r\n`).join(
    '',
  );
}

/** A terminal without a connection that has received `output`. It records what it sends. */
export async function createTestTerminal(output = '', size = { columnCount: 40, rowCount: 10 }) {
  const sentData: (string | Uint8Array)[] = [];
  const onBackpressureChange = jest.fn();
  const model = createTerminalModel({
    size,
    getTheme: () => TEST_THEME,
    onInput: data => sentData.push(data),
    onBackpressureChange,
  });
  openModels.push(model);

  function writeOutput(data: string | Uint8Array) {
    model.prompt.recordOutput();
    model.emulator.writeOutput(Buffer.from(data));
    return model.emulator.writeText('');
  }

  await writeOutput(output);
  return { ...model, sentData, onBackpressureChange, writeOutput };
}
