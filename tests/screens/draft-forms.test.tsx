import { act, fireEvent, screen } from '@testing-library/react-native';

import { listDocuments, readDocument } from '@/tests/support/admin';
import { chooseRecipient, pressButton } from '@/tests/support/compose-feedback';
import { updateMemberFixture } from '@/tests/support/member-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';
import { waitUntil } from '@/tests/support/wait-until';

let team;
beforeEach(async () => {
  team = await createTeamFixture();
});

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pressWhileOffline(device, buttonName) {
  act(() => device.goOffline());
  await pressButton(buttonName);
  await screen.findByRole('button', { name: 'Retry' });
  act(() => device.goOnline());
}

describe('Invite', () => {
  async function failInvitation(email) {
    const device = await renderAppAsMember(team.admin, '/members');
    await pressButton(/^Invite/);
    await typeText('Work e-mail', email);
    await pressWhileOffline(device, 'Send invitation');
  }

  it('sends the unchanged address on Retry', async () => {
    const email = `new.${team.admin.email}`;
    await failInvitation(email);

    await pressButton('Retry');

    await waitUntil(async () => expect(await listDocuments('members', { email })).toHaveLength(1));
  });

  it('withdraws Retry once the address is corrected', async () => {
    await failInvitation('typo@acme.test');

    await typeText('Work e-mail', 'right@acme.test');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('Edit profile', () => {
  let device;
  beforeEach(async () => {
    device = await renderAppAsMember(team.report, '/profile');
    await pressButton('Edit profile');
  });

  async function saveAndReadMember() {
    await pressButton('Save');
    await screen.findByText('Profile saved');
    return readDocument(`members/${team.report.id}`);
  }

  it('withdraws Retry once the title is corrected', async () => {
    await typeText('Job title', 'Desinger');
    await pressWhileOffline(device, 'Save');

    await typeText('Job title', 'Designer');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('keeps a title that changed elsewhere while an edit of the name was abandoned', async () => {
    await typeText('Name', 'Ravi Shah');
    await pressButton('Close');
    await updateMemberFixture(team.report, { jobTitle: 'Director' });
    await screen.findByText('Director');

    await pressButton('Edit profile');

    expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Director');
    expect(await saveAndReadMember()).toMatchObject({ name: 'Ravi Shah', jobTitle: 'Director' });
  });

  it('restores only the changed field after a restart', async () => {
    await typeText('Name', 'Ravi Shah');
    await device.restart();
    await updateMemberFixture(team.report, { jobTitle: 'Director' });
    renderApp(device, { initialUrl: '/profile' });

    await pressButton('Edit profile');

    expect(await saveAndReadMember()).toMatchObject({ name: 'Ravi Shah', jobTitle: 'Director' });
  });

  it('drops the draft when the save arrived and only its response was lost', async () => {
    await typeText('Job title', 'Designer');
    void device.dropNextResponse('commit');

    await pressButton('Save');

    await waitUntil(() => ![...device.storageEntries.keys()].some((key) => key.endsWith('/draft/profile')));
  });
});

describe('a draft whose recipient was changed on a person’s page', () => {
  beforeEach(async () => {
    await renderAppAsMember(team.colleague, `/people/${team.report.id}`);
    await pressButton(/^Give feedback/);
    await pressButton('Change');
    await chooseRecipient(team.manager.name);
    await typeText('Your feedback', 'For Maya');
    await pressButton('Back');
    await pressButton(/^Give feedback/);
  });

  it('does not open in the next form for that person', async () => {
    expect(await screen.findByText('Only you and Ravi can read this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your feedback')).toHaveDisplayValue('');
  });

  it('opens from the list of other drafts', async () => {
    await pressButton('1 other draft');
    await pressButton(/^To Maya/);

    expect(await screen.findByDisplayValue('For Maya')).toBeOnTheScreen();
    expect(screen.getByText('Only you and Maya can read this.')).toBeOnTheScreen();
  });
});
