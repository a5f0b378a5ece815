/** Stands in for each character of a placeholder while the script around it is parsed. */
export const MASK_CHARACTER = '\ue000';

/** Limits the values where quoting cannot keep them data. */
export type ValueRestriction = 'plainWord' | 'integer';

/** How a value is written at one position of a script. */
export interface QuotingContext {
  quoteValue(value: string): string;
  restriction?: ValueRestriction;
  /** Whether the value starts an argument that a leading dash would turn into an option. */
  isOperand?: boolean;
  /** Returns true if `line`, with its values filled in, would end the enclosing heredoc. */
  isTerminatorLine?(line: string): boolean;
}

/** Returns the context of the placeholder that starts at `index`. */
export type ContextFinder = (index: number) => QuotingContext;

export const UNKNOWN_CONTEXT: QuotingContext = {
  quoteValue: value => value,
  restriction: 'plainWord',
};

/** Returns true if an odd number of `escapeCharacter` precedes `index`. */
export function isEscaped(text: string, index: number, escapeCharacter: string): boolean {
  let escapeCount = 0;
  while (text[index - escapeCount - 1] === escapeCharacter) {
    escapeCount += 1;
  }
  return escapeCount % 2 === 1;
}
