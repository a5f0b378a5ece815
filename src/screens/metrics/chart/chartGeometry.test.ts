import { buildSeriesPaths, createScales, findNearestPoint } from './chartGeometry';

const scales = createScales(
  { startTime: 0, endTime: 100, lines: [], valueTicks: [0, 100], formatValue: String },
  { width: 100, height: 100 },
);

function buildSeries(...timesBySegment: number[][]) {
  return {
    segments: timesBySegment.map(times => times.map(time => ({ time, value: 25 }))),
    statistics: null,
  };
}

test('draws no line across a gap', () => {
  const { line } = buildSeriesPaths(buildSeries([0, 10], [90]), scales);

  expect(line).toBe('M0.0,75.0L0.0,75.0 10.0,75.0M90.0,75.0L90.0,75.0');
});

test('scrubs to the nearest sample', () => {
  expect(findNearestPoint(buildSeries([0, 40, 100]), scales, 60)?.time).toBe(40);
});

test('finds no sample inside a gap', () => {
  expect(findNearestPoint(buildSeries([0, 10], [90, 100]), scales, 50)).toBeNull();
});

test('does not scrub to a sample before the range', () => {
  expect(findNearestPoint(buildSeries([-2, 30]), scales, 0)?.time).toBe(30);
});
