import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { DEFAULT_PAGE_SIZE } from '@/lib/live-queries/live-query';

const { admin, employee, newAdmin } = MEMBER_IDS;

function addAuditEvents({ company: { firestore, orgId } }: ScenarioContext, count: number): Promise<unknown> {
  const event = { orgId, actorId: admin, action: 'role_changed', targetId: employee, value: 'manager' };
  return Promise.all(
    Array.from({ length: count }, () =>
      firestore.collection('auditEvents').add({ ...event, createdAt: new Date() }),
    ),
  );
}

export const scenarios: Scenario[] = [
  { name: 'overview', signedInAs: employee, route: '/privacy' },
  {
    name: 'overview-end',
    signedInAs: employee,
    route: '/privacy',
    steps: ({ page }) => page.getByText('Everything is encrypted').scrollIntoViewIfNeeded(),
  },
  {
    name: 'download-failed',
    signedInAs: 'kenji-watanabe',
    route: '/privacy',
    async steps({ page, failCallable }) {
      await failCallable('exportMemberData');
      await page.getByText('Download my data').click();
    },
  },
  {
    name: 'download-preparing',
    signedInAs: employee,
    route: '/privacy',
    async steps({ page, holdCallable }) {
      await holdCallable('exportMemberData');
      await page.getByText('Download my data').click();
    },
  },
  { name: 'request', signedInAs: employee, route: '/request-deletion' },
  {
    name: 'request-confirm',
    signedInAs: employee,
    route: '/request-deletion',
    steps: ({ page }) => page.getByRole('button', { name: 'Request deletion' }).click(),
  },
  { name: 'request-pending', signedInAs: 'kenji-watanabe', route: '/request-deletion' },
  { name: 'request-sole-admin', signedInAs: newAdmin, route: '/request-deletion' },
  {
    name: 'organisation-row',
    signedInAs: newAdmin,
    route: '/profile',
    steps: ({ page }) => page.getByText('Delete organisation').scrollIntoViewIfNeeded(),
  },
  { name: 'organisation', signedInAs: newAdmin, route: '/delete-organisation' },
  {
    name: 'organisation-confirm',
    signedInAs: newAdmin,
    route: '/delete-organisation',
    steps: ({ page }) => page.getByRole('button', { name: 'Delete organisation' }).click(),
  },
  { name: 'organisation-has-members', signedInAs: admin, route: '/delete-organisation' },
  {
    name: 'requests',
    signedInAs: admin,
    route: '/deletion-requests',
    prepare: ({ company: { firestore, orgId } }) =>
      firestore.doc(`deletionRequests/${MEMBER_IDS.manager}`).set({
        orgId,
        memberId: MEMBER_IDS.manager,
        status: 'pending',
        requestedAt: new Date(),
        completedAt: null,
      }),
  },
  {
    name: 'requests-confirm',
    signedInAs: admin,
    route: '/deletion-requests',
    steps: ({ page }) => page.getByRole('button', { name: /Complete deletion for Kenji/ }).click(),
  },
  { name: 'requests-empty', signedInAs: newAdmin, route: '/deletion-requests' },
  { name: 'requests-not-permitted', signedInAs: employee, route: '/deletion-requests' },
  { name: 'audit-log', signedInAs: admin, route: '/audit-log' },
  { name: 'audit-log-empty', signedInAs: newAdmin, route: '/audit-log' },
  {
    name: 'audit-log-loading',
    signedInAs: admin,
    route: '/',
    async steps({ holdResponses, navigate }) {
      await holdResponses();
      await navigate('/audit-log');
    },
  },
  {
    name: 'audit-log-offline',
    signedInAs: admin,
    route: '/',
    async steps({ goOffline, navigate }) {
      await goOffline();
      await navigate('/audit-log');
    },
  },
  {
    name: 'audit-log-new-entries',
    signedInAs: admin,
    route: '/audit-log',
    // On a full page, a new entry leaves the number of rows unchanged.
    prepare: (context) => addAuditEvents(context, DEFAULT_PAGE_SIZE),
    steps: (context) => addAuditEvents(context, 1),
  },
];
