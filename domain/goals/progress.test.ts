import fc from 'fast-check';

import { calculateGoalProgress, calculateKeyResultProgress } from './progress';

const RUN_OPTIONS = { seed: 20270110, numRuns: 2000 };

const createMeasure = (startValue, targetValue, currentValue) => ({ startValue, targetValue, currentValue });
const valueArbitrary = fc.integer({ min: -1e7, max: 1e7 }).map((value) => value / 100);
const measurementArbitrary = fc
  .record({ startValue: valueArbitrary, targetValue: valueArbitrary, currentValue: valueArbitrary })
  .filter(({ startValue, targetValue }) => startValue !== targetValue);

describe('calculateKeyResultProgress', () => {
  it.each([
    [10, 0, 7, 30],
    [0, 10, 5.9, 59],
    [0, 1, 0.145, 15],
    [0.1, 0.3, 0.2, 50],
    [-20, 20, 0, 50],
    [0, 1000, 999.9, 99],
    [10, 0, 0.001, 99],
    [0, 10, 10, 100],
    [0, 10, 14, 100],
    [10, 0, -3, 100],
    [10, 0, 10, 0],
    [10, 0, 12, 0],
  ])('from %d to %d at %d is %d', (startValue, targetValue, currentValue, expectedProgress) => {
    expect(calculateKeyResultProgress({ startValue, targetValue, currentValue })).toBe(expectedProgress);
  });

  it('refuses a start that equals its target', () => {
    expect(() => calculateKeyResultProgress(createMeasure(5, 5, 5))).toThrow(RangeError);
  });

  it('is a whole number from 0 to 100', () => {
    const percentages = Array.from({ length: 101 }, (_, index) => index);
    fc.assert(
      fc.property(measurementArbitrary, (measurement) =>
        percentages.includes(calculateKeyResultProgress(measurement)),
      ),
      RUN_OPTIONS,
    );
  });

  it('is 100 exactly when the target is reached', () => {
    fc.assert(
      fc.property(
        measurementArbitrary,
        fc.constantFrom(-0.0001, 0, 0.0001),
        ({ startValue, targetValue }, offset) => {
          const isReached = offset * (targetValue - startValue) >= 0;
          return (
            (calculateKeyResultProgress(createMeasure(startValue, targetValue, targetValue + offset)) ===
              100) ===
            isReached
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('treats a falling target as the mirror of a rising one', () => {
    fc.assert(
      fc.property(measurementArbitrary, ({ startValue, targetValue, currentValue }) => {
        expect(calculateKeyResultProgress(createMeasure(-startValue, -targetValue, -currentValue))).toBe(
          calculateKeyResultProgress({ startValue, targetValue, currentValue }),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('never falls while the value moves towards the target', () => {
    fc.assert(
      fc.property(measurementArbitrary, fc.nat(100_000), (measurement, step) => {
        const currentValue =
          measurement.currentValue + step * Math.sign(measurement.targetValue - measurement.startValue);
        return (
          calculateKeyResultProgress({ ...measurement, currentValue }) >=
          calculateKeyResultProgress(measurement)
        );
      }),
      RUN_OPTIONS,
    );
  });
});

describe('calculateGoalProgress', () => {
  it('is null without key results', () => {
    expect(calculateGoalProgress([])).toBeNull();
  });

  it('is the mean of the key results', () => {
    expect(calculateGoalProgress([createMeasure(10, 0, 7), createMeasure(0, 1, 1)])).toBe(65);
  });

  it('stays below 100 while one target is not reached', () => {
    expect(
      calculateGoalProgress([createMeasure(0, 1, 1), createMeasure(0, 1, 1), createMeasure(0, 100, 99)]),
    ).toBe(99);
  });
});
