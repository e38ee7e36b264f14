export const MISSING_VALUE = "—";

/** Rounds half away from zero in decimal, where `toFixed` would turn 1.005 into 1.00. */
export function roundDecimal(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const scaledMagnitude = Number((Math.abs(value) * scale).toPrecision(14));
  // Adding 0 converts -0 to 0.
  return (Math.sign(value) * Math.round(scaledMagnitude)) / scale + 0;
}

export function formatDecimal(value: number | null | undefined, decimalCount = 2): string {
  if (value === null || value === undefined) return MISSING_VALUE;
  return roundDecimal(value, decimalCount).toFixed(decimalCount);
}

/** At most two decimals, without trailing zeros. */
export function formatTrimmedDecimal(value: number | null): string {
  return value === null ? MISSING_VALUE : String(roundDecimal(value, 2));
}

export function formatInteger(value: number): string {
  return value.toLocaleString("en-US");
}

/** "1 buoy" or "1,200 buoys" */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}
