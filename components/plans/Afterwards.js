import { useTranslation } from 'react-i18next';

import { useRequestActions } from '../../hooks/chat/useRequestActions';
import { usePlanMembers } from '../../hooks/plans/usePlan';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { MemberRow } from '../MemberRow';
import { QueryStatus } from '../QueryStatus';
import { RoundButton } from '../RoundButton';
import { ShowMore } from '../ShowMore';
import { Stack } from '../Stack';

function Companion({ member }) {
  const { t } = useTranslation('plans');
  const requests = useRequestActions();
  const { friend } = member.relation;
  return (
    <MemberRow member={member} avatarSize={44} detail={friend === 'none' ? undefined : t(`after.friend.${friend}`)}>
      {(friend === 'none' || friend === 'received') && (
        <RoundButton
          icon="person-add-outline"
          label={t('after.addFriend', { name: member.displayName })}
          disabled={requests.busy}
          onPress={() => requests.addFriend(member)}
        />
      )}
    </MemberRow>
  );
}

/** For those who went: the private question, and the people they met. */
export function Afterwards({ plan, onConcern }) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  const companions = usePlanMembers(plan.id, 'companions');
  const isAnswered = plan.allWell !== null;
  return (
    <>
      <Card title={t('after.title')}>
        <AppText tone="muted">
          {t(isAnswered ? `after.${plan.allWell ? 'thanks' : 'concernSent'}` : 'after.private')}
        </AppText>
        <Stack gap="sm">
          {!isAnswered && <Button small label={t('after.allWell')} busy={actions.busy} onPress={actions.sayAllWell} />}
          <Button small kind="secondary" label={t('after.concern')} onPress={onConcern} />
        </Stack>
      </Card>
      {companions.data?.pages[0].items.length !== 0 && (
        <Card title={t('after.keepInTouch')}>
          {!companions.data && <QueryStatus query={companions} />}
          {companions.items.map((member) => (
            <Companion key={member.id} member={member} />
          ))}
          <ShowMore query={companions} />
        </Card>
      )}
    </>
  );
}
