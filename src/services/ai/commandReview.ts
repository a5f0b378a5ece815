import {
  classifyCommand,
  type CommandRisk,
  type RiskLevel,
  type ShellDialect,
} from './commandRisk';
import { normalizeLineBreaks, removeHiddenCharacters } from './hiddenCharacters';
import { containsRedactionPlaceholder } from './redaction';

const ASCENDING_RISK_LEVELS: RiskLevel[] = ['readOnly', 'mutating', 'destructive'];

export interface ReviewOptions {
  dialect?: ShellDialect;
  /** The model's own opinion, which can raise the level and never lower it. */
  suggestedLevel?: RiskLevel;
  /** Replaces `classifyCommand`, for a script that is not in a shell language. */
  classifyRisk?(command: string): CommandRisk;
}

export interface CommandReview {
  /** The text that is shown, classified and run. */
  command: string;
  risk: CommandRisk;
  hadHiddenCharacters: boolean;
  hasRedactionPlaceholder: boolean;
}

function raiseRisk(risk: CommandRisk, suggestedLevel: RiskLevel = 'readOnly'): CommandRisk {
  if (ASCENDING_RISK_LEVELS.indexOf(suggestedLevel) <= ASCENDING_RISK_LEVELS.indexOf(risk.level)) {
    return risk;
  }
  const reason =
    suggestedLevel === 'destructive'
      ? 'The model marked this as destructive'
      : 'The model says that this changes the server';
  return { level: suggestedLevel, reasons: [reason] };
}

export function reviewCommand(
  proposedCommand: string,
  { dialect, suggestedLevel, classifyRisk }: ReviewOptions = {},
): CommandReview {
  const command = removeHiddenCharacters(proposedCommand).trim();
  const risk = classifyRisk ? classifyRisk(command) : classifyCommand(command, { dialect });
  return {
    command,
    risk: raiseRisk(risk, suggestedLevel),
    hadHiddenCharacters: command !== normalizeLineBreaks(proposedCommand).trim(),
    hasRedactionPlaceholder: containsRedactionPlaceholder(command),
  };
}

/** The model's rating carries over only if it was above the classifier's, and the edit can still write. */
export function reviewEditedCommand(
  editedCommand: string,
  proposedCommand: string,
  options: ReviewOptions,
): CommandReview {
  const unratedOptions = { ...options, suggestedLevel: undefined };
  const review = reviewCommand(editedCommand, unratedOptions);
  if (!options.suggestedLevel || review.risk.level === 'readOnly') {
    return review;
  }
  const proposedRisk = reviewCommand(proposedCommand, unratedOptions).risk;
  const wasRaised = raiseRisk(proposedRisk, options.suggestedLevel).level !== proposedRisk.level;
  return wasRaised ? { ...review, risk: raiseRisk(review.risk, options.suggestedLevel) } : review;
}
