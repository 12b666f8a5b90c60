import { attributeDeletedAddresses } from './attribute-deleted-addresses';
import { convertPendingErasures } from './convert-pending-erasures';
import { grantCycleAccessMigration } from './grant-cycle-access';
import type { Migration } from './migration';
import { recordFinishedActions } from './record-finished-actions';
import { recordFormerManagers } from './record-former-managers';
import { recordMemberEvents } from './record-member-events';
import { recordMemberStatistics } from './record-member-statistics';
import { recordReviewTallies } from './record-review-tallies';
import { resumeInterruptedLaunches } from './resume-interrupted-launches';
import { startRepeatSeries } from './start-repeat-series';

/** In version order. A released entry is never changed or removed. */
export const MIGRATIONS: readonly Migration[] = [
  convertPendingErasures,
  grantCycleAccessMigration,
  recordFormerManagers,
  attributeDeletedAddresses,
  resumeInterruptedLaunches,
  startRepeatSeries,
  recordMemberEvents,
  recordFinishedActions,
  recordMemberStatistics,
  recordReviewTallies,
];
