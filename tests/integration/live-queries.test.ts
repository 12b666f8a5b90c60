import {
  createGivenFeedbackQuery,
  createReceivedFeedbackQuery,
  createReportFeedbackQuery,
  NO_FEEDBACK_FILTER,
} from '@/lib/feedback/feedback-queries';
import { DEFAULT_PAGE_SIZE } from '@/lib/live-queries/live-query';
import { createRecognitionFeedQuery } from '@/lib/recognition/recognition-queries';
import { createFeedbackFixture } from '@/tests/support/feedback-fixtures';
import { launchHeadlessApp, launchHeadlessAppAsMember, observeLiveQuery } from '@/tests/support/headless-app';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

async function observeUntilSynced(session, liveQuery) {
  const observer = observeLiveQuery(session, liveQuery);
  await waitUntil(() => observer.getState().isSynced);
  return observer;
}

const createInboxQuery = (session) => createReceivedFeedbackQuery(session, NO_FEEDBACK_FILTER);

it('keeps every item when a new one arrives after the second page has loaded', async () => {
  const itemCount = DEFAULT_PAGE_SIZE + 3;
  await Promise.all(
    Array.from({ length: itemCount }, () => createFeedbackFixture(team.colleague, team.report)),
  );
  const { session } = await launchHeadlessAppAsMember(team.report);
  const observer = await observeUntilSynced(session, createInboxQuery(session));
  observer.loadMore();
  await waitUntil(() => !observer.getState().hasMore);

  await createFeedbackFixture(team.colleague, team.report);

  await waitUntil(() =>
    expect(new Set(observer.getState().items.map(({ id }) => id)).size).toBe(itemCount + 1),
  );
});

it('keeps the identity of an item that did not change', async () => {
  await createFeedbackFixture(team.colleague, team.report);
  const { session } = await launchHeadlessAppAsMember(team.report);
  const observer = await observeUntilSynced(session, createInboxQuery(session));
  const [item] = observer.getState().items;

  await createFeedbackFixture(team.colleague, team.report);
  await waitUntil(() => observer.getState().items.length === 2);

  expect(observer.getState().items[1]).toBe(item);
});

it('serves the stored copy after an offline restart and refresh', async () => {
  const feedback = await createFeedbackFixture(team.colleague, team.report);
  const { device, session } = await launchHeadlessAppAsMember(team.report);
  await observeUntilSynced(session, createInboxQuery(session));

  device.goOffline();
  await device.restart();
  const { session: nextSession } = await launchHeadlessApp(device);
  const observer = observeLiveQuery(nextSession, createInboxQuery(nextSession));
  await observer.refresh();

  expect(observer.getState()).toMatchObject({ status: 'ready', items: [feedback], isSynced: false });
});

it('reports unavailable offline when there is no stored copy', async () => {
  const { device, session } = await launchHeadlessAppAsMember(team.report);
  device.goOffline();

  const observer = observeLiveQuery(session, createRecognitionFeedQuery(session, null));

  await waitUntil(() => expect(observer.getState().status).toBe('unavailable'));
});

it('reports unavailable offline when another listener has loaded part of the result', async () => {
  await createFeedbackFixture(team.colleague, team.report, { tone: 'praise' });
  const { device, session } = await launchHeadlessAppAsMember(team.report);
  await observeUntilSynced(
    session,
    createReceivedFeedbackQuery(session, { ...NO_FEEDBACK_FILTER, tone: 'praise' }),
  );
  device.goOffline();

  const observer = observeLiveQuery(session, createInboxQuery(session));

  await waitUntil(() => expect(observer.getState().status).toBe('unavailable'));
});

it('drops a former report’s feedback from the manager’s storage', async () => {
  const feedback = await createFeedbackFixture(team.colleague, team.report, {
    visibility: 'recipient_manager',
  });
  const { device, session } = await launchHeadlessAppAsMember(team.manager);
  const observer = await observeUntilSynced(
    session,
    createReportFeedbackQuery(session, team.report.id, null),
  );

  await updateMemberFixture(team.report, { managerId: team.admin.id });

  await waitUntil(() => expect(observer.getState()).toMatchObject({ status: 'denied', items: [] }));
  expect([...device.storageEntries.values()].join()).not.toContain(feedback.body);
});

describe.each([
  ['received', 'report', 'colleague', createReceivedFeedbackQuery],
  ['given', 'colleague', 'report', createGivenFeedbackQuery],
])('%s feedback', (_, viewer, person, createQuery) => {
  it.each([
    ['person', null, true, 2],
    ['tone', 'constructive', false, 1],
    ['person and tone', 'praise', true, 1],
  ])('filters by %s', async (_name, tone, hasPerson, expectedCount) => {
    await Promise.all([
      createFeedbackFixture(team.colleague, team.report),
      createFeedbackFixture(team.colleague, team.report, { tone: 'constructive' }),
      createFeedbackFixture(team.admin, team.report),
      createFeedbackFixture(team.colleague, team.admin),
    ]);
    const { session } = await launchHeadlessAppAsMember(team[viewer]);

    const personId = hasPerson ? team[person].id : null;
    const observer = await observeUntilSynced(session, createQuery(session, { tone, personId }));

    expect(observer.getState().items).toHaveLength(expectedCount);
  });
});

it('filters a report’s shared feedback by tone', async () => {
  await createFeedbackFixture(team.colleague, team.report, { visibility: 'recipient_manager' });
  const { session } = await launchHeadlessAppAsMember(team.manager);

  const observer = await observeUntilSynced(
    session,
    createReportFeedbackQuery(session, team.report.id, 'constructive'),
  );

  expect(observer.getState().items).toEqual([]);
});
