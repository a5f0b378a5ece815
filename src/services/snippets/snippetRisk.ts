import type { SnippetLanguage } from '../../types/snippet';
import { classifyCommand, type CommandRisk } from '../ai/commandRisk';
import { quoteShellArgument } from '../remote/shellQuoting';
import { isShellLanguage, resolveInterpreter } from './interpreter';
import { SNIPPET_LANGUAGES } from './languages';

/** Classifies `script`, whose variables are filled in, as its interpreter will read it. */
export function classifyScript(script: string, savedLanguage: SnippetLanguage): CommandRisk {
  const { commandWords, programName, language, hasShebang } = resolveInterpreter(
    script,
    savedLanguage,
  );
  const launchCommand = commandWords.map(quoteShellArgument).join(' ');
  const shebangRisk = hasShebang ? classifyCommand(launchCommand, { dialect: 'posix' }) : null;
  if (shebangRisk?.level === 'destructive') {
    return shebangRisk;
  }
  if (language === 'powershell') {
    return classifyCommand(script, { dialect: 'powershell' });
  }
  if (isShellLanguage(language)) {
    return classifyCommand(script, { dialect: 'posix' });
  }
  // An unknown interpreter is often another shell, such as fish.
  const command =
    language === null
      ? script
      : `${programName} ${SNIPPET_LANGUAGES[language].inlineOption} ${quoteShellArgument(script)}`;
  const risk = classifyCommand(command, { dialect: 'posix' });
  const label = language === null ? programName : SNIPPET_LANGUAGES[language].label;
  return risk.level === 'destructive'
    ? risk
    : { level: 'mutating', reasons: [`Runs ${label} code that may change the server`] };
}
