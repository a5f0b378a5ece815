import fc from 'fast-check';
import { decodePath, encodePath } from './pathEncoding';

test('restores any sequence of bytes', () => {
  const property = fc.property(fc.uint8Array(), bytes => {
    expect([...encodePath(decodePath(bytes))]).toEqual([...bytes]);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('escapes only the invalid byte of a name', () => {
  expect(decodePath(Uint8Array.of(...Buffer.from('é💀'), 0xe9))).toBe('é💀\udce9');
});

test('does not take half of an emoji for an escaped byte', () => {
  expect([...encodePath('💀')]).toEqual([0xf0, 0x9f, 0x92, 0x80]);
});
