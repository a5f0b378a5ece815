import type { SnippetLanguage } from '../../types/snippet';
import { DEFAULT_INSTRUCTIONS } from '../ai/conversation/systemPrompts';
import {
  containsRedactionPlaceholder,
  redactSecrets,
  REDACTION_PLACEHOLDER,
} from '../ai/redaction';
import { splitMarkdownBlocks } from '../ai/reply/markdownBlocks';
import { SNIPPET_LANGUAGES } from './languages';

export function buildGenerationPrompt(language: SnippetLanguage): string {
  return `${DEFAULT_INSTRUCTIONS.snippet}
Write ${SNIPPET_LANGUAGES[language].label}. The script may run without a terminal, so it must not prompt or page, and it must exit with a non-zero code on failure.
For a value that changes between runs, write {{name}} or {{name=default}}, and assign it to a variable near the top. The app asks for it and inserts it as a quoted string.
If a script is attached, revise it and keep its other lines exactly as they are, above all a line that contains ${REDACTION_PLACEHOLDER}.`;
}

/** Returns the longest code block of a reply, or null if it has none. Others are usually usage examples. */
export function extractScript(replyText: string): string | null {
  const scripts = splitMarkdownBlocks(replyText).flatMap(block =>
    block.kind === 'code' ? [block.code] : [],
  );
  return scripts.sort((first, second) => second.length - first.length)[0] || null;
}

export interface RestoredScript {
  script: string;
  /** The number of lines with a secret that the revision removed, or in which it left a placeholder. */
  lostSecretCount: number;
}

/** Returns each line of `body` as the model received it. */
function redactLines(body: string): string[] {
  const lines = body.split('\n');
  const redactedLines = redactSecrets(body).text.split('\n');
  if (redactedLines.length === lines.length) {
    return redactedLines;
  }
  // A secret of several lines, such as a private key, became one placeholder.
  const sentLines = new Set(redactedLines);
  return lines.map(line => {
    const redactedLine = redactSecrets(line).text;
    return sentLines.has(redactedLine) ? redactedLine : '';
  });
}

/**
 * The model saw placeholders instead of the secrets in `originalBody`. This puts a secret back where
 * the model kept its line and no other secret had the same line.
 */
export function restoreSecrets(revisedScript: string, originalBody: string): RestoredScript {
  const redactedLines = redactLines(originalBody);
  const secretLines = originalBody
    .split('\n')
    .map((line, index) => ({ original: line.trim(), redacted: redactedLines[index].trim() }))
    .filter(({ original, redacted }) => original !== redacted);

  const restoredLines = revisedScript.split('\n').map(line => {
    if (!containsRedactionPlaceholder(line)) {
      return line;
    }
    const candidates = new Set(
      secretLines
        .filter(({ redacted }) => redacted === line.trim())
        .map(({ original }) => original),
    );
    return candidates.size === 1 ? line.replace(line.trim(), () => [...candidates][0]) : line;
  });
  const keptLines = new Set(restoredLines.map(line => line.trim()));
  const missingLines = secretLines.filter(({ original }) => !keptLines.has(original));
  const placeholderLines = restoredLines.filter(
    line => containsRedactionPlaceholder(line) && !originalBody.includes(line.trim()),
  );
  return {
    script: restoredLines.join('\n'),
    lostSecretCount:
      secretLines.length === 0 ? 0 : Math.max(missingLines.length, placeholderLines.length),
  };
}
