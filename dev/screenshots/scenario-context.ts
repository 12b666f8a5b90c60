import { setTimeout as delay } from 'node:timers/promises';
import type { Page, Route } from 'playwright-core';

import type { BackendAddresses } from '@/dev/backend/addresses';
import type { ReceivedMail } from '@/dev/backend/received-mail';
import type { SeededCompany } from '@/dev/seed/seeded-company';

import type { IdleMonitor } from './idle-monitor';
import type { ScenarioContext } from './scenario';

const MAIL_TIMEOUT_MS = 30_000;
const MAIL_POLL_INTERVAL_MS = 100;

export interface ScenarioEnvironment {
  addresses: BackendAddresses;
  company: SeededCompany;
  /** Every mail received since the backend started; new mail is appended. */
  receivedMail: readonly ReceivedMail[];
}

export function createScenarioContext(
  page: Page,
  idleMonitor: IdleMonitor,
  { addresses, company, receivedMail }: ScenarioEnvironment,
): ScenarioContext & { abortHeldRequests(): Promise<unknown[]> } {
  const { functionsUrl, ports } = addresses;
  const firstMailIndex = receivedMail.length;
  const heldRoutes: Route[] = [];

  function isCallableUrl({ href }: URL, callableName: string): boolean {
    return href.startsWith(functionsUrl) && href.endsWith(`/${callableName}`);
  }

  async function holdRequests(matchesUrl: (url: URL) => boolean): Promise<void> {
    idleMonitor.allowLoadingState();
    // A route handler that neither fulfils nor continues leaves its request pending.
    await page.route(matchesUrl, (route) => {
      heldRoutes.push(route);
      idleMonitor.ignoreRequest(route.request());
    });
  }

  return {
    page,
    company,
    waitUntilIdle: idleMonitor.waitUntilIdle,
    abortHeldRequests: () => Promise.allSettled(heldRoutes.splice(0).map((route) => route.abort())),

    async navigate(route) {
      await page.evaluate((href) => window.previewBridge?.navigate(href), route);
      await idleMonitor.waitUntilIdle();
    },

    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    holdResponses: () => holdRequests((url) => [ports.firestore, ports.functions].includes(Number(url.port))),
    holdCallable: (callableName) => holdRequests((url) => isCallableUrl(url, callableName)),

    async failCallable(callableName, { status = 'INTERNAL', details } = {}) {
      await page.route(
        (url) => isCallableUrl(url, callableName),
        (route) =>
          route.fulfill({
            // The SDK takes the error code from the body, whatever the HTTP status.
            status: 500,
            headers: { 'access-control-allow-origin': '*' },
            json: { error: { status, message: `The scenario failed ${callableName}`, details } },
          }),
      );
    },

    async waitForMail(address) {
      const deadline = Date.now() + MAIL_TIMEOUT_MS;
      while (Date.now() < deadline) {
        const mail = receivedMail
          .slice(firstMailIndex)
          .findLast(({ recipients }) => recipients.includes(address));
        if (mail) return mail;
        await delay(MAIL_POLL_INTERVAL_MS);
      }
      throw new Error(`No mail reached ${address} within ${MAIL_TIMEOUT_MS} ms`);
    },
  };
}
