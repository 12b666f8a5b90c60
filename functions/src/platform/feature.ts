import type { CallableHandler } from './callables';
import type { JobKind } from './job-kind';
import type { SweepTask } from './sweep';
import type { TriggerHandlers } from './triggers';

/** What a feature adds to the deployed functions, which all features share. */
export interface Feature {
  callables?: readonly CallableHandler[];
  triggers?: Partial<TriggerHandlers>;
  jobs?: readonly JobKind[];
  sweepTasks?: readonly SweepTask[];
}
