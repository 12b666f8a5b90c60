import { fireEvent, screen } from '@testing-library/react-native';

import type { RosterFile } from '@/lib/roster/pick-roster-file';

import { pressButton } from './compose-feedback';
import type { MemberFixture } from './member-fixture';
import { renderAppAsMember } from './render-app-as-member';
import type { TestDevice } from './test-device';

/** Opens the import with `file` chosen, at the step that checks its columns. */
export async function openRosterFile(admin: MemberFixture, file: RosterFile): Promise<TestDevice> {
  const device = await renderAppAsMember(admin, '/members/import', { pickRosterFile: async () => file });
  await pressButton('Choose a file');
  await screen.findByText('Check the columns');
  return device;
}

export function openRosterText(admin: MemberFixture, ...lines: string[]): Promise<TestDevice> {
  return openRosterFile(admin, { name: 'staff.csv', bytes: Buffer.from(lines.join('\n')) });
}

export async function confirmColumns(): Promise<void> {
  await pressButton('Preview import');
  await screen.findByText('Check the preview');
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function confirmImport(): Promise<void> {
  await pressButton(/^Import [\d,]+ p/);
  await screen.findByText('Import complete');
}
