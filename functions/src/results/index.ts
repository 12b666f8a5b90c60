import type { Feature } from '../platform/feature';
import { runIndependently } from '../platform/run-independently';
import { acknowledgeResults } from './acknowledge-results';
import { finishCalibration, getCalibration, moveRating } from './calibration';
import { closeCycle, previewClose } from './close-cycle';
import { closeCycleJob } from './close-job';
import { completeSharingAfterUpdate } from './complete-sharing';
import { exportCycle } from './export-cycle';
import { transferCycleAccess } from './transfer-cycle-access';
import { getCycleResults } from './get-cycle-results';
import { notifyNewSharers } from './notify-sharers';
import { shareRemainingJob, shareRemainingResults } from './share-remaining-results';
import { shareResults } from './share-results';
import { notifySharingJob } from './start-sharing';

export const resultsFeature: Feature = {
  callables: [
    acknowledgeResults,
    closeCycle,
    exportCycle,
    finishCalibration,
    getCalibration,
    getCycleResults,
    moveRating,
    previewClose,
    shareRemainingResults,
    shareResults,
  ],
  triggers: {
    memberUpdated: (event) =>
      runIndependently([
        () => transferCycleAccess(event),
        () => completeSharingAfterUpdate(event),
        () => notifyNewSharers(event),
      ]),
  },
  jobs: [notifySharingJob, closeCycleJob, shareRemainingJob],
};
