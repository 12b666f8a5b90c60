import type { Feature } from '../platform/feature';
import { sendDigestsJob, startDigests } from './send-digests';

export const digestsFeature: Feature = { jobs: [sendDigestsJob], sweepTasks: [startDigests] };
