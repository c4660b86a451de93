import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanMembers } from '../../hooks/plans/usePlan';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { isOver } from '../../rules/plans';
import { describeMember } from '../../utils/members';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { MemberRow } from '../MemberRow';
import { MenuSheet } from '../MenuSheet';
import { QueryStatus } from '../QueryStatus';
import { RoundButton } from '../RoundButton';
import { ShowMore } from '../ShowMore';
import { SwitchRow } from '../SwitchRow';
import { Fact } from './Fact';

function GuestMenu({ plan, guest, status, actions, onClose }) {
  const { t } = useTranslation('plans');
  const mayOfferHosting = useAccount().id === plan.hostId && status === 'going';
  const hosting =
    guest.invitation === 'cohost'
      ? { label: t('invite.withdraw'), onPress: () => actions.withdrawCohosting(guest) }
      : { label: t('guests.askToCohost'), onPress: () => actions.invite(guest, 'cohost') };
  return (
    <MenuSheet
      title={guest.displayName}
      onClose={onClose}
      actions={[
        mayOfferHosting && { icon: 'ribbon-outline', ...hosting },
        {
          destructive: true,
          icon: 'person-remove-outline',
          label: t('guests.remove'),
          onPress: () => actions.remove(guest),
        },
      ]}
    >
      {guest.note && <Banner icon="chatbox-ellipses-outline" body={guest.note} />}
    </MenuSheet>
  );
}

/** Those who are `going` or, for hosts, `waiting`. */
export function GuestList({ plan, status }) {
  const { t } = useTranslation('plans');
  const online = useOnline();
  const query = usePlanMembers(plan.id, 'attendees', { status });
  const actions = usePlanActions(plan);
  const [chosen, setChosen] = useState(null);
  const over = isOver(plan, new Date());
  const manages = plan.myStatus === 'host' && !over;
  const count = status === 'going' ? plan.attendeeCount : plan.waitlistCount;
  const unnamed = query.data && !query.hasNextPage ? count - query.items.length : 0;
  const heading = over ? 'signedUp' : status === 'going' && plan.capacity ? 'goingOf' : status;
  const detailOf = (guest) =>
    [describeMember(guest), guest.unlisted && t('guests.unlisted'), guest.invitation === 'cohost' && t('invite.asked')]
      .filter(Boolean)
      .join(' · ');

  return (
    <Card title={t(`guests.${heading}`, { number: count, capacity: plan.capacity })}>
      {count === 0 && !over && <AppText tone="muted">{t(manages ? 'guests.noneForHost' : 'guests.none')}</AppText>}
      {count > 0 &&
        !query.data &&
        (online ? <QueryStatus query={query} /> : <AppText tone="muted">{t('guests.offline')}</AppText>)}
      {query.items.map((guest) => (
        <MemberRow key={guest.id} member={guest} detail={detailOf(guest)} avatarSize={44}>
          {manages && (
            <RoundButton
              kind="plain"
              icon="ellipsis-horizontal"
              label={t('guests.manage', { name: guest.displayName })}
              onPress={() => setChosen(guest)}
            />
          )}
        </MemberRow>
      ))}
      <ShowMore query={query} />
      {unnamed > 0 && <Fact icon="eye-off-outline">{t('guests.unnamed', { count: unnamed })}</Fact>}
      {manages && status === 'going' && count > 0 && (
        <Fact icon="people-outline">{t('guests.heads', { count: plan.headCount })}</Fact>
      )}
      {!over && status === 'going' && ['going', 'waiting', 'requested'].includes(plan.myStatus) && (
        <SwitchRow
          label={t('join.unlisted')}
          value={plan.unlisted}
          disabled={actions.busy}
          onChange={actions.setUnlisted}
        />
      )}
      {chosen && (
        <GuestMenu plan={plan} guest={chosen} status={status} actions={actions} onClose={() => setChosen(null)} />
      )}
    </Card>
  );
}
