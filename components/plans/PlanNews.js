import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { hasEnded } from '../../rules/plans';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../Stack';

function CohostInvitation({ plan }) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  return (
    <Card title={t('cohost.title')}>
      <AppText tone="muted">{t('cohost.body')}</AppText>
      <Row>
        <Button small grow kind="secondary" label={t('cohost.decline')} onPress={actions.declineInvitation} />
        <Button small grow label={t('cohost.accept')} busy={actions.busy} onPress={actions.acceptHosting} />
      </Row>
    </Card>
  );
}

/** Whatever the member should know about their own part in the plan. */
export function PlanNews({ plan }) {
  const { t } = useTranslation('plans');
  const { declineInvitation } = usePlanActions(plan);
  const say = (news, values) => ({ title: t(`news.${news}.title`, values), body: t(`news.${news}.body`) });

  if (plan.cancelled) {
    const body = plan.cancelReason ?? t('news.cancelled.body');
    return <Banner kind="danger" icon="close-circle-outline" title={t('news.cancelled.title')} body={body} />;
  }
  if (hasEnded(plan, new Date())) return null;
  return (
    <>
      {plan.blockedMemberGoing && <Banner kind="warning" icon="alert-circle-outline" {...say('blockedGoing')} />}
      {plan.myStatus === 'requested' && <Banner icon="hourglass-outline" {...say('requested')} />}
      {plan.myStatus === 'waiting' && (
        <Banner icon="hourglass-outline" {...say('waiting', { position: plan.waitlistPosition })} />
      )}
      {plan.barred && <Banner kind="warning" {...say('barred')} />}
      {plan.invitation === 'guest' && (
        <Banner
          icon="mail-open-outline"
          {...say('invited')}
          action={{ kind: 'quiet', label: t('cohost.decline'), onPress: declineInvitation }}
        />
      )}
      {plan.invitation === 'cohost' && <CohostInvitation plan={plan} />}
    </>
  );
}
