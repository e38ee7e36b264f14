import type { Buoy, NumericParameterName } from "@/api/types";
import type { SeriesStyle } from "@/charts/series";
import { PARAMETERS } from "@/parameters/definitions";
import type { ColorRole } from "@/ui/theme";

/** Dashed, dotted and dash-dot, so that series differ by more than color. */
const DASH_ARRAYS = ["7 5", "0.1 4.5", "10 4 0.1 4"];
const COMPARISON_COLORS: ColorRole[] = ["text", "ph", "temperature", "salinity"];

export const MAX_COMPARED_BUOY_COUNT = DASH_ARRAYS.length;

/** Other buoys on the same parameter, or a second parameter of the same buoy. Never both. */
export type Comparison = { buoyIds: string[]; param?: NumericParameterName };

export const NO_COMPARISON: Comparison = { buoyIds: [] };

export type TrendSubject = SeriesStyle & {
  buoyId: string;
  param: NumericParameterName;
  label: string;
  hasOwnAxis: boolean;
};

/** Returns the screen's own series first, then the compared ones. */
export function buildSubjects(
  buoy: Buoy,
  param: NumericParameterName,
  comparison: Comparison,
  fleet: Buoy[],
): TrendSubject[] {
  const { label, color } = PARAMETERS[param];
  const primary = { buoyId: buoy.id, param, color, hasOwnAxis: false };

  if (comparison.param && comparison.param !== param) {
    const other = PARAMETERS[comparison.param];
    return [
      { ...primary, label },
      {
        buoyId: buoy.id,
        param: comparison.param,
        label: other.label,
        color: other.color,
        dashArray: DASH_ARRAYS[0],
        hasOwnAxis: true,
      },
    ];
  }

  const colors = COMPARISON_COLORS.filter((candidate) => candidate !== color);
  const otherBuoys = fleet.filter(({ id }) => comparison.buoyIds.includes(id));
  return [
    { ...primary, label: buoy.name },
    ...otherBuoys.map(({ id, name }, index) => ({
      ...primary,
      buoyId: id,
      label: name,
      color: colors[index] ?? color,
      dashArray: DASH_ARRAYS[index],
    })),
  ];
}
