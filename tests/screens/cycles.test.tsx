import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Cycle } from '@/domain/cycles/cycle';
import { addCalendarDays } from '@/domain/dates/calendar-date';
import { adminFirestore, listDocuments } from '@/tests/support/admin';
import { pressButton, pressTab } from '@/tests/support/compose-feedback';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { toggleCheckbox } from '@/tests/support/review-actions';
import {
  createAssignmentFixture,
  createCycleFixture,
  createReviewFixture,
} from '@/tests/support/review-fixtures';
import { createTeamFixture, type TeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team: TeamFixture;
let cycle: Cycle;
beforeEach(async () => {
  team = await createTeamFixture();
  cycle = await createCycleFixture(team.organisation.id, [team.report]);
  await createAssignmentFixture(cycle, 'manager', team.manager, team.report);
});

describe('an admin', () => {
  it('sees each colleague’s review count when adding peers', async () => {
    await createAssignmentFixture(cycle, 'self', team.colleague, team.colleague);
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}/people/${team.report.id}`);

    await pressButton('Add peers');

    expect(
      await screen.findByRole('checkbox', { name: /Chloe Dubois, 1 review assigned so far/ }),
    ).toBeOnTheScreen();
  });

  it('adds a peer', async () => {
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}/people/${team.report.id}`);

    await pressButton('Add peers');
    await toggleCheckbox(/^Chloe Dubois/);
    await pressButton('Assign 1 peer review');

    expect(await screen.findByRole('button', { name: 'Remove Chloe Dubois as a peer' })).toBeOnTheScreen();
  });

  it('changes the due date', async () => {
    const dueDate = addCalendarDays(cycle.dueDate, 5);
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

    await pressButton('Cycle options');
    await pressButton('Change due date');
    await pressButton('Due date');
    fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, new Date(`${dueDate}T12:00`));
    await pressButton('Done');
    await pressButton('Save');

    await screen.findByText('Due date changed');
    expect(await listDocuments('cycles', { orgId: cycle.orgId })).toMatchObject([{ dueDate }]);
  });

  it('extends a cycle that is past due from today', async () => {
    const today = cycle.startDate;
    const lateCycle = await createCycleFixture(cycle.orgId, [team.report], {
      name: 'Late review',
      startDate: addCalendarDays(today, -20),
      dueDate: addCalendarDays(today, -10),
    });
    await renderAppAsMember(team.admin, `/cycles/${lateCycle.id}`);

    await pressButton('Cycle options');
    await pressButton('Change due date');
    await pressButton('+3 days');
    await pressButton('Save');

    await screen.findByText('Due date changed');
    expect(await listDocuments('cycles', { orgId: cycle.orgId, name: lateCycle.name })).toMatchObject([
      { dueDate: addCalendarDays(today, 3) },
    ]);
  });

  it('is offered to close a cycle that is past due', async () => {
    await adminFirestore.doc(`cycles/${cycle.id}`).update({ dueDate: addCalendarDays(cycle.startDate, -1) });
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

    await pressButton('Close cycle');

    expect(await screen.findByText('1 unsubmitted review will be locked.')).toBeOnTheScreen();
  });

  it('filters the people who are awaited by department', async () => {
    await createAssignmentFixture(cycle, 'self', team.report, team.report);
    await updateMemberFixture(team.manager, { department: 'Sales' });
    await updateMemberFixture(team.report, { department: 'Support' });
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

    await pressTab('Sales');

    expect(screen.queryByText('Ravi Patel')).toBeNull();
    expect(screen.getByRole('button', { name: /1 manager review/ })).toBeOnTheScreen();
  });

  it('sees the last progress after an offline restart', async () => {
    const device = await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);
    await screen.findByText('0 of 1');
    await screen.findByRole('button', { name: /1 manager review/ });

    act(() => device.goOffline());
    await device.restart();
    renderApp(device, { initialUrl: `/cycles/${cycle.id}` });

    expect(await screen.findByText('0 of 1')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /1 manager review/ })).toBeOnTheScreen();
  });

  it('goes from an awaited reviewer to the person they review', async () => {
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

    await pressButton(/1 manager review/);
    await pressButton(/Ravi Patel/);

    expect(await screen.findByRole('button', { name: 'Remove from cycle' })).toBeOnTheScreen();
  });

  it('adds a late participant', async () => {
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

    await pressTab('People');
    await pressButton(/Add participants/);
    await toggleCheckbox(/^Chloe Dubois/);
    await pressButton('Add to cycle');

    await screen.findByLabelText('Search 2 people');
    expect(await listDocuments('assignments', { cycleId: cycle.id, kind: 'self' })).toMatchObject([
      { subjectId: team.colleague.id },
    ]);
  });

  it('has the members of a team review each other', async () => {
    const { admin, manager, report, colleague } = team;
    await updateMemberFixture(colleague, { managerId: manager.id });
    const teamCycle = await createCycleFixture(cycle.orgId, [report, colleague]);
    await renderAppAsMember(admin, `/cycles/${teamCycle.id}`);

    await pressTab('People');
    await pressButton(/Add team peer reviews/);
    await pressButton(/Maya Lindqvist/);
    await pressButton('Assign 2 peer reviews');

    await screen.findByText('2 reviews assigned');
    const assignments = await listDocuments('assignments', { cycleId: teamCycle.id, kind: 'peer' });
    expect(
      Object.fromEntries(assignments.map(({ reviewerId, subjectId }) => [reviewerId, subjectId])),
    ).toEqual({
      [report.id]: colleague.id,
      [colleague.id]: report.id,
    });
  });

  it('duplicates a cycle as a draft with the same questions and participants', async () => {
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}`);

    await pressButton('Cycle options');
    await pressButton('Duplicate');
    await pressButton('Save cycle');

    await screen.findByRole('button', { name: 'Launch cycle' });
    expect(await screen.findByText('1 participant')).toBeOnTheScreen();
    expect(await listDocuments('cycles', { orgId: cycle.orgId, status: 'draft' })).toMatchObject([
      {
        name: 'Winter review (copy)',
        questions: cycle.questions.map(({ kind, prompt }) => ({ kind, prompt })),
      },
    ]);
  });

  it('reorders the questions of a draft', async () => {
    const draft = await createCycleFixture(cycle.orgId, [team.report], { status: 'draft' });
    await renderAppAsMember(team.admin, `/cycles/edit?cycleId=${draft.id}`);

    await pressButton('Move question 3 up');
    await pressButton('Save cycle');
    await waitUntil(() => screen.queryByText('Edit cycle') === null);

    await waitUntil(async () =>
      expect(await listDocuments('cycles', { orgId: cycle.orgId, status: 'draft' })).toMatchObject([
        { questions: [{ prompt: 'Impact' }, { prompt: 'Anything else?' }, { prompt: 'Craft' }] },
      ]),
    );
  });

  it('chooses the participants of a draft without opening the editor', async () => {
    const draft = await createCycleFixture(cycle.orgId, [], { status: 'draft' });
    await renderAppAsMember(team.admin, `/cycles/${draft.id}`);

    await pressButton(/Choose participants/);
    await toggleCheckbox(/^Everyone/);
    await pressButton('Save');

    expect(await screen.findByText('4 self-reviews')).toBeOnTheScreen();
  });

  it('cannot launch a draft whose edits are unsaved', async () => {
    const draft = await createCycleFixture(cycle.orgId, [team.report], { status: 'draft' });
    await renderAppAsMember(team.admin, `/cycles/${draft.id}`);
    await pressButton(/Edit the name, dates or questions/);
    fireEvent.changeText(await screen.findByLabelText('Question 1'), 'Impact on customers');

    await pressButton('Back');

    expect(await screen.findByText(/changes that aren’t saved yet/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Launch cycle' })).toBeDisabled();
  });

  it('shares the results as CSV', async () => {
    const shareFile = jest.fn();
    await createReviewFixture(cycle, 'peer', team.colleague, team.report);
    await renderAppAsMember(team.admin, `/cycles/${cycle.id}`, { shareFile });

    await pressTab('Results');
    await pressButton('Export results as CSV');

    await waitUntil(() =>
      expect(shareFile).toHaveBeenCalledWith({
        fileName: 'winter-review-results.csv',
        mimeType: 'text/csv',
        contents: expect.stringMatching(/Ravi Patel,.*Chloe Dubois,.*,4,3,Steady all year\.$/),
      }),
    );
  });

  it('finds unsaved changes to a new cycle after leaving the editor', async () => {
    await renderAppAsMember(team.admin, '/cycles');
    await pressButton('New cycle');
    await pressButton(/Annual review/);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Year end');
    await pressButton('Back');

    await pressButton('New cycle');
    await pressButton(/Annual review/);

    expect(await screen.findByDisplayValue('Year end')).toBeOnTheScreen();
  });
});
