import type { Feature } from '../platform/feature';
import { downloadDirectory } from './download-directory';

export const directoryFeature: Feature = {
  callables: [downloadDirectory],
};
