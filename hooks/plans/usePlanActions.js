import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/ApiService';
import { refreshPlans } from '../../services/plans/ownPlans';
import { saveFromServer } from '../../services/saveFile';
import { shareText } from '../../services/shareText';
import { confirm } from '../../stores/overlayStore';
import { formatPlainSpan, zoneName } from '../../utils/planTime';

/** What a member can do with a plan in one step. `busy` lasts until the screen shows the result. */
export function usePlanActions(plan) {
  const { t } = useTranslation('plans');
  const path = `/plans/${plan.id}`;
  const { mutate, isPending } = useMutation({
    mutationFn: ([verb, part, body]) => api[verb](`${path}/${part}`, body),
    // Offline there is nothing new to fetch, and trying would keep the button busy.
    onSettled: (_answer, error) => error?.status !== 0 && refreshPlans(),
  });
  const handOver = useMutation({ mutationFn: (send) => send() }).mutate;
  const call = (...request) => mutate(request);

  async function askFirst(question, member, ...request) {
    const wording = (part) => t(`confirm.${question}.${part}`, { name: member?.displayName });
    const asked = { title: wording('title'), body: wording('body'), confirmLabel: wording('action') };
    if (await confirm({ ...asked, destructive: true })) mutate(request);
  }

  function whereabouts() {
    const { name, lat, lng, timeZone } = plan.place;
    const time = t('time.inZone', { time: formatPlainSpan(plan, timeZone), zone: zoneName(timeZone) });
    return t('whereabouts', { place: name, point: `${lat.toFixed(4)}, ${lng.toFixed(4)}`, time });
  }

  return {
    busy: isPending,
    leave: (question = plan.myStatus) => askFirst(question, null, 'delete', 'attendance'),
    setUnlisted: (unlisted) => call('patch', 'attendance', { unlisted }),
    approve: (member) => call('post', `attendees/${member.id}/approve`),
    decline: (member) => askFirst('decline', member, 'post', `attendees/${member.id}/decline`),
    remove: (member) => askFirst('remove', member, 'delete', `attendees/${member.id}`),
    invite: (member, role) => call('put', `invitations/${member.id}`, { role }),
    removeCohost: (member) => askFirst('removeCohost', member, 'delete', `hosts/${member.id}`),
    withdrawCohosting: (member) => call('delete', `hosts/${member.id}`),
    acceptHosting: () => call('put', 'hosting'),
    declineInvitation: () => call('delete', 'invitation'),
    sayAllWell: () => call('post', 'all-well'),
    addToCalendar: () => handOver(() => saveFromServer(`${path}/calendar.ics`, 'event.ics', 'text/calendar')),
    tellSomeone: () => handOver(() => shareText(whereabouts())),
  };
}
