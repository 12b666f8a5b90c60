import type { Steps } from '@/domain/roster/roster-file';

const SLICE_DURATION_MS = 40;

export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `steps` to the end, and pauses after each slice of time so that the screen keeps responding. */
export async function runStepsInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceEnd = Date.now() + SLICE_DURATION_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < sliceEnd) continue;
    await waitForRender();
    sliceEnd = Date.now() + SLICE_DURATION_MS;
  }
}
