/** Splits a list that is separated by white space. */
export function splitList(list: string = ''): string[] {
  return list.match(/\S+/g) ?? [];
}

/** Turns `{ 'a b': value }` into a map with the keys `a` and `b`. */
export function indexByName<Value>(table: Record<string, Value>): Map<string, Value> {
  return new Map(
    Object.entries(table).flatMap(([names, value]) =>
      splitList(names).map((name): [string, Value] => [name, value]),
    ),
  );
}
