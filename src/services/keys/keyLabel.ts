import type { SshKey } from '../../types/sshKey';

const MAX_LABEL_LENGTH = 60;
/** Leaves room for a counter of up to three digits. */
const MAX_SUGGESTION_LENGTH = MAX_LABEL_LENGTH - 4;

type Labeled = Pick<SshKey, 'label'>;

function isLabelTaken(label: string, otherKeys: Labeled[]): boolean {
  return otherKeys.some(key => key.label.toLowerCase() === label.toLowerCase());
}

/** Returns the message to show beside the name field, or null if `text` is a valid label. */
export function validateKeyLabel(text: string, otherKeys: Labeled[]): string | null {
  const label = text.trim();
  if (label === '' || [...label].length > MAX_LABEL_LENGTH) {
    return `Name must be 1 to ${MAX_LABEL_LENGTH} characters.`;
  }
  return isLabelTaken(label, otherKeys) ? 'Another key already has this name.' : null;
}

/** Returns `suggestion`, shortened and numbered as needed to make it a valid label. */
export function createUniqueLabel(suggestion: string, otherKeys: Labeled[]): string {
  const stem = [...suggestion].slice(0, MAX_SUGGESTION_LENGTH).join('').trim();
  let label = stem;
  for (let counter = 2; isLabelTaken(label, otherKeys); counter += 1) {
    label = `${stem} ${counter}`;
  }
  return label;
}
