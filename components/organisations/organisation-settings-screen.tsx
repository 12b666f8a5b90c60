import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';

import { OrganisationDetails } from './organisation-details';
import { ValueTagSettings } from './value-tag-settings';

export function OrganisationSettingsScreen(): ReactElement {
  return (
    <Screen title="Organisation settings">
      <OrganisationDetails />
      <ValueTagSettings />
    </Screen>
  );
}
