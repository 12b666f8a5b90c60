import type { Feature } from '../platform/feature';
import { carryOverAgenda } from './carry-over-agenda';
import { saveNote } from './save-note';

export const oneOnOnesFeature: Feature = {
  callables: [carryOverAgenda, saveNote],
};
