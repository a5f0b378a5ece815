import type { ColorName } from '../../theme';

/** A run of code in one colour. The texts of a source's tokens concatenate to that source. */
export interface CodeToken {
  text: string;
  color: ColorName;
}
