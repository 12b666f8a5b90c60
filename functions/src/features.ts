import { analyticsFeature } from './analytics';
import { cyclesFeature } from './cycles';
import { digestsFeature } from './digests';
import { directoryFeature } from './directory';
import { feedbackFeature } from './feedback';
import { feedbackRequestsFeature } from './feedback-requests';
import { goalsFeature } from './goals';
import { mailFeature } from './mail';
import { membersFeature } from './members';
import { nominationsFeature } from './nominations';
import { notificationsFeature } from './notifications';
import { oneOnOnesFeature } from './one-on-ones';
import { organisationsFeature } from './organisations';
import type { Feature } from './platform/feature';
import { privacyFeature } from './privacy';
import { profileFeature } from './profile';
import { recognitionFeature } from './recognition';
import { resultsFeature } from './results';
import { releasesFeature } from './releases';
import { reviewsFeature } from './reviews';
import { rosterFeature } from './roster';
import { signInFeature } from './sign-in';
import { surveysFeature } from './surveys';

export const FEATURES: readonly Feature[] = [
  analyticsFeature,
  cyclesFeature,
  digestsFeature,
  directoryFeature,
  feedbackFeature,
  feedbackRequestsFeature,
  goalsFeature,
  mailFeature,
  membersFeature,
  nominationsFeature,
  notificationsFeature,
  oneOnOnesFeature,
  organisationsFeature,
  privacyFeature,
  profileFeature,
  recognitionFeature,
  resultsFeature,
  releasesFeature,
  reviewsFeature,
  rosterFeature,
  signInFeature,
  surveysFeature,
];
