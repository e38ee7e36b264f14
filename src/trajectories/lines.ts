import type { MapLine, Position } from "@/services/mapTypes";
import type { Theme } from "@/ui/theme";

/** Draws each segment on a wider outline, which keeps it visible on satellite imagery. */
export function buildTrajectoryLines(segments: Position[][], theme: Theme): MapLine[] {
  // Repeating an isolated fix gives a line of zero length, whose round caps form a dot.
  const paths = segments
    .filter((segment) => segment.length > 0)
    .map((segment) => (segment.length === 1 ? [...segment, ...segment] : segment));
  return [
    ...paths.map((positions) => ({ positions, color: theme.surface, width: 6 })),
    ...paths.map((positions) => ({ positions, color: theme.accent, width: 3 })),
  ];
}
