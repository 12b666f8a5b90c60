import type { Feature } from '../platform/feature';
import { deliverMailJob } from './deliver-mail';

export const mailFeature: Feature = { jobs: [deliverMailJob] };
