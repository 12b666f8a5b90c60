import { createSweeps } from './sweep';

it.each([
  ['sweep', '09:00', [1]],
  ['sweep', '09:16', [1]],
  ['quarterHourSweep', '09:00', [15, 60]],
  ['quarterHourSweep', '09:15', [15]],
] as const)('%s at %s runs the tasks with the intervals %j', async (sweepName, time, expectedIntervals) => {
  const intervals: number[] = [];
  const tasks = ([1, 15, 60] as const).map((intervalMinutes) => ({
    intervalMinutes,
    run: async () => void intervals.push(intervalMinutes),
  }));

  await createSweeps(tasks)[sweepName].run({ scheduleTime: `2027-01-11T${time}:02Z` });

  expect(intervals).toEqual(expectedIntervals);
});
