import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ReportSheet } from '../../../components/moderation/ReportSheet';
import { answerWith, renderScreen } from '../../../jest/render';
import { SuspendedScreen } from '../SuspendedScreen';

const POST_ID = '11111111-1111-4111-8111-111111111111';
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test('one tap on a reason sends the report, and a failure keeps the note for the next try', async () => {
  const answers = [{ status: 503, code: 'unavailable' }, { id: 'report' }];
  const calls = answerWith({ 'POST /reports': () => answers.shift() });
  const onClose = jest.fn();
  renderScreen(() => (
    <ReportSheet targetType="post" targetId={POST_ID} member={{ displayName: 'Sam' }} onClose={onClose} />
  ));

  press('Also block Sam', 'switch');
  press('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note for the moderators'), 'Again');
  press('Spam');
  await screen.findByText(/briefly unavailable/);
  expect(onClose).not.toHaveBeenCalled();

  press('Spam');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(calls.at(-1).body).toEqual({
    targetType: 'post',
    targetId: POST_ID,
    reason: 'spam',
    note: 'Again',
    alsoBlock: true,
  });
});

test('the suspension notice shows only what keeps the member out, and offers no second appeal', async () => {
  const sanction = { kind: 'suspension', state: 'in_force', createdAt: '2027-01-01T10:00:00Z', endsAt: null };
  const items = [
    { ...sanction, id: 'now', reason: 'Spam.', appeal: { state: 'rejected', text: 'Sorry.', answer: 'It stands.' } },
    { ...sanction, id: 'old', reason: 'Long ago.', state: 'served', appeal: null },
  ];
  answerWith({ 'GET /me/sanctions': { items, next: null } });
  renderScreen(SuspendedScreen);

  await screen.findByText('It stands.');
  expect(screen.getByText('Suspended until further notice')).toBeOnTheScreen();
  expect(screen.queryByText('Long ago.')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Appeal this decision' })).toBeNull();
});
