import { runSweepTasks } from './sweep';

it.each([
  ['09:00', [1, 15, 60]],
  ['09:15', [1, 15]],
  ['09:16', [1]],
])('at %s runs the tasks with the intervals %j', async (time, expectedIntervals) => {
  const intervals: number[] = [];
  const tasks = [1, 15, 60].map((intervalMinutes) => ({
    intervalMinutes,
    run: async () => void intervals.push(intervalMinutes),
  }));

  await runSweepTasks(tasks, Date.parse(`2027-01-11T${time}:02Z`));

  expect(intervals).toEqual(expectedIntervals);
});
