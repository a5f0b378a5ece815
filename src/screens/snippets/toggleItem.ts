/** Returns `items` without `item`, or with it at the end. */
export function toggleItem(items: string[], item: string): string[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}
