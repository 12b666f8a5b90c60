/** The most documents that opening any screen may read. */
export const MAX_SCREEN_READ_COUNT = 80;

/** The most documents that Home reads of each list. read-limits.test.ts in lib/home holds their sum to the maximum. */
export const HOME_READ_LIMITS = {
  recognition: 5,
  unreadNotifications: 6,
  feedbackRequests: 4,
  openCycles: 3,
  ownNominations: 3,
  waitingNominations: 2,
  namedAssignments: 10,
  pooledAssignments: 4,
  unacknowledgedReleases: 1,
  deletionRequests: 3,
} as const;
