import { createSampleAnswers, CYCLE_IDS } from '@/dev/seed/demo-cycles';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { getPastDate, getRelativeCalendarDate } from '@/dev/seed/relative-dates';
import type { SeededCompany } from '@/dev/seed/seeded-company';
import { writeDocuments } from '@/dev/seed/write-documents';
import type { Cycle } from '@/domain/cycles/cycle';
import { calculateNominationDueDate } from '@/domain/cycles/cycle-dates';
import { createCycleInput, CYCLE_TEMPLATES } from '@/domain/cycles/cycle-templates';
import {
  planAssignments,
  planPeerAssignments,
  planUpwardAssignments,
} from '@/domain/cycles/plan-assignments';
import { countPooledAssignments } from '@/domain/cycles/pooled-tally';
import { canBePeer } from '@/domain/cycles/subject-state';
import type { Nomination } from '@/domain/nominations/nomination';
import { getAssignmentId, getSubjectDocumentId } from '@/domain/reviews/assignment';
import { getReviewCollections } from '@/domain/reviews/pooled-assignment';
import { isPooledKind } from '@/domain/reviews/review-visibility';

const TEST_LOGIN_IDS: string[] = [MEMBER_IDS.admin, MEMBER_IDS.manager, MEMBER_IDS.employee];

interface CycleSeed {
  id: string;
  name: string;
  templateId: string;
  ageDays: number;
  participantIds: string[];
  getNominationStatus(subjectId: string, index: number): Nomination['status'];
  /** One in this many of the reviews by members other than the test logins is submitted. */
  submissionInterval: number;
}

function createCycle(orgId: string, { id, name, templateId, ageDays }: CycleSeed): Cycle {
  const template = CYCLE_TEMPLATES.find((candidate) => candidate.id === templateId);
  const { participantIds, ...input } = createCycleInput(template, getRelativeCalendarDate(-ageDays));
  const createdAt = getPastDate(ageDays).getTime();
  const nominationDueDate = calculateNominationDueDate(input, input.startDate);
  return {
    ...input,
    id,
    orgId,
    name,
    status: 'open',
    resultsStage: 'released',
    nominationDueDate,
    createdAt,
    updatedAt: createdAt,
  };
}

function createNominations({ members }: SeededCompany, cycle: Cycle, seed: CycleSeed): Nomination[] {
  const subjects = members.filter(({ id }) => seed.participantIds.includes(id));
  return subjects.map((subject, index) => {
    const status = seed.getNominationStatus(subject.id, index);
    const candidates = subjects.filter((member) => canBePeer(member, subject, cycle.settings));
    const nominees = [...candidates, ...candidates]
      .slice(index % 3)
      .slice(0, Math.min(candidates.length, subject.id === MEMBER_IDS.peer ? 2 : 3));
    return {
      id: getSubjectDocumentId(cycle.id, subject.id),
      orgId: cycle.orgId,
      cycleId: cycle.id,
      subjectId: subject.id,
      approverId: subject.managerId,
      status,
      nomineeIds: status === 'not_started' ? [] : nominees.map(({ id }) => id),
      approvedById: status === 'approved' ? subject.managerId : null,
    };
  });
}

async function seedCycle(company: SeededCompany, seed: CycleSeed): Promise<void> {
  const { firestore, orgId, members } = company;
  const cycle = createCycle(orgId, seed);
  const membersById = new Map(members.map((member) => [member.id, member]));
  const nominations = createNominations(company, cycle, seed);
  const planned = [
    ...planAssignments(seed.participantIds, membersById).assignments,
    ...planUpwardAssignments(seed.participantIds, membersById),
    ...nominations.flatMap(({ status, subjectId, nomineeIds }) =>
      status === 'approved' ? planPeerAssignments([subjectId], nomineeIds) : [],
    ),
  ];
  const documents = planned.map((assignment, index) => {
    const { kind, reviewerId, subjectId } = assignment;
    const isPooled = isPooledKind(kind, cycle.settings);
    const canSubmit =
      kind !== 'manager' &&
      membersById.get(reviewerId)?.status === 'active' &&
      !TEST_LOGIN_IDS.includes(reviewerId);
    const submittedAt = canSubmit && index % seed.submissionInterval === 0 ? getPastDate(1).getTime() : null;
    const identity = {
      ...assignment,
      id: getAssignmentId({ ...assignment, cycleId: cycle.id }),
      orgId,
      cycleId: cycle.id,
      submittedAt,
    };
    const chosenById = kind === 'peer' ? (membersById.get(subjectId)?.managerId ?? null) : null;
    return {
      isPooled,
      assignment: {
        ...identity,
        status: submittedAt ? 'submitted' : 'not_started',
        ...(isPooled && { chosenById, withdrawal: null }),
      },
      review: submittedAt ? { ...identity, answers: createSampleAnswers(cycle, kind, index) } : [],
    };
  });

  await writeDocuments(firestore, 'cycles', [cycle]);
  await writeDocuments(firestore, 'cycleParticipants', [
    { id: cycle.id, orgId, participantIds: seed.participantIds, removedIds: [] },
  ]);
  await writeDocuments(firestore, 'nominations', nominations);
  const { submittedCount, excludedCount } = countPooledAssignments(
    documents.flatMap(({ isPooled, assignment }) => (isPooled ? { ...assignment, withdrawal: null } : [])),
    cycle.updatedAt,
  );
  await writeDocuments(firestore, 'pooledTallies', [{ id: cycle.id, orgId, submittedCount, excludedCount }]);
  for (const isPooled of [false, true]) {
    const collections = getReviewCollections(isPooled);
    const items = documents.filter((document) => document.isPooled === isPooled);
    await writeDocuments(
      firestore,
      collections.assignments,
      items.map(({ assignment }) => assignment),
    );
    await writeDocuments(
      firestore,
      collections.answers,
      items.flatMap(({ review }) => review),
    );
  }
}

function getEarlyNominationStatus(subjectId: string, index: number): Nomination['status'] {
  if (subjectId === MEMBER_IDS.employee || index % 5 === 4) return 'not_started';
  return index % 5 === 0 ? 'approved' : 'waiting';
}

/** Seeds one 360 cycle at the nomination stage and one at the review stage. */
export async function seedFeature(company: SeededCompany): Promise<void> {
  const activeMembers = company.members.filter(
    ({ status, managerId }) => status === 'active' && managerId !== null,
  );
  await seedCycle(company, {
    id: CYCLE_IDS.nominating,
    name: 'Product and Engineering 360',
    templateId: 'year-end',
    ageDays: 2,
    participantIds: activeMembers.flatMap(({ id, department }) =>
      department === 'Engineering' || department === 'Product' ? id : [],
    ),
    getNominationStatus: getEarlyNominationStatus,
    submissionInterval: 6,
  });
  await seedCycle(company, {
    id: CYCLE_IDS.reviewing,
    name: 'Managers’ 360',
    templateId: 'leadership',
    ageDays: 12,
    participantIds: activeMembers.flatMap(({ id, role }) => (role === 'employee' ? [] : id)),
    getNominationStatus: () => 'approved',
    submissionInterval: 1,
  });
}
