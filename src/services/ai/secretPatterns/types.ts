/** The half-open range of a secret in a text. */
export interface Span {
  start: number;
  end: number;
}

export interface SecretPattern {
  name: string;
  /**
   * A global expression whose first group is the context before the secret, and whose second is the
   * secret. To keep matching linear, bound each repetition after which the match can still fail.
   */
  pattern: RegExp;
  /** An additional condition on the secret. */
  when?: (value: string) => boolean;
}
