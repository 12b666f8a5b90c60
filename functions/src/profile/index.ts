import type { Feature } from '../platform/feature';
import { removeReplacedPhoto } from './remove-replaced-photo';
import { removeUnusedPhotos } from './remove-unused-photos';

export const profileFeature: Feature = {
  triggers: { memberUpdated: removeReplacedPhoto, photoCreated: removeUnusedPhotos },
};
