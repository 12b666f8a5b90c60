import { setTimeout as delay } from 'node:timers/promises';
import type { Page, Request } from 'playwright-core';

const IDLE_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 75;
const DATA_QUIET_PERIOD_MS = 400;
const LAYOUT_QUIET_PERIOD_MS = 120;

// A determinate progress bar has aria-valuenow; a spinner does not.
const LOADING_SELECTOR = '[aria-busy="true"], [role="progressbar"]:not([aria-valuenow])';

interface PageState {
  markup: string;
  isAnimating: boolean;
  isLoading: boolean;
}

export interface IdleMonitor {
  /** Stops counting skeletons and spinners as activity. */
  allowLoadingState(): void;
  /** Stops waiting for a request that will never finish. */
  ignoreRequest(request: Request): void;
  /** Resolves once no request is pending, nothing is loading and the DOM has stopped changing. */
  waitUntilIdle(): Promise<void>;
  /** Resolves once the DOM has stopped changing, for changes that involve no request. */
  waitForLayout(): Promise<void>;
}

/** Firestore's listeners receive data over GET requests that stay open. */
function isStreamRequest(request: Request): boolean {
  return request.method() === 'GET' && request.url().includes('/channel?');
}

function readPageState(page: Page): Promise<PageState> {
  return page.evaluate((loadingSelector) => {
    // Covered screens stay mounted inside an aria-hidden element, and a paged list keeps a spinner off screen.
    const hasLoadingIndicator = [...document.querySelectorAll(loadingSelector)].some(
      (element) =>
        element.checkVisibility() &&
        element.getBoundingClientRect().top < window.innerHeight &&
        !element.closest('[aria-hidden="true"]'),
    );
    const isBlank = document.body.innerText.trim() === '';

    return {
      markup: document.body.innerHTML,
      isAnimating: document
        .getAnimations()
        .some(
          ({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations !== Infinity,
        ),
      isLoading: hasLoadingIndicator || isBlank,
    };
  }, LOADING_SELECTOR);
}

export function createIdleMonitor(page: Page): IdleMonitor {
  const pendingRequests = new Set<Request>();
  let isLoadingAllowed = false;

  page.on('request', (request) => isStreamRequest(request) || pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  function describeActivity(state: PageState, previousMarkup: string): string | undefined {
    const [pendingRequest] = pendingRequests;
    if (pendingRequest) return `${pendingRequest.url()} is pending`;
    if (state.isLoading && !isLoadingAllowed) return 'the page is blank or shows a loading indicator';
    if (state.isAnimating) return 'an animation is running';
    return state.markup === previousMarkup ? undefined : 'the DOM is changing';
  }

  async function waitForQuietPeriod(quietPeriodMs: number): Promise<void> {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    let lastActivityTime = Date.now();
    let previousMarkup = '';

    while (Date.now() - lastActivityTime < quietPeriodMs) {
      await delay(POLL_INTERVAL_MS);
      const state = await readPageState(page);
      const activity = describeActivity(state, previousMarkup);
      previousMarkup = state.markup;
      if (activity === undefined) continue;

      lastActivityTime = Date.now();
      if (lastActivityTime > deadline) throw new Error(`Not idle after ${IDLE_TIMEOUT_MS} ms: ${activity}`);
    }
  }

  return {
    allowLoadingState() {
      isLoadingAllowed = true;
    },
    ignoreRequest(request) {
      pendingRequests.delete(request);
    },
    waitUntilIdle: () => waitForQuietPeriod(DATA_QUIET_PERIOD_MS),
    waitForLayout: () => waitForQuietPeriod(LAYOUT_QUIET_PERIOD_MS),
  };
}
