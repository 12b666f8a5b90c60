import { createRecognitionFixture } from '../feedback-fixtures';
import { createNoteFixture } from '../note-fixture';
import { createAssignmentFixture, createCycleFixture } from '../review-fixtures';
import { createTeamFixture } from '../team-fixture';

/** Starts the one agenda item per note that every client edits. */
export const CONTESTED_ITEM_PREFIX = 'Contested';

// Keeps each agenda far below MAX_AGENDA_ITEM_COUNT.
const OPERATIONS_PER_NOTE = 250;

export type SimulationFixture = Awaited<ReturnType<typeof createSimulationFixture>>;

/** Creates a team with upcoming notes, a recognition to applaud and a self review per member. */
export async function createSimulationFixture(operationCount: number) {
  const team = await createTeamFixture();
  const members = [team.manager, team.report, team.colleague, team.admin];
  const cycle = await createCycleFixture(team.organisation.id, members);
  const assignments = await Promise.all(
    members.map((member) => createAssignmentFixture(cycle, 'self', member, member)),
  );
  await createRecognitionFixture(team.colleague, [team.report]);

  const noteIds: string[] = [];
  for (let index = 0; index < operationCount / OPERATIONS_PER_NOTE; index++) {
    const note = await createNoteFixture(team, { dayOffset: index + 2, texts: [CONTESTED_ITEM_PREFIX] });
    noteIds.push(note.id);
  }

  return {
    team,
    members,
    cycle,
    noteIds,
    getAssignment(memberId: string) {
      const assignment = assignments.find(({ reviewerId }) => reviewerId === memberId);
      if (!assignment) throw new Error(`Member ${memberId} has no assignment`);
      return assignment;
    },
  };
}
