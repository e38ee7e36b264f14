import { getElapsedMs, MINUTE_MS } from "@/time";

/** Two consecutive readings that are further apart than this enclose a data gap. */
export function getGapThresholdMs({ uploadIntervalMin }: { uploadIntervalMin: number }): number {
  return 3 * uploadIntervalMin * MINUTE_MS;
}

/** Splits `items` between each pair of neighbors for which `isBreak` is true. */
export function splitSegments<Item>(
  items: Item[],
  isBreak: (previous: Item, next: Item) => boolean,
): Item[][] {
  const segments: Item[][] = [];
  for (const item of items) {
    const segment = segments.at(-1);
    const previous = segment?.at(-1);
    if (segment && previous && !isBreak(previous, item)) segment.push(item);
    else segments.push([item]);
  }
  return segments;
}

export function splitAtGaps<Item extends { ts: Date }>(items: Item[], gapThresholdMs: number) {
  return splitSegments(
    items,
    (previous, next) => getElapsedMs(previous.ts, next.ts) > gapThresholdMs,
  );
}

/** Keeps the last item, and earlier items that are at least `minSpacingMs` apart. */
export function decimateByTime<Item extends { ts: Date }>(items: Item[], minSpacingMs: number) {
  const keptItems: Item[] = [];
  for (const item of items.toReversed()) {
    const laterItem = keptItems.at(-1);
    if (!laterItem || getElapsedMs(item.ts, laterItem.ts) >= minSpacingMs) keptItems.push(item);
  }
  return keptItems.reverse();
}
