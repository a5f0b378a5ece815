import type { Line } from './lines';
import type { Span } from './types';
import { isHarmlessValue } from './values';

const KIND = /^[ -]*"?kind"?: "?(\w+)/;
const OBJECT_START = /^(---|[ -]*"?apiVersion"?:)/;
const DATA_HEADER = /^( *)"?(?:data|stringData)"?:(?: \{)? *$/;
const DATA_ENTRY = /^( *"?[\w.-]+"?: +["']?)([^"']+)/;

/** The one-line JSON of the last-applied-configuration annotation. */
const INLINE_DATA = /("(?:data|stringData)":\{)([^{}]*)/g;
const INLINE_VALUE = /":"([^"]+)/g;

function splitObjects(lines: Line[]): Line[][] {
  const objects: Line[][] = [[]];
  for (const line of lines) {
    const currentObject = objects[objects.length - 1];
    const followsOwnKind =
      currentObject.length <= 2 && currentObject.some(({ text }) => KIND.test(text));
    if (OBJECT_START.test(line.text) && !followsOwnKind) {
      objects.push([line]);
    } else {
      currentObject.push(line);
    }
  }
  return objects;
}

function findDataValues(lines: Line[]): Span[] {
  const spans: Span[] = [];
  let headerIndentation: number | undefined;
  for (const { text, start, end } of lines) {
    const isRestOfWrappedValue =
      headerIndentation !== undefined && spans.length > 0 && /^[A-Za-z\d+/=]+$/.test(text);
    if (isRestOfWrappedValue) {
      spans[spans.length - 1].end = end;
      continue;
    }
    if (headerIndentation === undefined || text.search(/\S/) <= headerIndentation) {
      headerIndentation = DATA_HEADER.exec(text)?.[1].length;
      continue;
    }
    const [, key = '', value = ''] = DATA_ENTRY.exec(text) ?? [];
    if (!isHarmlessValue(value)) {
      spans.push({ start: start + key.length, end: start + key.length + value.length });
    }
  }
  return spans;
}

function findInlineValues(line: Line): Span[] {
  return Array.from(line.text.matchAll(INLINE_DATA)).flatMap(data =>
    Array.from(data[2].matchAll(INLINE_VALUE))
      .filter(entry => !isHarmlessValue(entry[1]))
      .map(entry => {
        const end = line.start + data.index + data[1].length + entry.index + entry[0].length;
        return { start: end - entry[1].length, end };
      }),
  );
}

/** Finds every value of a Kubernetes Secret, whatever its key, in YAML or JSON. */
export function findKubernetesSecrets(lines: Line[]): Span[] {
  const secrets = splitObjects(lines).filter(object =>
    object.some(line => KIND.exec(line.text)?.[1] === 'Secret'),
  );
  const inlineSecrets = lines.filter(line => line.text.includes('"kind":"Secret"'));
  return [...secrets.flatMap(findDataValues), ...inlineSecrets.flatMap(findInlineValues)];
}
