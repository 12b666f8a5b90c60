import { fireEvent, screen } from '@testing-library/react-native';

import { listDocuments } from '@/tests/support/admin';
import { pressButton } from '@/tests/support/compose-feedback';
import { renderAppAsMember } from '@/tests/support/render-app-as-member';
import { toggleCheckbox } from '@/tests/support/review-actions';
import { createTeamFixture } from '@/tests/support/team-fixture';

it('gives the participant a self assignment and their manager a manager assignment', async () => {
  const { admin, manager, report } = await createTeamFixture();
  const adminDevice = await renderAppAsMember(admin, '/cycles');
  await pressButton('New cycle');
  await pressButton(/Start from scratch/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Spring review');
  for (const [index, prompt] of ['Impact', 'Craft'].entries()) {
    await pressButton('Add a question');
    fireEvent.changeText(screen.getByLabelText(`Question ${index + 1}`), prompt);
  }
  await pressButton(/Choose participants/);
  await toggleCheckbox(/^Ravi Patel/);
  await pressButton('Done');
  await pressButton('Save cycle');
  await pressButton('Launch cycle');
  await pressButton('Launch now');
  await screen.findByText('Cycle launched');
  await adminDevice.close();

  expect(await listDocuments('assignments', { orgId: admin.orgId })).toMatchObject([
    { kind: 'manager', reviewerId: manager.id, subjectId: report.id },
    { kind: 'self', reviewerId: report.id, subjectId: report.id },
  ]);

  const reportDevice = await renderAppAsMember(report, '/');
  expect(await screen.findByText('Your self-review')).toBeOnTheScreen();
  await reportDevice.close();

  await renderAppAsMember(manager, '/reviews');
  expect(await screen.findByRole('button', { name: /Ravi Patel/ })).toHaveTextContent(/Manager review/);
});
