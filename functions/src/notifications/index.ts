export { checkPushReceipts } from './check-push-receipts';
export { deliverPushBatch } from './deliver-push-batch';
export { removeDevice, removeSupersededDevices } from './device-functions';
export { notifyFeedbackRecipient, notifyManagerChange, notifyRecognitionRecipients } from './event-triggers';
export { remindOutstanding } from './remind-outstanding';
export { sendReviewReminders } from './send-review-reminders';
