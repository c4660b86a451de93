import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanMembers } from '../../hooks/plans/usePlan';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { useSearchTerm } from '../../hooks/useSearchTerm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { MemberRow } from '../MemberRow';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';

/** Why a friend cannot be invited in this role, as a string's key, or null. */
function obstacle({ status, invitation }, role) {
  if (status === 'removed') return 'invite.removed';
  if (status === 'host') return 'status.host';
  if (invitation === 'cohost') return 'invite.asked';
  if (role === 'cohost') return null;
  if (invitation) return 'status.invited';
  return status === 'none' || status === 'declined' ? null : `status.${status}`;
}

function Invitee({ plan, friend, role, onOpen }) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  const reason = obstacle(friend, role);
  const action = (verb) => ({
    label: t(`invite.${verb}Short`),
    spokenLabel: t(`invite.${verb}Named`, { name: friend.displayName }),
    busy: actions.busy,
  });
  return (
    <MemberRow member={friend} avatarSize={44} detail={reason ? t(reason) : undefined} onPress={onOpen}>
      {!reason && <Button small kind="secondary" onPress={() => actions.invite(friend, role)} {...action(role)} />}
      {role === 'cohost' && friend.invitation === 'cohost' && (
        <Button small kind="quiet" onPress={() => actions.withdrawCohosting(friend)} {...action('withdraw')} />
      )}
    </MemberRow>
  );
}

function Invitees({ plan, role, onOpen }) {
  const { t } = useTranslation('plans');
  const [typed, setTyped] = useState('');
  const q = useSearchTerm(typed);
  const query = usePlanMembers(plan.id, 'invitees', { q }, { placeholderData: keepPreviousData });
  return (
    <>
      <AppText tone="muted">{t(`invite.${role}Intro`)}</AppText>
      <SearchField label={t('invite.search')} value={typed} onChangeText={setTyped} maxLength={50} />
      <PagedList
        query={query}
        contentContainerStyle={undefined}
        empty={{ icon: 'people-outline', body: t(q ? 'invite.noMatch' : 'invite.noFriends') }}
        renderItem={({ item }) => <Invitee plan={plan} friend={item} role={role} onOpen={() => onOpen(item)} />}
      />
    </>
  );
}

/** `role` is `guest` or `cohost`. */
export function InviteSheet({ plan, role = 'guest', onClose }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  function openProfile(friend) {
    onClose();
    navigation.navigate('Member', { memberId: friend.id });
  }
  return (
    <Sheet tall title={t(role === 'guest' ? 'invite.title' : 'hosts.add')} onClose={onClose}>
      <Invitees plan={plan} role={role} onOpen={openProfile} />
    </Sheet>
  );
}
