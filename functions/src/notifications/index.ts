import type { Feature } from '../platform/feature';
import { checkPushReceipts } from './check-push-receipts';
import { deliverPushBatch } from './deliver-push-batch';
import { removeDevice, removeSupersededDevices } from './device-functions';
import { notifyFeedbackRecipient, notifyRecognitionRecipients } from './event-triggers';

export const notificationsFeature: Feature = {
  callables: [removeDevice],
  triggers: {
    deviceWritten: removeSupersededDevices,
    feedbackCreated: notifyFeedbackRecipient,
    pushBatchCreated: deliverPushBatch,
    recognitionWritten: notifyRecognitionRecipients,
  },
  sweepTasks: [checkPushReceipts],
};
