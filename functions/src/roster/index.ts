import type { Feature } from '../platform/feature';
import { findDeletedAddresses } from './deleted-addresses';
import { getImportMapping, saveImportMapping } from './import-mappings';
import { importMembers } from './import-members';

export const rosterFeature: Feature = {
  callables: [findDeletedAddresses, getImportMapping, importMembers, saveImportMapping],
};
