import type { Organisation } from '@/domain/organisations/organisation';

import { storeFixture } from './store-fixture';
import { createUniqueId } from './unique-values';

export function createOrganisationFixture(overrides: Partial<Organisation> = {}): Promise<Organisation> {
  return storeFixture('organisations', {
    id: createUniqueId(),
    name: 'Acme Ops',
    timeZone: 'Europe/London',
    valueTags: ['Teamwork', 'Ownership', 'Craft'],
    createdAt: Date.now(),
    ...overrides,
  });
}
