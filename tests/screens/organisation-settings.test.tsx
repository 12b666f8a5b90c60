import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/compose-feedback';
import { createMembershipFixture } from '@/tests/support/membership-fixture';
import { renderApp } from '@/tests/support/render-app';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';

describe('organisation settings', () => {
  async function renderSettings() {
    const admin = await createMembershipFixture({ role: 'admin' });
    return renderAppAsMember(admin, '/organisation-settings');
  }

  it('renames the organisation', async () => {
    await renderSettings();

    await pressButton(/Acme Ops/);
    fireEvent.changeText(await screen.findByLabelText('Organisation name'), 'Acme Group');
    await pressButton('Save');

    expect(await screen.findByText('Acme Group')).toBeOnTheScreen();
  });

  it('keeps a half-typed name after a restart', async () => {
    const device = await renderSettings();
    await pressButton(/Acme Ops/);
    fireEvent.changeText(await screen.findByLabelText('Organisation name'), 'Acme Gro');

    await device.restart();
    renderApp(device, { initialUrl: '/organisation-settings' });
    await pressButton(/Acme Ops/);

    expect(await screen.findByLabelText('Organisation name')).toHaveDisplayValue('Acme Gro');
  });

  it('sets a time zone found by its country', async () => {
    await renderSettings();

    await pressButton(/Time zone/);
    fireEvent.changeText(await screen.findByLabelText('Search by city or country'), 'india');
    await pressButton('Kolkata, India');

    expect(await screen.findByText('Kolkata, India')).toBeOnTheScreen();
  });

  it('reports success when Retry follows a lost response to a new value', async () => {
    const device = await renderSettings();
    await pressButton('Add a value');
    fireEvent.changeText(await screen.findByLabelText('Value'), 'Candour');
    void device
      .dropNextResponse('updateOrganisation')
      .then(() => device.dropNextResponse('updateOrganisation'));
    await pressButton('Add');
    await screen.findByRole('button', { name: 'Remove Candour' });

    await pressButton('Retry');

    expect(await screen.findByText('Value added')).toBeOnTheScreen();
  });

  it('adds a value', async () => {
    await renderSettings();

    await pressButton('Add a value');
    fireEvent.changeText(await screen.findByLabelText('Value'), 'Candour');
    await pressButton('Add');

    expect(await screen.findByRole('button', { name: 'Remove Candour' })).toBeOnTheScreen();
  });
});
