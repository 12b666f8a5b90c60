// Global options apply only to functions that are defined after them.
import './platform/global-options';

import { onDocumentCreated, onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';

import { FEATURES } from './features';
import { createJobWorkers } from './jobs/job-workers';
import { PUSH_CONCURRENCY } from './notifications/push-libraries';
import { createCallableService } from './platform/callable-service';
import { pushAccessToken, warmInstanceCount } from './platform/parameters';
import { createSweeps } from './platform/sweep';
import { mergeTriggerHandlers } from './platform/triggers';

// Each export is a Cloud Run service with its own cold start. A feature adds its handlers to FEATURES.

const callables = FEATURES.flatMap((feature) => feature.callables ?? []);

export const signIn = createCallableService('signIn', callables, { timeoutSeconds: 60 });
export const interactive = createCallableService('interactive', callables, {
  timeoutSeconds: 60,
  minInstances: warmInstanceCount,
});
export const longRunning = createCallableService('longRunning', callables, {
  timeoutSeconds: 540,
  // The default of 80 would exhaust an instance's memory when a whole office downloads the directory.
  concurrency: 8,
});

export { unsubscribe } from './digests/unsubscribe';
export { openApp, singleSignOnCallback } from './sign-in/http-functions';

const jobWorkers = createJobWorkers(FEATURES.flatMap((feature) => feature.jobs ?? []));

export const { sweep, quarterHourSweep } = createSweeps([
  jobWorkers.sweepTask,
  ...FEATURES.flatMap((feature) => feature.sweepTasks ?? []),
]);
// The sweep resumes a job whose worker failed, so the platform need not deliver the event again.
export const onJobWritten = onDocumentWritten(
  { document: 'jobs/{id}', timeoutSeconds: 540, concurrency: 8, secrets: jobWorkers.secrets },
  jobWorkers.handleWrite,
);

export const onApplauseCreated = onDocumentCreated(
  { document: 'applause/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'applauseCreated'),
);
export const onDeviceWritten = onDocumentWritten(
  { document: 'devices/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'deviceWritten'),
);
export const onFeedbackCreated = onDocumentCreated(
  { document: 'feedback/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'feedbackCreated'),
);
export const onMemberActivityWritten = onDocumentWritten(
  { document: 'memberActivity/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'memberActivityWritten'),
);
export const onMemberUpdated = onDocumentUpdated(
  { document: 'members/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'memberUpdated'),
);
export const onPhotoCreated = onDocumentCreated(
  { document: 'photos/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'photoCreated'),
);
// One instance keeps the project within the Expo SDK's limit of six concurrent requests.
export const onPushBatchCreated = onDocumentCreated(
  {
    document: 'pushBatches/{id}',
    retry: true,
    maxInstances: 1,
    concurrency: PUSH_CONCURRENCY,
    secrets: [pushAccessToken],
  },
  mergeTriggerHandlers(FEATURES, 'pushBatchCreated'),
);
export const onRecognitionWritten = onDocumentWritten(
  { document: 'recognition/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'recognitionWritten'),
);
export const onReviewAnswersCreated = onDocumentCreated(
  { document: 'reviewAnswers/{id}', retry: true },
  mergeTriggerHandlers(FEATURES, 'reviewAnswersCreated'),
);
