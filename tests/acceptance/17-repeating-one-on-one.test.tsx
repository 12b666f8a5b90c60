import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';

import { listCalendarEntries } from '@/tests/support/calendar-client';
import { pressButton } from '@/tests/support/compose-feedback';
import { readInvitations } from '@/tests/support/meeting-invitations';
import { getTeamDate } from '@/tests/support/note-fixture';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

async function pickTime(time: string) {
  const date = parseISO(`2020-01-15T${time}`);
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange?.({} as never, date));
    return pressButton('Time');
  }
  await pressButton('Time');
  fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, date);
  await pressButton('Done');
}

it('takes a weekly 1:1 from its invitation to a skipped date', async () => {
  const team = await createTeamFixture();
  const { manager, report } = team;

  async function expectCalendarsToStartWith(dayOffsets: number[]) {
    const expectedEntries = dayOffsets.map(
      (dayOffset) => `${parseISO(`${getTeamDate(team, dayOffset)}T12:30`).toISOString()}/45`,
    );
    for (const member of [manager, report]) {
      await waitUntil(async () =>
        expect(listCalendarEntries(await readInvitations(member)).slice(0, dayOffsets.length)).toEqual(
          expectedEntries,
        ),
      );
    }
  }

  const managerDevice = await renderAppAsMember(manager, '/one-on-ones');
  fireEvent.press(await screen.findByRole('button', { name: /Ravi Patel/ }));
  await pressButton('Schedule a 1:1');
  await pressButton('In a week');
  await pickTime('12:30');
  await pressButton('45 min');
  await pressButton('Weekly');
  await pressButton('Schedule');
  await pressButton('Add an item');
  fireEvent.changeText(screen.getByLabelText('Agenda item'), 'Promotion case');
  fireEvent(screen.getByLabelText('Agenda item'), 'blur');
  await screen.findByText('Saved');
  await managerDevice.close();

  await expectCalendarsToStartWith([7, 14, 21, 28, 35, 42]);
  expect((await readInvitations(report)).join()).not.toContain('Promotion');

  await renderAppAsMember(report, '/one-on-ones');
  fireEvent.press(await screen.findByText(/^Next: .*12:30$/));
  await screen.findByText('Upcoming');
  fireEvent.press(screen.getByText('Promotion case'));
  await pressButton('1:1 options');
  fireEvent.press(await screen.findByText('Skip this 1:1'));

  await expectCalendarsToStartWith([14, 21, 28, 35, 42]);
  expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Promotion case' })).toHaveTextContent(
    new RegExp(format(parseISO(getTeamDate(team, 14)), 'd MMM')),
  );
});
