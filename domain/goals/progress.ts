import type { KeyResult } from './key-result';

type Measurement = Pick<KeyResult, 'startValue' | 'targetValue' | 'currentValue'>;

// Fewer digits than a double holds, which removes the binary error from a half: 0.145 * 100 is 14.499999999999998.
const SIGNIFICANT_DIGIT_COUNT = 12;

function roundIncompletePercentage(percentage: number): number {
  return Math.min(Math.max(Math.round(Number(percentage.toPrecision(SIGNIFICANT_DIGIT_COUNT))), 0), 99);
}

/** Returns a whole percentage from 0 to 100, for a rising or a falling target. Only a reached target is 100. */
export function calculateKeyResultProgress({ startValue, targetValue, currentValue }: Measurement): number {
  if (startValue === targetValue) throw new RangeError(`startValue and targetValue are both ${startValue}`);

  const isReached = targetValue > startValue ? currentValue >= targetValue : currentValue <= targetValue;
  return isReached
    ? 100
    : roundIncompletePercentage(((currentValue - startValue) / (targetValue - startValue)) * 100);
}

/** Returns the mean of the key results, or null without any. Only reaching every target is 100. */
export function calculateGoalProgress(keyResults: readonly Measurement[]): number | null {
  if (keyResults.length === 0) return null;

  const total = keyResults.reduce((sum, keyResult) => sum + calculateKeyResultProgress(keyResult), 0);
  const mean = total / keyResults.length;
  return mean === 100 ? 100 : roundIncompletePercentage(mean);
}
