import type { Feature } from '../platform/feature';
import { checkAppVersion } from './check-app-version';

export const releasesFeature: Feature = {
  callables: [checkAppVersion],
};
