import type { ScheduleOptions } from 'firebase-functions/scheduler';

import type { JobDocument } from '@/domain/jobs/job';

/** Null ends the job. Otherwise the next step receives `checkpoint`, at once or from `notBefore`. */
export type StepResult<Checkpoint> = { checkpoint: Checkpoint; notBefore?: number } | null;

/** The result of `defineJob` without its type parameters, as a `Feature` lists it. */
export interface JobKind {
  /** Stored in each job's document, so renaming it needs a migration. */
  kind: string;
  secrets?: ScheduleOptions['secrets'];
  runStoredStep(job: JobDocument, now: number): Promise<StepResult<unknown>>;
}
