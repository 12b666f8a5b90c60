const MAX_INTERVAL_COUNT = 4;
const MIN_INTERVAL_COUNT = 2;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns evenly spaced round integers from 0 to at least `maxValue`. */
export function calculateAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(MIN_INTERVAL_COUNT, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
