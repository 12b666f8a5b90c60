import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/compose-feedback';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { createTeamFixture } from '@/tests/support/team-fixture';

it('omits the signed-in member from the recipient search', async () => {
  const { colleague } = await createTeamFixture();
  await renderAppAsMember(colleague, '/feedback/give');

  fireEvent.changeText(await screen.findByLabelText('Search people'), colleague.name);

  expect(await screen.findByText(`No one matches “${colleague.name}”.`)).toBeOnTheScreen();
});

it('does not send when a link prefills the signed-in member as the recipient', async () => {
  const { colleague } = await createTeamFixture();
  await renderAppAsMember(colleague, `/feedback/give?recipientId=${colleague.id}`);

  fireEvent.changeText(await screen.findByLabelText('Your feedback'), 'Well done, me.');
  await pressButton('Send feedback');

  expect(await screen.findByText('Choose who this feedback is for.')).toBeOnTheScreen();
});
