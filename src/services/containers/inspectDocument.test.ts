import { readContainerFixture } from '../../../test/support/containerFixtures';
import {
  listSections,
  listUnfoldedLines,
  parseInspectLines,
  searchInspectLines,
  type InspectLine,
} from './inspectDocument';

const DOCUMENT = { Id: 'a{', State: { Pid: 7, Health: { Log: [] } }, Env: ['TZ=UTC'] };
const LINES = parseInspectLines(JSON.stringify([DOCUMENT], null, 4));

function joinTexts(lines: InspectLine[]) {
  return lines.map(line => line.text).join(' ');
}

test('keeps all of a real Podman document', () => {
  const json = readContainerFixture('podman-inspect.json');

  expect([JSON.parse(joinTexts(parseInspectLines(json)))]).toEqual(JSON.parse(json));
});

test('keeps the digits of a 64-bit number', () => {
  const lines = parseInspectLines('{\n  "Hard": 18446744073709551615\n}');

  expect(lines[1].text).toBe('"Hard": 18446744073709551615');
});

test('hides the content of folded sections', () => {
  const foldedIndexes = new Set(listSections(LINES).map(line => line.index));

  expect(joinTexts(listUnfoldedLines(LINES, foldedIndexes))).toBe(
    '{ "Id": "a{", "State": { "Env": [ }',
  );
});

test('shows a match inside the sections that hold it', () => {
  expect(joinTexts(searchInspectLines(LINES, 'pid').lines)).toBe('{ "State": { "Pid": 7, }, }');
});

test('shows the content of a matching section', () => {
  expect(joinTexts(searchInspectLines(LINES, 'env').lines)).toBe('{ "Env": [ "TZ=UTC" ] }');
});
