import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { answerWith, renderScreen } from '../../../jest/render';
import { PLAN_DEFAULTS } from '../../../rules/plans';
import { ownPlansQuery } from '../../../services/plans/ownPlans';
import { queryClient } from '../../../services/QueryService';
import { PlanScreen } from '../PlanScreen';

const plan = {
  ...PLAN_DEFAULTS,
  id: 'picnic',
  title: 'Naturist picnic',
  startsAt: '2099-07-10T12:00:00.000Z',
  endsAt: '2099-07-10T16:00:00.000Z',
  place: { id: 'lawn', name: 'Lindensee Lawn', type: 'beach', timeZone: 'Europe/Berlin', lat: 52.49, lng: 13.23 },
  hosts: [],
  attendeeCount: 0,
  myStatus: 'going',
  meetingPoint: 'Behind the boathouse',
};

function openKeptPlan(answer) {
  queryClient.setQueryData(['me'], { id: 'robin' });
  queryClient.setQueryData(ownPlansQuery.queryKey, { pages: [{ items: [plan], next: null }], pageParams: [null] });
  answerWith({ 'GET /plans/picnic': answer, 'GET /plans/picnic/attendees': { items: [], next: null } });
  renderScreen(PlanScreen, { planId: plan.id });
}

test('with the server down, the share sheet still gets the place and times, and nothing else', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  openKeptPlan({ status: 503, code: 'unavailable' });
  fireEvent.press(await screen.findByRole('button', { name: 'Tell someone where I’ll be' }));
  await waitFor(() => expect(share).toHaveBeenCalled());
  const [[{ message }]] = share.mock.calls;
  expect(message).toMatch(/Lindensee Lawn.*2:00\sPM – 6:00\sPM \(Berlin\)/);
  expect(message).not.toMatch(/naturist|boathouse/i);
});

test('the copy on the device gives way when the server no longer shows the plan', async () => {
  openKeptPlan({ status: 404, code: 'not_found' });
  await screen.findByText('Not available');
  expect(screen.queryByText(plan.meetingPoint)).toBeNull();
});
