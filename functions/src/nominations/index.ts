import type { Feature } from '../platform/feature';
import { approveNominations } from './approve-nominations';
import { approvalJob, approveWaitingNominations } from './approve-waiting-nominations';
import { declineReview } from './decline-review';
import { nominatePeers } from './nominate-peers';

export const nominationsFeature: Feature = {
  callables: [approveNominations, approveWaitingNominations, declineReview, nominatePeers],
  jobs: [approvalJob],
};
