/** A long computation that yields wherever its caller may pause to let the screen render. */
export type Steps<Result> = Generator<void, Result>;

const DEFAULT_SLICE_DURATION_MS = 40;
/** For work that runs while the user scrolls or types: a slice and its last step fit in one frame. */
export const BACKGROUND_SLICE_DURATION_MS = 4;

export function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps` to the end, and pauses after each slice of time so that the screen keeps responding. */
export async function runStepsInSlices<Result>(
  steps: Steps<Result>,
  sliceDurationMs = DEFAULT_SLICE_DURATION_MS,
): Promise<Result> {
  let sliceEnd = Date.now() + sliceDurationMs;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < sliceEnd) continue;
    await waitForRender();
    sliceEnd = Date.now() + sliceDurationMs;
  }
}
