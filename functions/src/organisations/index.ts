import type { Feature } from '../platform/feature';
import { updateOrganisation } from './update-organisation';

export const organisationsFeature: Feature = {
  callables: [updateOrganisation],
};
