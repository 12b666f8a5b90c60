import { continueRepeats } from '@/functions/src/one-on-ones/refresh-pairs';

import type { TeamFixture } from '../team-fixture';
import { launchAndCloseCycle } from './cycle-jobs';
import { createKillingJobRunner, type JobRunner } from './killed-jobs';
import { retryServerWrite } from './retry-server-write';
import type { SeededRandom } from './seeded-random';
import { shiftStoredDates } from './shift-stored-dates';
import {
  closeExpiredSurveyRound,
  findSurveyViolations,
  openSurveyRound,
  ROUND_DAY_COUNT,
} from './survey-rounds';

const JOB_KILL_PERCENTAGE = 30;
const MAX_PASSING_DAY_COUNT = 7;

/** The work that the sweep and the admin do while the clients run. Its methods resolve to violations. */
export class SimulatedServer {
  /** Null between two rounds. */
  openSurveyId: string | null = null;
  private readonly runJob: JobRunner;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly team: TeamFixture,
    private readonly random: SeededRandom,
    onJobKill: () => void,
  ) {
    this.runJob = createKillingJobRunner(() => {
      const isKilled = random.pickInteger(100) < JOB_KILL_PERCENTAGE;
      if (isKilled) onJobKill();
      return isKilled;
    });
  }

  async start(): Promise<void> {
    this.openSurveyId = await openSurveyRound(this.team, this.runJob);
  }

  /** Lets the survey's round end, and usually the next meeting too. */
  passDays(): Promise<string[]> {
    return this.runExclusively(async () => {
      const surveyId = this.openSurveyId ?? '';
      const dayCount =
        MAX_PASSING_DAY_COUNT - this.random.pickInteger(MAX_PASSING_DAY_COUNT - ROUND_DAY_COUNT);
      await retryServerWrite(() => shiftStoredDates(this.team, dayCount));
      this.openSurveyId = null;
      await retryServerWrite(() => continueRepeats.run(Date.now()));

      await closeExpiredSurveyRound(this.runJob);
      const violations = await findSurveyViolations(surveyId);
      this.openSurveyId = await openSurveyRound(this.team, this.runJob);
      return violations;
    });
  }

  runCycle(): Promise<string[]> {
    return this.runExclusively(() => launchAndCloseCycle(this.team, this.runJob));
  }

  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result;
    return result;
  }
}
