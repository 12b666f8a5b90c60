import { setTimeout as delay } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';

const IDLE_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 75;
const DATA_QUIET_PERIOD_MS = 400;
const LAYOUT_QUIET_PERIOD_MS = 120;

// A determinate progress bar has aria-valuenow; a spinner does not.
const LOADING_SELECTOR = '[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])';

export interface IdleMonitor {
  /** Stops counting requests and loading indicators as activity. */
  allowLoadingState(): void;
  /** Resolves once no request is pending, nothing is loading and the DOM has stopped changing. */
  waitUntilIdle(): Promise<void>;
  /** Resolves once the DOM has stopped changing, for changes that involve no request. */
  waitForLayout(): Promise<void>;
}

/** Firestore's listeners receive data over GET requests that stay open. */
function isStreamRequest(request: Request): boolean {
  return request.method() === 'GET' && request.url().includes('/channel?');
}

function readPageState(page: Page): Promise<{ markup: string; activity: string | null }> {
  return page.evaluate((loadingSelector) => {
    const markup = document.body.innerHTML;
    const isLoading = [...document.querySelectorAll(loadingSelector)].some(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]:not([aria-busy])'),
    );
    const isAnimating = document
      .getAnimations()
      .some(
        ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity,
      );

    if (isAnimating) return { markup, activity: 'animation' };
    if (document.fonts.status === 'loading') return { markup, activity: 'font' };
    if (isLoading || document.body.innerText.trim() === '') return { markup, activity: 'loading' };
    return { markup, activity: null };
  }, LOADING_SELECTOR);
}

export function createIdleMonitor(page: Page): IdleMonitor {
  const pendingRequests = new Set<Request>();
  let isLoadingAllowed = false;

  page.on('request', (request) => isStreamRequest(request) || pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function waitForQuietPeriod(quietPeriodMs: number): Promise<void> {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    let previousMarkup = '';
    let lastActivity = { time: Date.now(), description: '' };

    while (Date.now() - lastActivity.time < quietPeriodMs) {
      if (Date.now() > deadline) {
        throw new Error(`The page was not idle after ${IDLE_TIMEOUT_MS} ms: ${lastActivity.description}`);
      }
      await delay(POLL_INTERVAL_MS);
      const { markup, activity } = await readPageState(page);
      const [pendingRequest] = pendingRequests;

      let description: string | undefined;
      if (markup !== previousMarkup) description = 'the DOM is changing';
      if (activity !== null && !(activity === 'loading' && isLoadingAllowed)) description = activity;
      if (pendingRequest && !isLoadingAllowed) description = `${pendingRequest.url()} is pending`;

      if (description !== undefined) lastActivity = { time: Date.now(), description };
      previousMarkup = markup;
    }
  }

  return {
    allowLoadingState() {
      isLoadingAllowed = true;
    },
    waitUntilIdle: () => waitForQuietPeriod(DATA_QUIET_PERIOD_MS),
    waitForLayout: () => waitForQuietPeriod(LAYOUT_QUIET_PERIOD_MS),
  };
}
