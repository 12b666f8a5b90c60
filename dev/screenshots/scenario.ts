import type { Page } from 'playwright-core';

import type { ReceivedMail } from '@/dev/backend/received-mail';
import type { SeededCompany } from '@/dev/seed/seeded-company';

interface CallableFailure {
  /** A canonical status name such as `FAILED_PRECONDITION`. Defaults to `INTERNAL`. */
  status?: string;
  details?: Record<string, unknown>;
}

export interface ScenarioContext {
  page: Page;
  /** The seeded data, and the Admin SDK as `company.firestore`. */
  company: SeededCompany;
  /** Pushes `route` onto the app's stack without reloading the page. */
  navigate(route: string): Promise<void>;
  /** Waits until requests, skeletons and animations have finished. */
  waitUntilIdle(): Promise<void>;
  /** Disconnects the page. Call it in `steps`, since signing in needs the network. */
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  /** Leaves every later Firestore and callable request pending, so that loading states stay visible. */
  holdResponses(): Promise<void>;
  /** Leaves every later request to one callable pending. */
  holdCallable(callableName: string): Promise<void>;
  /** Answers every later request to one callable with an error. */
  failCallable(callableName: string, failure?: CallableFailure): Promise<void>;
  /** Waits for mail sent to `address` during this scenario, and returns the newest. */
  waitForMail(address: string): Promise<ReceivedMail>;
}

export interface Scenario {
  /** Kebab-case and unique within its file; it becomes the image's file name. */
  name: string;
  /** A seeded member's id, or null to start signed out. */
  signedInAs: string | null;
  route: string;
  /** Runs before the app starts. */
  prepare?(context: ScenarioContext): Promise<unknown>;
  /** Runs once `route` has loaded and is idle. */
  steps?(context: ScenarioContext): Promise<unknown>;
}
