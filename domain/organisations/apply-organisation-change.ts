import { RefusalError } from '@/domain/errors/refusal-error';

import type { Organisation } from './organisation';
import type { OrganisationChange } from './organisation-settings';
import { hasValueTag, MAX_VALUE_TAG_COUNT } from './value-tags';

function addValueTag(valueTags: string[], valueTag: string): string[] {
  if (valueTags.includes(valueTag)) return valueTags;
  if (hasValueTag(valueTags, valueTag)) {
    throw new RefusalError('value_tag_duplicate', 'valueTags has another spelling of valueTag');
  }
  if (valueTags.length >= MAX_VALUE_TAG_COUNT) {
    throw new RefusalError('value_tag_limit', `valueTags has the maximum of ${MAX_VALUE_TAG_COUNT} entries`);
  }
  return [...valueTags, valueTag];
}

/** Returns the fields to update. Applying a change twice equals applying it once. */
export function applyOrganisationChange(
  valueTags: string[],
  change: OrganisationChange,
): Partial<Pick<Organisation, 'name' | 'timeZone' | 'valueTags'>> {
  switch (change.kind) {
    case 'rename':
      return { name: change.name };
    case 'set_time_zone':
      return { timeZone: change.timeZone };
    case 'add_value_tag':
      return { valueTags: addValueTag(valueTags, change.valueTag) };
    case 'remove_value_tag':
      return { valueTags: valueTags.filter((valueTag) => valueTag !== change.valueTag) };
  }
}
