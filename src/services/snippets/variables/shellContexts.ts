import { forEachChild, parse } from 'unbash';
import type { Command, HereDoc, Pipeline, SyntaxNode } from 'unbash';
import { quoteShellArgument } from '../../remote/shellQuoting';
import { isValueParsedAgain } from './nestedCode';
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

/** Programs that copy a value from their arguments or their input into a pipe. */
const TEXT_PRINTERS = ['echo', 'printf', 'cat'];

/** `[[ … ]]` evaluates the operands of these as arithmetic, which can run a command. */
const ARITHMETIC_TEST_OPERATOR = /^-(eq|ne|lt|le|gt|ge)$/;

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

function listInputRanges({ redirects }: Command): Range[] {
  return redirects.flatMap((redirect): Range[] => {
    if (redirect.type === 'HereDoc') {
      return [redirect.body];
    }
    return redirect.type === 'HereString' ? [redirect] : [];
  });
}

/** Records the context of each character. A nested node overwrites the range of its parent. */
class ContextMap {
  readonly contexts: QuotingContext[];
  readonly isParsedAgain: boolean[];
  /** The indexes at which a `$name` ends, which a value must not extend. */
  readonly parameterEnds = new Set<number>();
  hasSyntaxError = false;

  constructor(private readonly script: string) {
    this.contexts = new Array<QuotingContext>(script.length).fill(UNQUOTED);
    this.isParsedAgain = new Array<boolean>(script.length).fill(false);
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
        this.markNestedCode(node);
        break;
      case 'Pipeline':
        this.markPipedCode(node);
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

  private hasValue({ pos, end }: Range): boolean {
    return this.script.slice(pos, end).includes(MASK_CHARACTER);
  }

  /** `pipedRanges` is the source of the pipeline stage before `command`. */
  private markNestedCode(command: Command, pipedRanges: Range[] = []): void {
    const words = command.name ? [command.name, ...command.args] : [];
    const wordsWithValue = words.filter(word => this.hasValue(word));
    const inputsWithValue = [...listInputRanges(command), ...pipedRanges].filter(range =>
      this.hasValue(range),
    );
    const ranges = [...wordsWithValue, ...inputsWithValue];
    const texts = words.map(word => (word.type === 'Word' ? word.value : word.text));
    if (ranges.length > 0 && isValueParsedAgain(texts, inputsWithValue.length > 0)) {
      ranges.forEach(({ pos, end }) => this.isParsedAgain.fill(true, pos, end));
    }
  }

  private markPipedCode({ commands }: Pipeline): void {
    commands.slice(1).forEach((stage, previousIndex) => {
      const previousStage = commands[previousIndex];
      if (
        stage.type === 'Command' &&
        previousStage.type === 'Command' &&
        TEXT_PRINTERS.includes(previousStage.name?.value ?? '')
      ) {
        this.markNestedCode(stage, [previousStage, ...listInputRanges(previousStage)]);
      }
    });
  }
}

/** `script` has its placeholders masked. */
export function analyzeShellScript(script: string): ContextFinder {
  const map = new ContextMap(script);
  try {
    map.visitNode(parse(script));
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
      quoteValue: value => separator + context.quoteValue(value),
      restriction: context.restriction ?? (map.isParsedAgain[index] ? 'plainWord' : undefined),
    };
  };
}
