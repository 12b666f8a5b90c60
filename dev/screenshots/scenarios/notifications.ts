import { getPorts } from '@/dev/backend/ports';
import { denyPermissions } from '@/dev/screenshots/deny-permissions';
import type { Scenario, ScenarioContext } from '@/dev/screenshots/scenario';
import { MEMBER_IDS } from '@/dev/seed/demo-ids';
import { CYCLE_IDS } from '@/dev/seed/demo-cycles';
import { getPastDate } from '@/dev/seed/relative-dates';
import { writeDocuments } from '@/dev/seed/write-documents';
import { notificationKindSchema } from '@/domain/notifications/notification';
import { CATEGORY_BY_KIND } from '@/domain/notifications/notification-preferences';

const { admin, employee, longName, manager, newAdmin, rightToLeftName } = MEMBER_IDS;

async function writeAllNotificationKinds({ company: { firestore, orgId } }: ScenarioContext): Promise<void> {
  const actorIds = [longName, rightToLeftName, manager];
  const notifications = [...notificationKindSchema.options].reverse().map((kind, index) => ({
    id: `scenario-${kind}`,
    orgId,
    recipientId: admin,
    kind,
    actorId: CATEGORY_BY_KIND[kind] === 'reviews' ? null : actorIds[index % actorIds.length],
    targetId: CYCLE_IDS.open,
    createdAt: getPastDate(index / 100),
    readAt: null,
  }));
  await writeDocuments(firestore, 'notifications', notifications);
}

function pressButton({ page }: ScenarioContext, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function navigateWhileLoading(context: ScenarioContext, route: string): Promise<void> {
  await context.holdResponses();
  await context.navigate(route);
}

/** The browser stays online, so the app shows an error and not its offline state. */
async function navigateWithoutFirestore(context: ScenarioContext, route: string): Promise<void> {
  const firestorePort = String(getPorts('development').firestore);
  await context.page.route(
    (url) => url.port === firestorePort,
    (request) => request.abort(),
  );
  // Reconnecting closes the stream that was already open.
  await context.goOffline();
  await context.waitUntilIdle();
  await context.goOnline();
  await context.navigate(route);
}

export const scenarios: Scenario[] = [
  { name: 'bell', signedInAs: admin, route: '/', prepare: writeAllNotificationKinds },
  { name: 'inbox-prompt', signedInAs: employee, route: '/notifications' },
  {
    name: 'inbox-every-kind',
    signedInAs: admin,
    route: '/notifications',
    prepare: writeAllNotificationKinds,
    steps: (context) => pressButton(context, 'Not now'),
  },
  {
    name: 'inbox-offline-all-read',
    signedInAs: employee,
    route: '/notifications',
    async steps(context) {
      await pressButton(context, 'Not now');
      await context.goOffline();
      await pressButton(context, 'Mark all read');
    },
  },
  { name: 'inbox-empty', signedInAs: newAdmin, route: '/notifications' },
  {
    name: 'inbox-loading',
    signedInAs: newAdmin,
    route: '/',
    steps: (context) => navigateWhileLoading(context, '/notifications'),
  },
  {
    name: 'inbox-error',
    signedInAs: employee,
    route: '/',
    steps: (context) => navigateWithoutFirestore(context, '/notifications'),
  },
  { name: 'target-gone', signedInAs: employee, route: '/notifications/removed' },
  {
    name: 'remind-outstanding',
    signedInAs: admin,
    route: `/cycles/${CYCLE_IDS.open}`,
    steps: (context) => pressButton(context, 'Remind outstanding'),
  },
  { name: 'settings', signedInAs: admin, route: '/notification-settings' },
  {
    name: 'settings-blocked',
    signedInAs: employee,
    route: '/notification-settings',
    prepare: denyPermissions,
  },
  {
    name: 'settings-offline-change',
    signedInAs: employee,
    route: '/notification-settings',
    async steps(context) {
      await pressButton(context, 'Turn on alerts');
      await context.goOffline();
      await context.page.getByRole('switch', { name: 'Recognition' }).click();
    },
  },
  {
    name: 'settings-loading',
    signedInAs: employee,
    route: '/',
    steps: (context) => navigateWhileLoading(context, '/notification-settings'),
  },
];
