import { forEachChild, parse } from 'unbash';
import type {
  Assignment,
  Command,
  Pipeline,
  Redirection,
  SyntaxNode,
  Word,
  WordPart,
} from 'unbash';
import { FINDINGS } from './findings';
import type { ShellCommand, ShellScript, ShellWord } from './types';

/** What a command inherits from the constructs around it. */
interface Scope extends Pick<ShellCommand, 'pipedFrom' | 'isRepeated'> {
  functionName?: string;
  expansionDepth: number;
}

/** The login sets these, so they never expand to an option. */
const LOGIN_VARIABLE = /^\$\{?(HOME|USER|LOGNAME|PWD|HOSTNAME|UID|PPID|\$)\}?$/;
const PLAIN_VARIABLE = /^\$\{?(\w+)\}?$/;
const WRITE_OPERATORS = ['>', '>>', '>|', '&>', '&>>', '<>', '>&'];
const DESCRIPTOR_TARGET = /^(\d+-?|-)$/;

/** Text that a shell can run although it is quoted: an array index, `${name@P}`, a zsh glob qualifier. */
const INDIRECT_EVALUATION = /\[(\$\(|`)|@P\}$|^.\((e\W|\+)/;

/** Represents a group or a loop in a pipeline, whose output is unknown. */
const COMPOUND_STAGE: ShellCommand = {
  words: [{ text: '{', isDynamic: true }],
  assignments: [],
  writes: [],
  isRepeated: false,
};

/** `command < file` has the effect of `cat file | command`. */
const FILE_READER: ShellCommand = { ...COMPOUND_STAGE, words: [{ text: 'cat', isDynamic: false }] };

/** unbash scans the text of an expansion again for each level of nesting. */
const MAX_EXPANSION_DEPTH = 8;

/** Bounds the growth of a script when its variables are substituted. */
const MAX_TRACKED_VALUE_LENGTH = 128;

class ScriptCollector {
  readonly script: ShellScript = { commands: [], findings: [] };
  /** The last literal value of each variable. Control flow is ignored, so its uses stay dynamic. */
  private readonly valuesByVariable = new Map<string, string>();

  visitNode(node: SyntaxNode, scope: Scope): void {
    switch (node.type) {
      case 'Script':
        if (node.errors?.length) {
          this.script.findings.push(FINDINGS.syntaxError);
        }
        return this.visitChildren(node, scope);
      case 'CommandExpansion':
      case 'ProcessSubstitution':
      case 'ArithmeticExpansion':
      case 'ArithmeticCommandExpansion':
        if (scope.expansionDepth >= MAX_EXPANSION_DEPTH) {
          this.script.findings.push(FINDINGS.excessiveNesting);
          return;
        }
        return this.visitChildren(node, { ...scope, expansionDepth: scope.expansionDepth + 1 });
      case 'Pipeline':
        return this.visitPipeline(node, scope);
      case 'Literal':
      case 'SingleQuoted':
      case 'AnsiCQuoted':
      case 'ParameterExpansion':
      case 'ExtendedGlob':
        if (INDIRECT_EVALUATION.test('value' in node ? node.value : node.text)) {
          this.script.findings.push(FINDINGS.dynamicProgram);
        }
        return this.visitChildren(node, scope);
      case 'For':
      case 'While':
      case 'ArithmeticFor':
      case 'Select':
        if ('name' in node) {
          this.valuesByVariable.delete(node.name.value);
          this.addCommand([], [`${node.name.value}=$item`], [], scope);
        }
        return this.visitChildren(node, { ...scope, isRepeated: true });
      case 'Function':
        this.script.findings.push(FINDINGS.functionDefinition);
        return this.visitChildren(node, { ...scope, functionName: node.name.value });
      case 'Redirected':
        this.visitChildren(node, scope);
        // `{ a; b; } > file` has the effect of `{ a; b; } | cat > file`.
        return this.addCommand(FILE_READER.words, [], node.redirects, scope);
      case 'Command':
        this.visitChildren(node, scope);
        return this.visitSimpleCommand(node, scope);
      default:
        return this.visitChildren(node, scope);
    }
  }

  private visitChildren(node: SyntaxNode, scope: Scope): void {
    forEachChild(node, child => this.visitNode(child, scope));
  }

  private visitPipeline(node: Pipeline, scope: Scope): void {
    const { commands } = this.script;
    let { pipedFrom } = scope;
    for (const stage of node.commands) {
      this.visitNode(stage, { ...scope, pipedFrom });
      pipedFrom = stage.type === 'Command' ? commands[commands.length - 1] : COMPOUND_STAGE;
    }
  }

  private visitSimpleCommand(node: Command, scope: Scope): void {
    if (node.name && node.name.value === scope.functionName && scope.pipedFrom) {
      this.script.findings.push(FINDINGS.forkBomb);
    }
    const words = node.name
      ? [node.name, ...node.args].map(word => this.convertArgument(word))
      : [];
    const assignments = node.prefix
      .filter(prefix => prefix.type === 'Assignment')
      .map(assignment => this.convertArgument(assignment).text);
    this.addCommand(words, assignments, node.redirects, scope);
  }

  private addCommand(
    words: ShellWord[],
    assignments: string[],
    redirects: readonly Redirection[],
    { pipedFrom, isRepeated }: Scope,
  ): void {
    const command: ShellCommand = { words, assignments, writes: [], pipedFrom, isRepeated };
    for (const redirect of redirects) {
      if (redirect.type === 'HereDoc') {
        command.stdinText = redirect.body.text;
        continue;
      }
      const target = redirect.target ? this.convertWord(redirect.target).text : '';
      const isDuplication = redirect.operator === '>&' && DESCRIPTOR_TARGET.test(target);
      if (redirect.type === 'HereString') {
        command.stdinText = target;
      } else if (redirect.operator === '<') {
        // `< <(command)` supplies the same text as `<<< $(command)`.
        command.stdinText = target.startsWith('<(') ? `$${target.slice(1)}` : undefined;
        command.pipedFrom = {
          ...FILE_READER,
          words: [...FILE_READER.words, { text: target, isDynamic: false }],
        };
      } else if (WRITE_OPERATORS.includes(redirect.operator) && !isDuplication) {
        command.writes.push({ path: target, isAppend: redirect.operator.endsWith('>>') });
      }
    }
    this.script.commands.push(command);
  }

  private convertArgument(argument: Word | Assignment): ShellWord {
    if (argument.type === 'Word') {
      return this.convertWord(argument);
    }
    const { name, value } = argument;
    const word = value.type === 'Word' ? this.convertWord(value) : { text: '()', isDynamic: true };
    if (word.isDynamic || word.text.length > MAX_TRACKED_VALUE_LENGTH) {
      this.valuesByVariable.delete(name);
    } else {
      this.valuesByVariable.set(name, word.text);
    }
    return { ...word, text: `${name}=${word.text}` };
  }

  private convertWord(word: Word): ShellWord {
    return word.parts ? this.joinParts(word.parts) : { text: word.value, isDynamic: false };
  }

  private joinParts(parts: readonly WordPart[]): ShellWord {
    const words = parts.map(part => this.convertPart(part));
    return {
      text: words.map(word => word.text).join(''),
      isDynamic: words.some(word => word.isDynamic),
      canSplit: words.some(word => word.canSplit),
    };
  }

  private convertPart(part: WordPart): ShellWord {
    switch (part.type) {
      case 'Literal':
      case 'Glob':
      case 'SingleQuoted':
      case 'AnsiCQuoted':
        return { text: part.value, isDynamic: false };
      case 'DoubleQuoted':
      case 'LocaleString':
        return { ...this.joinParts(part.parts), canSplit: /\$@|@[\]}]/.test(part.text) };
      default: {
        const value = this.valuesByVariable.get(PLAIN_VARIABLE.exec(part.text)?.[1] ?? '');
        const isDynamic = value !== undefined || !LOGIN_VARIABLE.test(part.text);
        return { text: value ?? part.text, isDynamic, canSplit: isDynamic };
      }
    }
  }
}

export function parsePosixScript(source: string): ShellScript {
  const collector = new ScriptCollector();
  collector.visitNode(parse(source), { isRepeated: false, expansionDepth: 0 });
  return collector.script;
}
