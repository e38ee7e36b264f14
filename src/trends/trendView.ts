import type { Buoy } from "@/api/types";
import type { Period } from "@/dateRanges/periods";

/** The state of the Trend screen that applies to every parameter. */
export type TrendView = {
  buoy: Buoy;
  period: Period;
  setPeriod: (period: Period) => void;
  applyExclusions: boolean;
  setApplyExclusions: (applyExclusions: boolean) => void;
};
