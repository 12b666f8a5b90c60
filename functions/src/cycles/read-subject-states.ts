import type { Query, Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod/mini';

import { splitIntoBatches } from '@/domain/collections/split-into-batches';
import type { Cycle } from '@/domain/cycles/cycle';
import type { SubjectState } from '@/domain/cycles/subject-state';
import { nominationSchema } from '@/domain/nominations/nomination';
import { assignmentSchema } from '@/domain/reviews/assignment';
import { pooledAssignmentSchema } from '@/domain/reviews/pooled-assignment';

import { listDocuments } from '../platform/documents';
import { queryCycleDocuments, requireParticipants } from './cycle-documents';
import { IDS_PER_QUERY, readSubjectLines } from './read-subject-lines';

interface SubjectSelection {
  subjectIds: readonly string[];
  /** Further members whose reporting lines the caller needs, such as proposed peers. */
  memberIds?: readonly string[];
}

type SubjectDocuments = Omit<SubjectState, 'membersById'>;

/** Returns the documents about each distinct subject, in order. */
export async function readSubjectDocuments(
  cycle: Cycle,
  subjectIds: readonly string[],
  transaction?: Transaction,
): Promise<SubjectDocuments[]> {
  const distinctIds = [...new Set(subjectIds)];

  async function listAboutSubjects<Document>(
    query: Query,
    schema: z.ZodMiniType<Document>,
  ): Promise<Document[]> {
    const pages = await Promise.all(
      splitIntoBatches(distinctIds, IDS_PER_QUERY).map((ids) =>
        listDocuments(query.where('subjectId', 'in', ids), schema, transaction),
      ),
    );
    return pages.flat();
  }

  const [{ participantIds }, named, pooled, nominations] = await Promise.all([
    requireParticipants(cycle, transaction),
    listAboutSubjects(queryCycleDocuments('assignments', cycle), assignmentSchema),
    listAboutSubjects(queryCycleDocuments('pooledAssignments', cycle), pooledAssignmentSchema),
    listAboutSubjects(queryCycleDocuments('nominations', cycle), nominationSchema),
  ]);
  return distinctIds.map((subjectId) => {
    const isAboutSubject = (document: { subjectId: string }): boolean => document.subjectId === subjectId;
    return {
      subjectId,
      isParticipant: participantIds.includes(subjectId),
      namedAssignments: named.filter(isAboutSubject),
      pooledAssignments: pooled.filter(isAboutSubject),
      nomination: nominations.find(isAboutSubject) ?? null,
    };
  });
}

/** Returns one state for each distinct subject, in order. */
export async function readSubjectStates(
  cycle: Cycle,
  { subjectIds, memberIds = [] }: SubjectSelection,
  transaction: Transaction,
): Promise<SubjectState[]> {
  const subjects = await readSubjectDocuments(cycle, subjectIds, transaction);
  const peerAndReviewerIds = subjects.flatMap(({ namedAssignments, pooledAssignments, nomination }) => [
    ...[...namedAssignments, ...pooledAssignments].map(({ reviewerId }) => reviewerId),
    ...(nomination?.nomineeIds ?? []),
  ]);
  const membersById = await readSubjectLines(
    cycle,
    {
      subjectIds: subjects.map(({ subjectId }) => subjectId),
      otherIds: [...memberIds, ...peerAndReviewerIds],
    },
    transaction,
  );
  return subjects.map((subject) => ({ ...subject, membersById }));
}

export async function readSubjectState(
  transaction: Transaction,
  cycle: Cycle,
  { subjectId, memberIds }: { subjectId: string; memberIds?: readonly string[] },
): Promise<SubjectState> {
  const [state] = await readSubjectStates(cycle, { subjectIds: [subjectId], memberIds }, transaction);
  return state as SubjectState;
}
