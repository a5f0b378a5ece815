/** About one bucket for each 2.5 points of a chart's width. */
const BUCKET_COUNT = 150;

export interface SeriesPoint {
  time: number;
  value: number;
}

export interface SeriesStatistics {
  sampleCount: number;
  average: number;
  minimum: SeriesPoint;
  maximum: SeriesPoint;
  latest: SeriesPoint;
}

export interface SeriesSnapshot {
  /** Runs of points with no gap inside. The first points can precede the range. */
  segments: SeriesPoint[][];
  /** Null if the range has no samples. */
  statistics: SeriesStatistics | null;
}

interface Bucket {
  index: number;
  followsGap: boolean;
  sampleCount: number;
  sum: number;
  first: SeriesPoint;
  last: SeriesPoint;
  minimum: SeriesPoint;
  maximum: SeriesPoint;
}

function appendDistinctPoint(segment: SeriesPoint[], point: SeriesPoint): void {
  if (segment[segment.length - 1] !== point) {
    segment.push(point);
  }
}

/** A segment has its first and last sample, and the extremes of each bucket in time order. */
function buildSegments(buckets: Bucket[]): SeriesPoint[][] {
  const segments: SeriesPoint[][] = [];
  buckets.forEach(({ followsGap, first, last, minimum, maximum }, index) => {
    if (followsGap || index === 0) {
      segments.push([first]);
    }
    const segment = segments[segments.length - 1];
    const isRising = minimum.time < maximum.time;
    appendDistinctPoint(segment, isRising ? minimum : maximum);
    appendDistinctPoint(segment, isRising ? maximum : minimum);
    if (index === buckets.length - 1 || buckets[index + 1].followsGap) {
      appendDistinctPoint(segment, last);
    }
  });
  return segments;
}

function calculateStatistics(buckets: Bucket[]): SeriesStatistics | null {
  if (buckets.length === 0) {
    return null;
  }
  let { minimum, maximum } = buckets[0];
  let sampleCount = 0;
  let sum = 0;
  for (const bucket of buckets) {
    minimum = bucket.minimum.value < minimum.value ? bucket.minimum : minimum;
    maximum = bucket.maximum.value > maximum.value ? bucket.maximum : maximum;
    sampleCount += bucket.sampleCount;
    sum += bucket.sum;
  }
  const latest = buckets[buckets.length - 1].last;
  return { sampleCount, average: sum / sampleCount, minimum, maximum, latest };
}

/**
 * Keeps the minimum and maximum of each time bucket, so that spikes survive and no operation depends
 * on the number of samples. Buckets are aligned to the epoch, so a line keeps its shape as it scrolls.
 */
export class DownsampledSeries {
  private readonly buckets: Bucket[] = [];

  constructor(private readonly rangeMs: number) {}

  /** Points must arrive in time order. A longer distance than `maxDistanceMs` is a gap. */
  appendPoint(point: SeriesPoint, maxDistanceMs: number): void {
    const index = Math.floor(point.time / (this.rangeMs / BUCKET_COUNT));
    const bucket: Bucket | undefined = this.buckets[this.buckets.length - 1];
    if (bucket?.index === index) {
      bucket.sampleCount += 1;
      bucket.sum += point.value;
      bucket.last = point;
      bucket.minimum = point.value < bucket.minimum.value ? point : bucket.minimum;
      bucket.maximum = point.value > bucket.maximum.value ? point : bucket.maximum;
      return;
    }
    this.buckets.push({
      index,
      followsGap: !bucket || point.time - bucket.last.time > maxDistanceMs,
      sampleCount: 1,
      sum: point.value,
      first: point,
      last: point,
      minimum: point,
      maximum: point,
    });
  }

  /** Also discards the buckets that have left the range. */
  takeSnapshot(endTime: number): SeriesSnapshot {
    const startTime = endTime - this.rangeMs;
    // One earlier bucket stays, so that the line reaches the left edge.
    while (this.buckets.length > 1 && this.buckets[1].last.time < startTime) {
      this.buckets.shift();
    }
    return {
      segments: buildSegments(this.buckets),
      statistics: calculateStatistics(this.buckets.filter(({ last }) => last.time >= startTime)),
    };
  }
}
