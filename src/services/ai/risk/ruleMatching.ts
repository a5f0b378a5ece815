import { hasOption, hasOptionOrAbbreviation } from './arguments';
import { splitList } from './lists';
import type {
  CommandPattern,
  Finding,
  Invocation,
  ReadOnlyRule,
  RiskLevel,
  RiskRule,
} from './types';

/** The rules of one dialect, by program. */
export interface RuleIndex {
  destructive: Map<string, RiskRule[]>;
  mutating: Map<string, RiskRule[]>;
  readOnly: Map<string, ReadOnlyRule[]>;
}

/** A name that is safe and short enough to show in a reason. */
const DISPLAYABLE_NAME = /^[\w.+-]{1,32}$/;

export function indexRules<Rule extends CommandPattern>(rules: Rule[]): Map<string, Rule[]> {
  const rulesByProgram = new Map<string, Rule[]>();
  for (const rule of rules) {
    for (const program of splitList(rule.programs)) {
      rulesByProgram.set(program, [...(rulesByProgram.get(program) ?? []), rule]);
    }
  }
  return rulesByProgram;
}

function matchesWildcard(operand: string, pattern: string): boolean {
  const [prefix, suffix] = pattern.split('*');
  return suffix === undefined
    ? operand === pattern
    : operand.startsWith(prefix) && operand.endsWith(suffix);
}

function matchesSubcommand(operands: string[], subcommand: string): boolean {
  return splitList(subcommand).every((alternatives, index) =>
    alternatives
      .split('|')
      .some(pattern =>
        index < operands.length ? matchesWildcard(operands[index], pattern) : pattern === '(none)',
      ),
  );
}

export function matchesSubcommands(operands: string[], subcommands: string): boolean {
  return subcommands.split(',').some(subcommand => matchesSubcommand(operands, subcommand));
}

function matchesPattern(invocation: Invocation, { subcommands, when }: CommandPattern): boolean {
  return (
    (!subcommands || matchesSubcommands(invocation.operands, subcommands)) &&
    (!when || when(invocation))
  );
}

function matchesRiskRule(invocation: Invocation, rule: RiskRule): boolean {
  return (
    (!rule.withOptions || hasOptionOrAbbreviation(invocation, rule.withOptions)) &&
    (!rule.unlessOptions || !hasOption(invocation, rule.unlessOptions)) &&
    matchesPattern(invocation, rule)
  );
}

function matchesReadOnlyRule(invocation: Invocation, rule: ReadOnlyRule): boolean {
  const { requiredOptions, forbiddenOptions, allowedOptions, maxOperandCount, when } = rule;
  const restrictsArguments = (forbiddenOptions ?? allowedOptions ?? maxOperandCount) !== undefined;
  if (
    (restrictsArguments && invocation.mayHaveUnknownOption) ||
    (when && invocation.hasDynamicArgument)
  ) {
    return false;
  }
  const allowedNames = splitList(allowedOptions);
  return (
    (!requiredOptions || hasOption(invocation, requiredOptions)) &&
    (!forbiddenOptions || !hasOptionOrAbbreviation(invocation, forbiddenOptions)) &&
    (allowedOptions === undefined ||
      invocation.options.every(({ name }) => allowedNames.includes(name))) &&
    invocation.operands.length <= (maxOperandCount ?? Infinity) &&
    (!rule.firstArgument || rule.firstArgument.test(invocation.args[0] ?? '')) &&
    matchesPattern(invocation, rule)
  );
}

function findRisks(
  invocation: Invocation,
  rules: RuleIndex,
  level: Exclude<RiskLevel, 'readOnly'>,
): Finding[] {
  return (rules[level].get(invocation.program) ?? [])
    .filter(rule => matchesRiskRule(invocation, rule))
    .map(({ reason }) => ({ level, reason }));
}

export function hasRules(rules: RuleIndex, program: string): boolean {
  return (
    rules.destructive.has(program) || rules.mutating.has(program) || rules.readOnly.has(program)
  );
}

export function describeUnknownProgram(program: string): Finding {
  const reason = DISPLAYABLE_NAME.test(program)
    ? `Runs ${program}, which may change the server`
    : 'Runs a program that may change the server';
  return { level: 'mutating', reason };
}

/** Returns no finding if `invocation` is known only to read. */
export function applyRules(invocation: Invocation, rules: RuleIndex): Finding[] {
  const { program, args, hasDynamicArgument } = invocation;
  const isHelpRequest =
    args.length === 1 && !hasDynamicArgument && /^--(help|version)$/.test(args[0]);
  // A program with only destructive rules, such as an uninstall script, may ignore its arguments.
  if (isHelpRequest && (rules.readOnly.has(program) || rules.mutating.has(program))) {
    return [];
  }
  const [destructiveFinding] = findRisks(invocation, rules, 'destructive');
  if (destructiveFinding) {
    return [destructiveFinding];
  }
  if (rules.readOnly.get(program)?.some(rule => matchesReadOnlyRule(invocation, rule))) {
    return [];
  }
  return [findRisks(invocation, rules, 'mutating')[0] ?? describeUnknownProgram(program)];
}
