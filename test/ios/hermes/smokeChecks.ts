import { Terminal } from '@xterm/headless';
import { classifyCommand } from '../../../src/services/ai/commandRisk';
import { redactSecrets } from '../../../src/services/ai/redaction';
import { parseCommandProposal } from '../../../src/services/ai/reply/commandProposal';
import { mergeTexts } from '../../../src/services/editor/diff/textChanges';
import { parseTerminalTheme } from '../../../src/services/terminal/themeImport';
import { createUtf8StreamDecoder, decodeBase64, encodeBase64, encodeUtf8 } from '../../../src/utils/bytes';
import { THEME_FILES } from '../../support/themeFiles';
import { readClientIdentification, startAndStopServices } from './smokeScenarios';

/**
 * Each check runs on Hermes and on Node, and must return the same JSON on both. To cover a service,
 * add an entry that calls it.
 */
export const SMOKE_CHECKS: Record<string, () => unknown> = {
  'starts every service': startAndStopServices,

  'starts an SSH handshake': readClientIdentification,

  'classifies a command': () => classifyCommand('sudo sh -c "echo $(rm -rf /var/www)"'),

  'redacts a secret': () => redactSecrets('DATABASE_URL=postgres://app:hunter2hunter2@db/app'),

  'parses a proposed command': () => parseCommandProposal('Shows free space.\n```sh\ndf -h\n```'),

  'imports each theme format': () => [
    parseTerminalTheme('Harbour', THEME_FILES.ghostty),
    parseTerminalTheme('Harbour.json', THEME_FILES.windowsTerminal),
    parseTerminalTheme('Harbour.itermcolors', THEME_FILES.iterm2),
  ],

  'merges two edits of a file': () => mergeTexts('a\nb\nc\nd\n', 'A\nb\nc\nd\n', 'a\nb\nc\nD\n'),

  'converts text to bytes and back': () => {
    const bytes = decodeBase64(encodeBase64(encodeUtf8('café 한글 😀')));
    const decodeChunk = createUtf8StreamDecoder();
    return [decodeChunk(bytes.subarray(0, 4)), decodeChunk(bytes.subarray(4))];
  },

  'parses terminal output': async () => {
    const terminal = new Terminal({ allowProposedApi: true });
    await new Promise<void>(resolve => terminal.write('\x1b[31mfailed\x1b[0m\rF', resolve));
    const text = terminal.buffer.active.getLine(0)?.translateToString(true);
    terminal.dispose();
    return text;
  },
};
