import { sumBy } from "es-toolkit";
import type { Trend, TrendPoint } from "@/trends/schemas";

export const MAX_POINT_COUNT = 2000;
/** Values are summed as integers of this scale, which is exact for up to 10 decimals. */
export const SUM_SCALE = 1e10;

/** The aggregate of consecutive readings. */
export type Bucket = {
  count: number;
  scaledSum: string;
  min: number;
  max: number;
  /** ISO 8601 in UTC, which sorts as text. */
  minTs: string;
  maxTs: string;
  firstEpochMs: number;
  lastEpochMs: number;
};

/** Returns each bucket's minimum and maximum at their own timestamps, in time order. */
export function buildPoints(buckets: Bucket[], gapThresholdMs: number): TrendPoint[] {
  return buckets.flatMap((bucket, index) => {
    const minPoint: TrendPoint = { ts: bucket.minTs, value: bucket.min };
    const maxPoint: TrendPoint = { ts: bucket.maxTs, value: bucket.max };
    const [firstPoint, secondPoint] =
      bucket.minTs <= bucket.maxTs ? [minPoint, maxPoint] : [maxPoint, minPoint];

    const previousBucket = buckets[index - 1];
    if (previousBucket && bucket.firstEpochMs - previousBucket.lastEpochMs > gapThresholdMs) {
      firstPoint.isAfterGap = true;
    }
    return bucket.minTs === bucket.maxTs ? [firstPoint] : [firstPoint, secondPoint];
  });
}

/** Rounds half away from zero to 2 decimals in integer arithmetic: 1.005 gives 1.01. */
function computeAverage(scaledSum: bigint, count: number): number {
  const divisor = BigInt(count) * BigInt(SUM_SCALE / 100);
  const half = (scaledSum < 0n ? -divisor : divisor) / 2n;
  return Number((scaledSum + half) / divisor) / 100;
}

export function computeStatistics(buckets: Bucket[]): Pick<Trend, "statistics" | "unroundedAvg"> {
  const count = sumBy(buckets, (bucket) => bucket.count);
  if (count === 0) {
    return { statistics: { min: null, max: null, avg: null, count }, unroundedAvg: null };
  }
  const scaledSum = buckets.reduce((sum, bucket) => sum + BigInt(bucket.scaledSum), 0n);
  return {
    statistics: {
      min: Math.min(...buckets.map((bucket) => bucket.min)),
      max: Math.max(...buckets.map((bucket) => bucket.max)),
      avg: computeAverage(scaledSum, count),
      count,
    },
    unroundedAvg: Number(scaledSum) / SUM_SCALE / count,
  };
}
