import type { Feature } from '../platform/feature';
import { importMembers } from './import-members';

export const rosterFeature: Feature = {
  callables: [importMembers],
};
