import { createAgendaItem } from '../agenda-item-fixture';
import { createRecognitionFixture } from '../feedback-fixtures';
import { scheduleNote } from '../meeting-calls';
import { createMemberFixture } from '../member-fixture';
import { createAssignmentFixture, createCycleFixture } from '../review-fixtures';
import { createTeamFixture } from '../team-fixture';

/** Starts the text of the agenda item that every client edits. */
export const CONTESTED_ITEM_PREFIX = 'Contested';

export type SimulationFixture = Awaited<ReturnType<typeof createSimulationFixture>>;

/** Creates a team with a weekly 1:1, a recognition to applaud and a self review per member. */
export async function createSimulationFixture() {
  const team = await createTeamFixture();
  const orgId = team.organisation.id;
  const members = [team.manager, team.report, team.colleague, team.admin];
  const cycle = await createCycleFixture(orgId, members);
  const assignments = await Promise.all(
    members.map((member) => createAssignmentFixture(cycle, 'self', member, member)),
  );
  await createRecognitionFixture(team.colleague, [team.report]);
  // A survey needs an audience of five.
  await createMemberFixture({ orgId, status: 'invited' });

  const agenda = [createAgendaItem(CONTESTED_ITEM_PREFIX, { authorId: team.manager.id })];
  await scheduleNote(team, team.manager, 2, { repeat: 'weekly', agenda });

  return {
    team,
    members,
    cycle,
    getAssignment(memberId: string) {
      const assignment = assignments.find(({ reviewerId }) => reviewerId === memberId);
      if (!assignment) throw new Error(`Member ${memberId} has no assignment`);
      return assignment;
    },
  };
}
