/**
 * Both runtimes print indented JSON with one value a line. Folding those lines, instead of parsing
 * them, keeps the order of keys and the digits of 64-bit numbers.
 */

export interface InspectLine {
  index: number;
  depth: number;
  /** Without its indentation. */
  text: string;
  parentIndex: number | null;
  /** The index of the closing bracket, if this line opens an object or an array. */
  endIndex: number | null;
}

export function parseInspectLines(json: string): InspectLine[] {
  const allTexts = json
    .trim()
    .split('\n')
    .map(text => text.trim());
  // `inspect` wraps its one container in an array.
  const texts = allTexts[0] === '[' ? allTexts.slice(1, -1) : allTexts;
  const openLines: InspectLine[] = [];
  return texts.map((text, index) => {
    const parent = openLines.at(-1);
    if (parent && (text.startsWith('}') || text.startsWith(']'))) {
      parent.endIndex = index;
      openLines.pop();
    }
    const parentIndex = parent?.index ?? null;
    const line = { index, depth: openLines.length, text, parentIndex, endIndex: null };
    if (text.endsWith('{') || text.endsWith('[')) {
      openLines.push(line);
    }
    return line;
  });
}

/** Returns the top-level objects and arrays. */
export function listSections(lines: InspectLine[]): InspectLine[] {
  return lines.filter(line => line.depth === 1 && line.endIndex !== null);
}

export function listUnfoldedLines(
  lines: InspectLine[],
  foldedIndexes: ReadonlySet<number>,
): InspectLine[] {
  const unfoldedLines: InspectLine[] = [];
  for (let index = 0; index < lines.length; index++) {
    unfoldedLines.push(lines[index]);
    if (foldedIndexes.has(index)) {
      index = lines[index].endIndex ?? index;
    }
  }
  return unfoldedLines;
}

/** Returns each line that contains `query`, with its content and the brackets around it. */
export function searchInspectLines(
  lines: InspectLine[],
  query: string,
): { lines: InspectLine[]; matchCount: number } {
  const lowercaseQuery = query.toLowerCase();
  const matches = lines.filter(line => line.text.toLowerCase().includes(lowercaseQuery));
  const isShownByIndex = new Array<boolean>(lines.length).fill(false);
  for (const match of matches) {
    let { parentIndex } = match;
    while (parentIndex !== null && !isShownByIndex[parentIndex]) {
      const parent = lines[parentIndex];
      isShownByIndex[parent.index] = true;
      isShownByIndex[parent.endIndex ?? parent.index] = true;
      parentIndex = parent.parentIndex;
    }
    isShownByIndex.fill(true, match.index, (match.endIndex ?? match.index) + 1);
  }
  return { lines: lines.filter(line => isShownByIndex[line.index]), matchCount: matches.length };
}
