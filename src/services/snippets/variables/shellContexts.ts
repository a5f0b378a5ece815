import { forEachChild, parse } from 'unbash';
import type { Command, HereDoc, SyntaxNode } from 'unbash';
import { quoteShellArgument } from '../../remote/shellQuoting';
import { ARITHMETIC_TEST_OPERATOR, findEvaluatedIndexes } from './evaluatedValues';
import {
  isEscaped,
  MASK_CHARACTER,
  UNKNOWN_CONTEXT,
  type ContextFinder,
  type QuotingContext,
} from './quotingContext';

interface Range {
  pos: number;
  end: number;
}

/** After one of these words, an argument with a leading dash is only text. */
const OPTION_TERMINATORS = ['--', 'echo', 'printf', 'test', '[', 'sh', 'bash'];
/** The usual options of these take no value, so the word after `rm -f` is an operand. */
const FILE_COMMANDS = ['rm', 'cp', 'mv', 'chmod', 'chown', 'ls'];

const UNQUOTED: QuotingContext = { quoteValue: quoteShellArgument };
const SINGLE_QUOTED: QuotingContext = {
  quoteValue: value => quoteShellArgument(value).slice(1, -1),
};
const DOUBLE_QUOTED: QuotingContext = { quoteValue: value => value.replace(/[\\$`"]/g, '\\$&') };
/** An octal quote is also harmless in a shell without `$'…'`. */
const ANSI_C_QUOTED: QuotingContext = {
  quoteValue: value => value.replace(/[\\']/g, character => (character === "'" ? '\\047' : '\\\\')),
};
const ARITHMETIC: QuotingContext = { quoteValue: value => value, restriction: 'integer' };

function createHeredocContext({ delimiter }: HereDoc): QuotingContext {
  const terminator = delimiter?.value ?? '';
  return {
    quoteValue: value => (delimiter?.quoted ? value : value.replace(/[\\$`]/g, '\\$&')),
    isTerminatorLine: line => {
      const text = line.replace(/^\t+/, '');
      // Inside `$(…)`, bash also accepts a terminator that is followed by the parenthesis.
      return text === terminator || (text.startsWith(terminator) && text.includes(')'));
    },
  };
}

function isOperandAfter(precedingWords: string[]): boolean {
  const canBeOptionValue =
    /^-[^=]+$/.test(precedingWords[precedingWords.length - 1]) &&
    !precedingWords.some(word => FILE_COMMANDS.includes(word));
  return !canBeOptionValue && !precedingWords.some(word => OPTION_TERMINATORS.includes(word));
}

/** Records the context of each character. A nested node overwrites the range of its parent. */
class ContextMap {
  readonly contexts: QuotingContext[];
  readonly isPrintfFormat: boolean[];
  /** The indexes at which a value starts an operand, where a leading dash would make it an option. */
  readonly operandStarts = new Set<number>();
  /** The indexes at which a `$name` ends, which a value must not extend. */
  readonly parameterEnds = new Set<number>();
  hasSyntaxError = false;

  constructor(private readonly script: string) {
    this.contexts = new Array<QuotingContext>(script.length).fill(UNQUOTED);
    this.isPrintfFormat = new Array<boolean>(script.length).fill(false);
  }

  visitNode(node: SyntaxNode): void {
    switch (node.type) {
      case 'ParameterExpansion':
      case 'BraceExpansion':
      case 'ExtendedGlob':
      case 'HereDocDelimiter':
        return this.setContext(node, UNKNOWN_CONTEXT);
      case 'ArithmeticExpansion':
      case 'ArithmeticCommand':
      case 'ArithmeticWord':
        return this.setContext(node, ARITHMETIC);
      case 'SingleQuoted':
        return this.setContext(node, SINGLE_QUOTED);
      case 'AnsiCQuoted':
        return this.setContext(node, ANSI_C_QUOTED);
      case 'ArithmeticFor':
        this.setContext({ pos: node.pos, end: node.body.pos }, ARITHMETIC);
        return this.visitNode(node.body);
      case 'TestBinary':
        if (ARITHMETIC_TEST_OPERATOR.test(node.operator)) {
          this.restrictOperands(node);
          return;
        }
        break;
      case 'CommandExpansion':
        // Backticks add a level of backslash processing.
        if (node.text.startsWith('`')) {
          return this.setContext(node, UNKNOWN_CONTEXT);
        }
        this.setContext(node, UNQUOTED);
        break;
      case 'DoubleQuoted':
      case 'LocaleString':
        this.setContext(node, DOUBLE_QUOTED);
        break;
      case 'HereDoc':
        this.setContext(node.body, createHeredocContext(node));
        break;
      case 'SimpleExpansion':
        this.parameterEnds.add(node.end);
        break;
      case 'Command':
        this.markOperandStarts(node);
        this.markPrintfFormat(node);
        break;
      case 'Script':
        this.hasSyntaxError ||= Boolean(node.errors?.length);
        break;
    }
    forEachChild(node, child => this.visitNode(child));
    if (node.type === 'Assignment' && node.index) {
      this.setContext(node.index, UNKNOWN_CONTEXT);
    }
  }

  private setContext({ pos, end }: Range, context: QuotingContext): void {
    this.contexts.fill(context, pos, end);
  }

  /** A command substitution inside an operand has its own quoting. */
  private restrictOperands(node: SyntaxNode): void {
    if (node.type === 'CommandExpansion') {
      return this.visitNode(node);
    }
    this.setContext(node, ARITHMETIC);
    forEachChild(node, child => this.restrictOperands(child));
  }

  private markOperandStarts({ name, args }: Command): void {
    const precedingWords = [name?.text ?? ''];
    for (const { text, pos } of args) {
      const valueIndex = /^["']/.test(text) ? pos + 1 : pos;
      if (this.script[valueIndex] === MASK_CHARACTER && isOperandAfter(precedingWords)) {
        this.operandStarts.add(valueIndex);
      }
      precedingWords.push(text);
    }
  }

  private markPrintfFormat({ name, args, pos, end }: Command): void {
    // This command may be a substitution inside another one's format.
    this.isPrintfFormat.fill(false, pos, end);
    const format = name?.value === 'printf' && args.find(({ text }) => text !== '--');
    if (format) {
      this.isPrintfFormat.fill(true, format.pos, format.end);
    }
  }
}

/** `script` has its placeholders masked. */
export function analyzeShellScript(script: string): ContextFinder {
  const map = new ContextMap(script);
  let isEvaluated: boolean[] = [];
  try {
    const tree = parse(script);
    map.visitNode(tree);
    isEvaluated = findEvaluatedIndexes(script, tree);
  } catch (error) {
    // A deeply nested script overflows the stack.
    if (!(error instanceof RangeError)) {
      throw error;
    }
    map.hasSyntaxError = true;
  }
  return index => {
    if (map.hasSyntaxError || isEscaped(script, index, '\\')) {
      return UNKNOWN_CONTEXT;
    }
    const context = map.contexts[index];
    // `${0+}` expands to nothing, and separates the two where quotes would be literal.
    const emptyText = context.isTerminatorLine ? '${0+}' : '""';
    const separator = map.parameterEnds.has(index) && context !== UNQUOTED ? emptyText : '';
    return {
      ...context,
      quoteValue: value =>
        separator +
        context.quoteValue(map.isPrintfFormat[index] ? value.replace(/[%\\]/g, '$&$&') : value),
      restriction: context.restriction ?? (isEvaluated[index] ? 'plainWord' : undefined),
      isOperand: map.operandStarts.has(index),
    };
  };
}
