import { useTranslation } from 'react-i18next';

import { usePlanMembers } from '../../hooks/plans/usePlan';
import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { describeMember } from '../../utils/members';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { MemberRow } from '../MemberRow';
import { QueryStatus } from '../QueryStatus';
import { ShowMore } from '../ShowMore';
import { Row, Stack } from '../Stack';

function JoinRequest({ plan, member }) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  const answer = (verb) => ({
    label: t(`requests.${verb}`),
    spokenLabel: t(`requests.${verb}Named`, { name: member.displayName }),
  });
  return (
    <Stack gap="sm">
      <MemberRow member={member} detail={describeMember(member)} />
      {member.note && <Banner icon="chatbox-ellipses-outline" body={member.note} />}
      <Row>
        <Button
          small
          grow
          kind="secondary"
          disabled={actions.busy}
          onPress={() => actions.decline(member)}
          {...answer('decline')}
        />
        <Button small grow busy={actions.busy} onPress={() => actions.approve(member)} {...answer('approve')} />
      </Row>
    </Stack>
  );
}

/** Those who ask to join, for the hosts to decide on. */
export function RequestList({ plan }) {
  const { t } = useTranslation('plans');
  const query = usePlanMembers(plan.id, 'attendees', { status: 'requested' });
  return (
    <Card title={t('requests.title', { count: plan.requestCount })} gap="lg">
      {plan.full && <AppText tone="muted">{t('requests.whenFull')}</AppText>}
      {!query.data && <QueryStatus query={query} />}
      {query.items.map((member) => (
        <JoinRequest key={member.id} plan={plan} member={member} />
      ))}
      <ShowMore query={query} />
    </Card>
  );
}
