import { scaleLinear } from "d3-scale";
import type { Position } from "@/services/mapTypes";
import type { DistanceUnit } from "@/settings/units";
import { computeCourse } from "@/trajectories/drift";

/** In the units of the plot's view box, whose origin is its center. */
export const OUTER_RING_RADIUS = 112;
const MIN_RANGE_M = 35;

export type PlotPoint = { x: number; y: number };

/** North is up. */
export function getPolarPoint(radius: number, bearingDeg: number): PlotPoint {
  const angle = (bearingDeg * Math.PI) / 180;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Chooses a round range for the outer ring that encloses every position and its radius. */
export function buildPlotScale(
  center: Position,
  positions: (Position & { radiusM?: number })[],
  unit: DistanceUnit,
) {
  const extentsM = positions.map(
    (position) => computeCourse(center, position).distanceM + (position.radiusM ?? 0),
  );
  const extent = Math.max(MIN_RANGE_M, ...extentsM) / unit.meters;
  const scale = scaleLinear([0, extent], [0, OUTER_RING_RADIUS]).nice(5);
  const scaleLength = (lengthM: number) => scale(lengthM / unit.meters);

  return {
    rangeM: scale.invert(OUTER_RING_RADIUS) * unit.meters,
    scaleLength,
    projectPosition(position: Position): PlotPoint {
      const { distanceM, bearingDeg } = computeCourse(center, position);
      return getPolarPoint(scaleLength(distanceM), bearingDeg);
    },
  };
}
