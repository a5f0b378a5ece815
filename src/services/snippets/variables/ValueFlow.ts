import { forEachChild } from 'unbash';
import type { CommandNode, Function as FunctionNode, SyntaxNode } from 'unbash';
import { MASK_CHARACTER } from './quotingContext';

/** Programs that copy a value from their arguments or their input to their output. */
const TEXT_PRINTERS = 'echo printf cat tee sed tr envsubst basename dirname'.split(' ');
const POSITIONAL_PARAMETER = /^[1-9@*]$/;

function listChildren(node: SyntaxNode): SyntaxNode[] {
  const children: SyntaxNode[] = [];
  forEachChild(node, child => {
    children.push(child);
  });
  return children;
}

/** Calls `visit` for `node` and each of its descendants. */
export function walkTree(node: SyntaxNode, visit: (node: SyntaxNode) => void): void {
  visit(node);
  forEachChild(node, child => walkTree(child, visit));
}

function canPrintValue(node: SyntaxNode): boolean {
  return node.type !== 'Command' || TEXT_PRINTERS.includes(node.name?.value ?? '');
}

/** Returns the stages of a pipeline whose text can reach its output. */
export function listPrintingStages(stages: readonly CommandNode[]): CommandNode[] {
  return stages.slice(stages.map(canPrintValue).lastIndexOf(false) + 1);
}

/** Follows masked values through a shell script's assignments, loops and function calls, in any order. */
export class ValueFlow {
  /** The arguments of a function's calls are stored under `name()`. */
  private readonly assignedNodesByName = new Map<string, SyntaxNode[]>();
  private readonly sourcesByName = new Map<string, SyntaxNode[]>();
  private readonly functions: FunctionNode[] = [];

  constructor(
    private readonly script: string,
    tree: SyntaxNode,
  ) {
    walkTree(tree, node => {
      if (node.type === 'Assignment') {
        this.addAssignment(node.name, [node.value]);
      } else if (node.type === 'For') {
        this.addAssignment(node.name.value, node.wordlist ?? []);
      } else if (node.type === 'Command' && node.name) {
        this.addAssignment(`${node.name.value}()`, node.args);
      } else if (node.type === 'Function') {
        this.functions.push(node);
      }
    });
  }

  /** Returns the literal nodes with a placeholder whose text can become a part of `node`. */
  listSources(node: SyntaxNode): SyntaxNode[] {
    if (!canPrintValue(node)) {
      return [];
    }
    const name = this.getReferencedName(node);
    const children =
      node.type === 'Pipeline' ? listPrintingStages(node.commands) : listChildren(node);
    const isSource =
      children.length === 0 && this.script.slice(node.pos, node.end).includes(MASK_CHARACTER);
    return children
      .flatMap(child => this.listSources(child))
      .concat(isSource ? node : [], name === null ? [] : this.listVariableSources(name));
  }

  listVariableSources(name: string): SyntaxNode[] {
    let sources = this.sourcesByName.get(name);
    if (!sources) {
      // The empty entry ends the recursion of `text="$text more"`.
      this.sourcesByName.set(name, []);
      const assignedNodes = this.assignedNodesByName.get(name) ?? [];
      sources = [...new Set(assignedNodes.flatMap(node => this.listSources(node)))];
      this.sourcesByName.set(name, sources);
    }
    return sources;
  }

  private addAssignment(name: string, nodes: readonly SyntaxNode[]): void {
    const assignedNodes = this.assignedNodesByName.get(name) ?? [];
    assignedNodes.push(...nodes);
    this.assignedNodesByName.set(name, assignedNodes);
  }

  private getReferencedName(node: SyntaxNode): string | null {
    switch (node.type) {
      case 'SimpleExpansion':
        return this.resolveParameter(node.text.slice(1), node.pos);
      case 'ParameterExpansion':
        // `${#name}` is only the length.
        return node.prefix === '#' ? null : this.resolveParameter(node.parameter, node.pos);
      case 'ArithmeticWord':
        return this.resolveParameter(node.value.replace('$', ''), node.pos);
      default:
        return null;
    }
  }

  private resolveParameter(name: string, index: number): string {
    const enclosingFunction =
      POSITIONAL_PARAMETER.test(name) &&
      this.functions.find(({ pos, end }) => pos <= index && index < end);
    return enclosingFunction ? `${enclosingFunction.name.value}()` : name;
  }
}
