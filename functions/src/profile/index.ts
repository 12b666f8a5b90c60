import type { Feature } from '../platform/feature';
import { removeUnusedPhotos } from './remove-unused-photos';

export const profileFeature: Feature = {
  triggers: { photoCreated: removeUnusedPhotos },
};
