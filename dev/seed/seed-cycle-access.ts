import type { SeededCompany } from './seeded-company';
import { writeDocuments } from './write-documents';

/** Lists each member's cycles from the seeded assignments, so it runs after every feature's seed. */
export async function seedCycleAccess({ firestore, orgId, members }: SeededCompany): Promise<void> {
  const [cycles, namedAssignments, pooledAssignments] = await Promise.all([
    firestore.collection('cycles').orderBy('createdAt').get(),
    firestore.collection('assignments').get(),
    firestore.collection('pooledAssignments').get(),
  ]);
  const assignments = [...namedAssignments.docs, ...pooledAssignments.docs].map((item) => item.data());

  const memberCycles = members.map(({ id }) => {
    const subjectIds = members
      .filter((member) => [member.id, member.managerId].includes(id))
      .map((member) => member.id);
    const ownAssignments = assignments.filter(
      ({ reviewerId, subjectId }) => reviewerId === id || subjectIds.includes(subjectId),
    );
    const ownCycles = cycles.docs.filter((cycle) =>
      ownAssignments.some(({ cycleId }) => cycleId === cycle.id),
    );
    return {
      id,
      orgId,
      cycleIds: ownCycles.map((cycle) => cycle.id),
      openCycleIds: ownCycles.filter((cycle) => cycle.get('status') === 'open').map((cycle) => cycle.id),
    };
  });
  await writeDocuments(firestore, 'memberCycles', memberCycles);
}
