import { createInvocation } from './arguments';
import { DownloadTracker } from './DownloadTracker';
import { classifyEnvironment, classifyShellVariables } from './environment';
import { FINDINGS } from './findings';
import { overwritesOwnInput } from './inputOverwrite';
import { findEmbeddedCode, unwrapShell } from './interpreters';
import { parsePosixScript } from './parsePosixScript';
import { classifyFileWrite, getBaseName, normalizePath } from './paths';
import { POSIX_RULES } from './posixRules';
import { getCanonicalProgram, isSystemProgram } from './programs';
import { applyRules, describeUnknownProgram } from './ruleMatching';
import { getLiteralOutput, getStdinText } from './standardInput';
import type { Finding, Invocation, ShellCommand, ShellDialect, ShellWord } from './types';
import {
  joinWords,
  splitSearchActions,
  unwrapCommand,
  unwrapComposePlugin,
  type NestedCode,
} from './unwrapCommand';
import { classifyWindowsCommand, unwrapWindowsShell } from './windows/classifyWindowsCommand';
import { parseWindowsScript } from './windows/parseWindowsScript';

/** Real commands nest fewer than ten wrappers and shells. */
const MAX_NESTING_DEPTH = 24;

/** A nested script is parsed once for each level. These limits keep the total linear in the input. */
const MAX_PARSED_LENGTH_RATIO = 8;
const MIN_PARSE_BUDGET_LENGTH = 8192;

/** Bounds the cost of resolving each relative path. */
const MAX_WORKING_DIRECTORY_LENGTH = 128;

const WHOLE_EXPANSION = /^(\$\([^]*\)|`[^]*`|\$\{?\w+\}?)$/;
const PROGRAM_LOOKUP = /^(?:\$\(|`)(?:which|command -v) ([\w.-]+)[)`]$/;

/** Collects the findings of one input. A part that only reads has no finding. */
export class ScriptAnalyzer {
  private readonly downloads = new DownloadTracker();
  private workingDirectory: string | undefined;
  private nestingDepth = 0;
  private remainingParseLength: number;

  constructor(sourceLength: number) {
    this.remainingParseLength = MIN_PARSE_BUDGET_LENGTH + sourceLength * MAX_PARSED_LENGTH_RATIO;
  }

  /** `outer` runs the script. The first command inherits its input, unless that input is the script. */
  analyzeScript(source: string, dialect: ShellDialect, outer?: ShellCommand): Finding[] {
    this.remainingParseLength -= source.length;
    if (this.remainingParseLength < 0) {
      return [FINDINGS.excessiveNesting];
    }
    const script = dialect === 'posix' ? parsePosixScript(source) : parseWindowsScript(source);
    if (script.findings.includes(FINDINGS.excessiveNesting)) {
      return [FINDINGS.excessiveNesting];
    }
    const commandFindings = script.commands.flatMap((parsedCommand, index) => {
      if (this.remainingParseLength < 0) {
        return [FINDINGS.excessiveNesting];
      }
      const inputOwner = index === 0 && outer?.stdinText !== source ? outer : undefined;
      const command: ShellCommand = {
        ...parsedCommand,
        stdinText: getStdinText(parsedCommand) ?? inputOwner?.stdinText,
        pipedFrom: parsedCommand.pipedFrom ?? inputOwner?.pipedFrom,
        isRepeated: parsedCommand.isRepeated || outer?.isRepeated === true,
      };
      this.remainingParseLength -= command.stdinText?.length ?? 0;
      return this.analyzeCommand(command, dialect);
    });
    return [...commandFindings, ...script.findings];
  }

  private analyzeCommand(command: ShellCommand, dialect: ShellDialect): Finding[] {
    if (this.nestingDepth >= MAX_NESTING_DEPTH) {
      return [FINDINGS.excessiveNesting];
    }
    const isOutputEmpty = command.writes.length > 0 && getLiteralOutput(command) === '';
    const writeFindings = command.writes.flatMap(({ path, isAppend }) =>
      classifyFileWrite(
        { path: normalizePath(path, this.workingDirectory), isAppend },
        isOutputEmpty,
      ),
    );
    if (overwritesOwnInput(command)) {
      writeFindings.push(FINDINGS.inputOverwrite);
    }
    if (command.words.length === 0) {
      return [...writeFindings, ...classifyShellVariables(command.assignments)];
    }
    this.nestingDepth++;
    const programFindings = this.analyzeProgram(command, dialect);
    this.nestingDepth--;
    return [...programFindings, ...writeFindings, ...classifyEnvironment(command.assignments)];
  }

  private analyzeProgram(command: ShellCommand, dialect: ShellDialect): Finding[] {
    const [name] = command.words;
    if (name.isDynamic) {
      return this.analyzeDynamicProgram(command);
    }
    const findings = this.analyzeNamedProgram(command, dialect);
    if (isSystemProgram(name.text)) {
      return findings;
    }
    if (this.downloads.isDownloadedFile(name.text)) {
      return [FINDINGS.downloadedCode, ...findings];
    }
    return findings.length > 0 ? findings : [describeUnknownProgram(getBaseName(name.text))];
  }

  private analyzeNamedProgram(command: ShellCommand, dialect: ShellDialect): Finding[] {
    const windowsCode = unwrapWindowsShell(command, dialect);
    if (windowsCode) {
      return this.analyzeNestedCode(windowsCode, command, 'powershell');
    }
    const windowsFindings = dialect === 'powershell' ? classifyWindowsCommand(command) : undefined;
    return windowsFindings ?? this.analyzePosixProgram(command);
  }

  private analyzePosixProgram(command: ShellCommand): Finding[] {
    const program = getCanonicalProgram(command.words[0].text);
    const invocation = createInvocation(program, command, this.workingDirectory);
    const wrappedCode =
      unwrapShell(invocation, command, this.downloads) ??
      splitSearchActions(program, command) ??
      unwrapComposePlugin(program, command) ??
      unwrapCommand(program, command);
    if (wrappedCode) {
      return this.analyzeNestedCode(wrappedCode, command, 'posix');
    }
    this.downloads.recordInvocation(invocation, command.writes);
    if (program === 'cd' || program === 'pushd') {
      const directory = invocation.paths[0] ?? '~';
      this.workingDirectory =
        directory.length <= MAX_WORKING_DIRECTORY_LENGTH ? directory : undefined;
    }
    const embeddedCode = findEmbeddedCode(invocation, command, this.downloads);
    return [
      ...this.analyzeNestedCode(embeddedCode, command, 'posix'),
      ...this.applyPosixRules(invocation, command),
    ];
  }

  /** The likely value of a variable can raise the level, but is no evidence that a command only reads. */
  private applyPosixRules(invocation: Invocation, command: ShellCommand): Finding[] {
    const findings = applyRules(invocation, POSIX_RULES);
    if (findings.length > 0 || !invocation.hasDynamicArgument) {
      return findings;
    }
    const words = command.words.map(word => (word.isDynamic ? { ...word, text: '$value' } : word));
    return applyRules(
      createInvocation(invocation.program, { ...command, words }, this.workingDirectory),
      POSIX_RULES,
    );
  }

  /** The program is unknown, so the command is never read-only. Its likely meaning can be worse. */
  private analyzeDynamicProgram(command: ShellCommand): Finding[] {
    const [{ text }, ...args] = command.words;
    const lookedUpName = PROGRAM_LOOKUP.exec(text)?.[1];
    const isOpaque = lookedUpName === undefined && WHOLE_EXPANSION.test(text);
    if (isOpaque && args.length === 0) {
      return [this.downloads.classifyComputedCode(FINDINGS.dynamicProgram)];
    }
    // An opaque word before a command is usually an optional wrapper, such as `$SUDO`.
    const names = isOpaque ? [] : (lookedUpName ?? text).split(' ').filter(name => name !== '');
    const nameWords = names.map((name): ShellWord => ({ text: name, isDynamic: false }));
    const likelyCommand = {
      ...command,
      words: [...nameWords, ...args],
      assignments: [],
      writes: [],
    };
    return [FINDINGS.dynamicProgram, ...this.analyzeCommand(likelyCommand, 'posix')];
  }

  private analyzeNestedCode(
    { commands = [], scripts = [], findings = [] }: NestedCode,
    outer: ShellCommand,
    dialect: ShellDialect,
  ): Finding[] {
    return [
      ...commands.flatMap(command => this.analyzeCommand(command, dialect)),
      ...scripts.flatMap((script, index) =>
        this.analyzeScript(script.text, dialect, index === 0 ? outer : undefined),
      ),
      ...findings,
      ...(joinWords(scripts).isDynamic ? [FINDINGS.dynamicProgram] : []),
    ];
  }
}
