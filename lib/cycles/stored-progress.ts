import {
  cycleProgressSchema,
  outstandingWorkSchema,
  subjectProgressSchema,
  type CycleProgress,
  type OutstandingWork,
  type SubjectProgress,
} from '@/domain/cycles/cycle-progress';
import {
  createAdminCacheKey,
  createCacheStorageKey,
  createReportCacheKey,
} from '@/lib/live-queries/cache-keys';
import type { MemberStorage, StorageKey } from '@/lib/storage/member-storage';

/** The device's copy of a callable's last response. */
export interface StoredResponse<Data> {
  read(): Data | undefined;
  write(data: Data): Promise<unknown>;
}

function createStoredResponse<Data>(storage: MemberStorage, key: StorageKey<Data>): StoredResponse<Data> {
  return { read: () => storage.read(key), write: (data) => storage.write(key, data) };
}

export function createStoredCompletion(
  storage: MemberStorage,
  cycleId: string,
): StoredResponse<CycleProgress> {
  const cacheKey = createAdminCacheKey(`cycle-completion/${cycleId}`);
  return createStoredResponse(storage, createCacheStorageKey(cacheKey, cycleProgressSchema));
}

export function createStoredOutstandingWork(
  storage: MemberStorage,
  cycleId: string,
): StoredResponse<OutstandingWork> {
  const cacheKey = createAdminCacheKey(`outstanding-work/${cycleId}`);
  return createStoredResponse(storage, createCacheStorageKey(cacheKey, outstandingWorkSchema));
}

/** One entry for each subject, so that a manager's device drops the entry of a report who moves. */
export function createStoredSubjectProgress(
  storage: MemberStorage,
  { cycleId, subjectIds, isAdmin }: { cycleId: string; subjectIds: readonly string[]; isAdmin: boolean },
): StoredResponse<SubjectProgress[]> {
  function getKey(subjectId: string): StorageKey<SubjectProgress> {
    const name = `subject-progress/${cycleId}/${subjectId}`;
    const cacheKey = isAdmin ? createAdminCacheKey(name) : createReportCacheKey(subjectId, name);
    return createCacheStorageKey(cacheKey, subjectProgressSchema);
  }

  return {
    read() {
      const subjects = subjectIds.map((subjectId) => storage.read(getKey(subjectId)));
      // A partial team would show wrong totals.
      return subjects.every((subject) => subject !== undefined) ? subjects : undefined;
    },
    write: (subjects) => Promise.all(subjects.map((subject) => storage.write(getKey(subject.id), subject))),
  };
}
