import { launchJob } from '../cycles/launch-job';
import { jobsCollection } from '../jobs/job-documents';
import type { Migration } from './migration';

export const resumeInterruptedLaunches: Migration = {
  version: 6,
  description: 'Queue a job for each launch that was interrupted',
  collection: 'cycles',
  async migrateDocument(cycle, transaction) {
    if (cycle.get('launchProgress') === undefined) return false;
    const { id } = cycle;
    if ((await transaction.get(jobsCollection.doc(`${launchJob.kind}_${id}`))).exists) return false;

    const orgId: string = cycle.get('orgId');
    launchJob.enqueue(transaction, { key: id, orgId, input: { id, orgId, actorId: null } });
    return true;
  },
};
