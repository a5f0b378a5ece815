import type { LanguageId } from '../../types/editorProtocol';
import type { SnippetLanguage } from '../../types/snippet';

interface LanguageDefinition {
  label: string;
  /** Selects the editor's highlighting and the quoting of variables. */
  syntax: Extract<LanguageId, 'shell' | 'python' | 'powershell' | 'perl' | 'ruby' | 'javascript'>;
  /** The command that runs a script without a shebang. */
  commandWords: string[];
  /** The option whose value is the script. */
  inlineOption: string;
  /** Matches the program name in a shebang. */
  programPattern: RegExp;
}

export const SNIPPET_LANGUAGES: Record<SnippetLanguage, LanguageDefinition> = {
  bash: {
    label: 'Bash',
    syntax: 'shell',
    commandWords: ['bash'],
    inlineOption: '-c',
    programPattern: /^bash$/,
  },
  sh: {
    label: 'sh',
    syntax: 'shell',
    commandWords: ['sh'],
    inlineOption: '-c',
    programPattern: /^(d?a|m?k)?sh$/,
  },
  zsh: {
    label: 'Zsh',
    syntax: 'shell',
    commandWords: ['zsh'],
    inlineOption: '-c',
    programPattern: /^zsh$/,
  },
  python: {
    label: 'Python',
    syntax: 'python',
    commandWords: ['python3'],
    inlineOption: '-c',
    programPattern: /^python[\d.]*$/,
  },
  powershell: {
    label: 'PowerShell',
    syntax: 'powershell',
    commandWords: ['pwsh', '-NoProfile'],
    inlineOption: '-Command',
    programPattern: /^(pwsh|powershell)$/,
  },
  perl: {
    label: 'Perl',
    syntax: 'perl',
    commandWords: ['perl'],
    inlineOption: '-e',
    programPattern: /^perl[\d.]*$/,
  },
  ruby: {
    label: 'Ruby',
    syntax: 'ruby',
    commandWords: ['ruby'],
    inlineOption: '-e',
    programPattern: /^ruby[\d.]*$/,
  },
  javascript: {
    label: 'Node.js',
    syntax: 'javascript',
    commandWords: ['node'],
    inlineOption: '-e',
    programPattern: /^node(js)?$/,
  },
};
