import type { Command, CommandArgument, SyntaxNode } from 'unbash';
import { isValueParsedAgain } from './nestedCode';
import { MASK_CHARACTER } from './quotingContext';
import { listPrintingStages, ValueFlow, walkTree } from './ValueFlow';

/** `[[ … ]]` evaluates the operands of these as arithmetic, which can run a command. */
export const ARITHMETIC_TEST_OPERATOR = /^-(eq|ne|lt|le|gt|ge)$/;

/** With `-i`, these evaluate an assigned value as arithmetic. */
const DECLARATION_COMMANDS = ['declare', 'typeset', 'local'];

function getWordText(word: CommandArgument): string {
  return word.type === 'Word' ? word.value : word.text;
}

/** Returns the text of `word`, in which each `$name` that can hold a value is masked too. */
function maskExpansions(word: CommandArgument, flow: ValueFlow): string {
  let text = getWordText(word);
  walkTree(word, node => {
    const isExpansion = node.type === 'SimpleExpansion' || node.type === 'ParameterExpansion';
    if (isExpansion && flow.listSources(node).length > 0) {
      text = text.replace(node.text, MASK_CHARACTER);
    }
  });
  return text;
}

function listUnmaskedWords({ name, args }: Command): string[] {
  return (name ? [name, ...args] : []).map(word =>
    getWordText(word).replaceAll(MASK_CHARACTER, 'x'),
  );
}

function listCodeArguments(command: Command, flow: ValueFlow): SyntaxNode[] {
  const words = listUnmaskedWords(command);
  if (DECLARATION_COMMANDS.includes(words[0]) && /^-\w*i/.test(words[1])) {
    return [...command.args];
  }
  if (words[0] === 'let') {
    const names = words.flatMap(word => word.split(/\W+/));
    return [...command.args, ...names.flatMap(name => flow.listVariableSources(name))];
  }
  return command.args.filter((argument, index) => {
    const text = maskExpansions(argument, flow);
    return (
      text.includes(MASK_CHARACTER) &&
      isValueParsedAgain(words.slice(0, index + 1).concat(text, words.slice(index + 2)), false)
    );
  });
}

function readsCodeFromStdin(node: SyntaxNode): boolean {
  return node.type === 'Command' && isValueParsedAgain(listUnmaskedWords(node), true);
}

/** Returns the parts of `node` that are parsed a second time, as code or as arithmetic. */
function listEvaluatedParts(node: SyntaxNode, flow: ValueFlow): SyntaxNode[] {
  switch (node.type) {
    case 'Command': {
      const inputs = node.redirects.filter(({ type }) => type !== 'Redirect');
      const codeInputs = inputs.length > 0 && readsCodeFromStdin(node) ? inputs : [];
      return [...listCodeArguments(node, flow), ...codeInputs];
    }
    case 'Pipeline':
      return node.commands.flatMap((stage, index) =>
        index > 0 && readsCodeFromStdin(stage)
          ? listPrintingStages(node.commands.slice(0, index))
          : [],
      );
    case 'ArithmeticWord':
      return [node];
    case 'TestBinary':
      return ARITHMETIC_TEST_OPERATOR.test(node.operator)
        ? [node.left, node.right].flatMap(operand => [
            ...flow.listSources(operand),
            ...flow.listVariableSources(operand.value),
          ])
        : [];
    default:
      return [];
  }
}

/** Returns, for each index of `script`, whether a value there would reach a second parser. */
export function findEvaluatedIndexes(script: string, tree: SyntaxNode): boolean[] {
  const flow = new ValueFlow(script, tree);
  const evaluatedNodes = new Set<SyntaxNode>();
  walkTree(tree, node => {
    for (const part of listEvaluatedParts(node, flow)) {
      evaluatedNodes.add(part.type === 'HereDoc' ? part.body : part);
      flow.listSources(part).forEach(source => evaluatedNodes.add(source));
    }
  });
  const isEvaluated = new Array<boolean>(script.length).fill(false);
  evaluatedNodes.forEach(({ pos, end }) => isEvaluated.fill(true, pos, end));
  return isEvaluated;
}
