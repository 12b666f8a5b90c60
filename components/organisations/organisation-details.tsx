import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useOrganisation } from '@/context/identity-context';
import {
  MAX_ORGANISATION_NAME_LENGTH,
  organisationNameSchema,
} from '@/domain/organisations/organisation-settings';
import { describeTimeZone } from '@/domain/organisations/time-zone-search';
import { useOrganisationChange } from '@/hooks/organisations/use-organisation-change';

import { TextSettingSheet } from './text-setting-sheet';
import { TimeZoneSheet } from './time-zone-sheet';

export function OrganisationDetails(): ReactElement {
  const { name, timeZone } = useOrganisation();
  const [openSheet, setOpenSheet] = useState<'name' | 'timeZone' | null>(null);
  const [chosenTimeZone, setChosenTimeZone] = useState(timeZone);
  const timeZoneChange = useOrganisationChange(() => setOpenSheet(null));

  function saveTimeZone(nextTimeZone: string): void {
    if (timeZoneChange.isPending) return;
    setChosenTimeZone(nextTimeZone);
    void timeZoneChange.run({ kind: 'set_time_zone', timeZone: nextTimeZone });
  }

  return (
    <>
      <ListGroup>
        <ListRow icon="apartment" title="Name" subtitle={name} onPress={() => setOpenSheet('name')} />
        <ListRow
          icon="public"
          iconTone="info"
          title="Time zone"
          subtitle={describeTimeZone(timeZone)}
          onPress={() => setOpenSheet('timeZone')}
        />
      </ListGroup>
      <Notice inline icon="schedule" message="Due dates and analytics follow this time zone." />
      <TextSettingSheet
        visible={openSheet === 'name'}
        draftName="organisation-name"
        title="Rename organisation"
        label="Organisation name"
        hint="Shown in the app and in invitations."
        submitLabel="Save"
        initialText={name}
        characterLimit={MAX_ORGANISATION_NAME_LENGTH}
        schema={organisationNameSchema}
        createChange={(text) => ({ kind: 'rename', name: text })}
        onClose={() => setOpenSheet(null)}
      />
      <TimeZoneSheet
        visible={openSheet === 'timeZone'}
        selectedTimeZone={timeZone}
        pendingTimeZone={timeZoneChange.isPending ? chosenTimeZone : undefined}
        onSelect={saveTimeZone}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
