import type { Feature } from '../platform/feature';
import { closeCycle } from './close-cycle';
import { followManagerChange } from './follow-manager-change';
import { exportCycle, getCycleResults } from './read-cycle-results';

export const resultsFeature: Feature = {
  callables: [closeCycle, exportCycle, getCycleResults],
  triggers: { memberUpdated: followManagerChange },
};
