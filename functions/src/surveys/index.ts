import type { Feature } from '../platform/feature';
import { advanceSurveys } from './advance-surveys';
import { auditSurveyExport } from './audit-survey-export';
import { closeSurvey } from './close-survey';
import { closeSurveyJob } from './close-survey-job';
import { countSurveyResponses } from './count-survey-responses';
import { inviteAudienceJob } from './invite-audience-job';
import { launchSurvey } from './launch-survey';
import { notifyPublicationJob, publishSurvey } from './publish-survey';
import { remindAudienceJob } from './remind-audience-job';
import { stopSurveyRepeat } from './repeat-survey';
import { submitSurveyResponse } from './submit-survey-response';

export const surveysFeature: Feature = {
  callables: [
    auditSurveyExport,
    closeSurvey,
    countSurveyResponses,
    launchSurvey,
    publishSurvey,
    stopSurveyRepeat,
    submitSurveyResponse,
  ],
  jobs: [notifyPublicationJob, closeSurveyJob, inviteAudienceJob, remindAudienceJob],
  sweepTasks: [advanceSurveys],
};
