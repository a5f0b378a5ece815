import fc from 'fast-check';
import { formatMarker, formatMarkerTemplate, MarkerParser } from './MarkerParser';

const TOKEN = 'token';

/** Returns the output, with each marker written as `<name value>`. */
function parseChunks(chunks: string[]) {
  let transcript = '';
  const parser = new MarkerParser(TOKEN, {
    onOutput: bytes => (transcript += Buffer.from(bytes)),
    onMarker: ({ name, value }) => (transcript += `<${name} ${value}>`),
  });
  chunks.forEach(chunk => parser.parseChunk(Buffer.from(chunk)));
  parser.flushOutput();
  return transcript;
}

test('finds markers wherever the stream is split', () => {
  const stream = `a^${formatMarker(TOKEN, 'start')}^rack${formatMarker(TOKEN, 'end', '3')}z`;

  fc.assert(
    fc.property(fc.array(fc.nat(stream.length)), splitIndexes => {
      const indexes = [0, ...splitIndexes].sort((first, second) => first - second);
      const chunks = indexes.map((start, index) => stream.slice(start, indexes[index + 1]));

      expect(parseChunks(chunks)).toBe('a^<start >^rack<end 3>z');
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["another channel's marker", formatMarker('other', 'end', '0')],
  ['the command that prints a marker', formatMarkerTemplate(TOKEN, 'sudoPrompt')],
  ['the start of a marker at the end of the stream', 'text^racks'],
  ['a marker with an overlong value', formatMarker(TOKEN, 'end', '1'.repeat(100))],
])('treats %s as output', (_, text) => {
  expect(parseChunks([text])).toBe(text);
});
