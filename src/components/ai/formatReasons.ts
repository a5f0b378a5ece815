/** A long script has many reasons, and the first ones say enough. */
const MAX_REASON_COUNT = 3;

/** Joins the reasons of a risk level into sentences. */
export function formatReasons(reasons: string[]): string {
  return reasons
    .slice(0, MAX_REASON_COUNT)
    .map(reason => reason.replace(/\.?$/, '.'))
    .join(' ');
}
