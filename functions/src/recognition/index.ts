import type { Feature } from '../platform/feature';
import { createRecognition } from './create-recognition';
import { deleteRecognition } from './delete-recognition';
import { recordApplause } from './record-applause';

export const recognitionFeature: Feature = {
  callables: [createRecognition, deleteRecognition],
  triggers: { applauseCreated: recordApplause },
};
