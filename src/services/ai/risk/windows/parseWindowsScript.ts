import { FINDINGS } from '../findings';
import type { FileWrite, ShellScript } from '../types';

/** The tokens of one statement. A bracketed part appears in it as a placeholder. */
interface Statement {
  tokens: string[];
  /** True after the call operator `&`, which runs even a string or a variable. */
  isCall: boolean;
  isPiped: boolean;
  isHashtableEntry: boolean;
}

const GROUP_PLACEHOLDER = '$()';
const BLOCK_PLACEHOLDER = '${}';

/** White space, a comment, a string, a redirection, an operator, a run of word characters, or one other character. */
const TOKEN =
  /[ \t]+|(?<!\S)#.*|`\n|'[^']*'|"[^"]*"|[\d*]?>>?(?:&\d)?|&&|\|\||[$@]?[({]|[^\s'"(){};|&>=@]+|[^]/g;
const SEPARATOR = /^([;|&\n]|&&|\|\|)$/;
const REDIRECTION = /^[\d*]?>/;
const KEYWORD = /^(if|elseif|else|foreach|for|in|while|do|until|try|catch|finally|return)$/i;
const EXPRESSION = /^([$['",!]|@[$({]|-\w|[-+*/%=]+$|\d[\d.,]*([kmgt]b)?$)/i;
/** The name is empty if a string or a subexpression computes it. */
const METHOD_NAME = /(?:\.|::|['")])([$\w]*)$/;
const PURE_METHOD =
  /^(round|floor|ceiling|tostring|tolower|toupper|trim|split|substring|contains|startswith|endswith|add(days|hours|minutes|seconds))$/i;
const DELETING_METHOD = /^(delete|format|reboot|shutdown|win32shutdown)$/i;

/** Quoting that this tokenizer does not model: escaped, typographic and here-string quotes, and cmd's caret. */
const UNSUPPORTED_QUOTING = /`["']|[\u2018-\u201e]|@["']|\^["&|]|<#/;

/** An operator that cmd, the default shell of Windows' SSH server, obeys even after `'` or `#`. */
const UNQUOTED_IN_CMD = /^['#].*([&>]|\| )/;

function createStatement(overrides: Partial<Statement> = {}): Statement {
  return { tokens: [], isCall: false, isPiped: false, isHashtableEntry: false, ...overrides };
}

function removeQuotes(token: string): string {
  return token.replace(/'([^']*)'|"([^"]*)"/g, '$1$2');
}

class WindowsScriptParser {
  readonly script: ShellScript = { commands: [], findings: [] };
  private readonly enclosingStatements: Statement[] = [];
  private statement = createStatement();
  private isInsideWord = false;
  private previousToken = '';

  parseSource(source: string): void {
    for (const token of source.match(TOKEN) ?? []) {
      if (UNQUOTED_IN_CMD.test(token)) {
        this.script.findings.push(FINDINGS.syntaxError);
      }
      const isComment = !this.isInsideWord && token.startsWith('#');
      if (!isComment) {
        this.consumeToken(token);
        this.previousToken = token;
      }
    }
    if (this.enclosingStatements.length > 0 || UNSUPPORTED_QUOTING.test(source)) {
      this.script.findings.push(FINDINGS.syntaxError);
    }
    [this.statement, ...this.enclosingStatements].forEach(statement =>
      this.addStatement(statement),
    );
  }

  private consumeToken(token: string): void {
    if (SEPARATOR.test(token)) {
      const { isHashtableEntry } = this.statement;
      this.addStatement(this.statement);
      this.statement = createStatement({
        isCall: token === '&',
        isPiped: token === '|',
        isHashtableEntry,
      });
      this.isInsideWord = false;
    } else if (token.trim() === '' || token === '`\n') {
      this.isInsideWord = false;
    } else if (/^[$@]?[({]$/.test(token)) {
      this.openGroup(token);
    } else if (token === ')' || token === '}') {
      this.closeGroup();
    } else if (REDIRECTION.test(token)) {
      this.statement.tokens.push(token);
      this.isInsideWord = false;
    } else if (/^do$/i.test(token) && /^for$/i.test(this.statement.tokens[0])) {
      // cmd's `for %i in (…) do command` runs the command for each item, as a pipeline does.
      this.script.findings.push(FINDINGS.dynamicProgram);
      this.statement = createStatement({ isPiped: true });
    } else if (token === '=' && this.isAssignmentTarget()) {
      this.consumeAssignment();
    } else {
      this.checkString(token);
      this.appendToWord(token);
    }
  }

  private appendToWord(text: string): void {
    const { tokens } = this.statement;
    tokens.push(this.isInsideWord ? `${tokens.pop()}${text}` : text);
    this.isInsideWord = true;
  }

  /** Parses the `$(…)` subexpressions of a double-quoted string, and reports doubtful quoting. */
  private checkString(token: string): void {
    if (token === '"' || token === "'" || token.includes('\n')) {
      this.script.findings.push(FINDINGS.syntaxError);
    }
    if (!token.startsWith('"')) {
      return;
    }
    for (const part of token.slice(1, -1).split('$(').slice(1)) {
      const nested = parseWindowsScript(
        `(${part.slice(0, part.lastIndexOf(')') + 1 || undefined)}`,
      );
      nested.commands.forEach(command => this.script.commands.push(command));
      nested.findings.forEach(finding => this.script.findings.push(finding));
    }
  }

  private isAssignmentTarget(): boolean {
    const { tokens, isHashtableEntry, isCall } = this.statement;
    return (
      !isCall && ((isHashtableEntry && tokens.length === 1) || /^[$[]/.test(tokens[0]?.[0] ?? ''))
    );
  }

  private consumeAssignment(): void {
    const target = this.statement.tokens.join('');
    if (!/^(\$\w+[-+]?|\w+|'[^']*'|"[^"]*")$/.test(target)) {
      this.script.findings.push(FINDINGS.objectChange);
    }
    this.statement.tokens = [];
    this.isInsideWord = false;
  }

  private openGroup(bracket: string): void {
    const isCall = this.isInsideWord && bracket === '(';
    const methodName = isCall ? METHOD_NAME.exec(this.previousToken)?.[1] : undefined;
    if (methodName !== undefined && !PURE_METHOD.test(methodName)) {
      this.script.findings.push(
        DELETING_METHOD.test(methodName) ? FINDINGS.objectDeletion : FINDINGS.objectChange,
      );
    }
    this.appendToWord(bracket === '{' ? BLOCK_PLACEHOLDER : GROUP_PLACEHOLDER);
    this.enclosingStatements.push(this.statement);
    this.statement = createStatement({
      isHashtableEntry: bracket === '@{',
      isPiped: bracket === '{',
    });
    this.isInsideWord = false;
  }

  private closeGroup(): void {
    this.addStatement(this.statement);
    const enclosingStatement = this.enclosingStatements.pop();
    if (!enclosingStatement) {
      this.script.findings.push(FINDINGS.syntaxError);
    }
    this.statement = enclosingStatement ?? createStatement();
    this.isInsideWord = enclosingStatement !== undefined;
  }

  private addStatement({ tokens, isCall, isPiped }: Statement): void {
    const writes: FileWrite[] = [];
    const wordTokens: string[] = [];
    for (let index = 0; index < tokens.length; index++) {
      const token = tokens[index];
      if (!REDIRECTION.test(token)) {
        wordTokens.push(token);
      } else if (!token.includes('&')) {
        const path = removeQuotes(tokens[++index] ?? '').replace(/^(\$null|nul)$/i, '/dev/null');
        writes.push({ path, isAppend: token.endsWith('>>') });
      }
    }
    const isLoopCmdlet = isPiped && /^(%|foreach)$/i.test(wordTokens[0] ?? '');
    const programIndex =
      isCall || isLoopCmdlet
        ? 0
        : wordTokens.findIndex(token => !KEYWORD.test(token) && !EXPRESSION.test(token));
    // An expression prints its value, as Write-Output does.
    const commandTokens =
      programIndex === -1 ? ['echo', GROUP_PLACEHOLDER] : wordTokens.slice(programIndex);
    if (programIndex !== -1 || writes.length > 0) {
      const words = commandTokens.map((token, index) => ({
        text:
          index === 0 ? removeQuotes(token).toLowerCase().replace(/\\/g, '/') : removeQuotes(token),
        isDynamic: !token.startsWith("'") && /[$`]|^@|%\w+%/.test(token),
      }));
      this.script.commands.push({ words, assignments: [], writes, isRepeated: isPiped });
    }
  }
}

/** Splits PowerShell or cmd source into commands, whose program names are in lower case. */
export function parseWindowsScript(source: string): ShellScript {
  const parser = new WindowsScriptParser();
  parser.parseSource(source);
  return parser.script;
}
