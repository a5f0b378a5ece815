/** Joins the reasons of a risk level into sentences. */
export function formatReasons(reasons: string[]): string {
  return reasons.map(reason => reason.replace(/\.?$/, '.')).join(' ');
}
