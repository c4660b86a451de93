import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen } from '../../components/HeroScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Afterwards } from '../../components/plans/Afterwards';
import { GettingThere } from '../../components/plans/GettingThere';
import { GuestList } from '../../components/plans/GuestList';
import { HostList } from '../../components/plans/HostList';
import { JoinBar } from '../../components/plans/JoinBar';
import { PlanAbout } from '../../components/plans/PlanAbout';
import { PlanHero } from '../../components/plans/PlanHero';
import { PlanNews } from '../../components/plans/PlanNews';
import { PlanSheets } from '../../components/plans/PlanSheets';
import { PlanSummary } from '../../components/plans/PlanSummary';
import { RequestList } from '../../components/plans/RequestList';
import { QueryStatus } from '../../components/QueryStatus';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { usePlan } from '../../hooks/plans/usePlan';
import { hasEnded, isConfirmed, isOver } from '../../rules/plans';

function PlanSections({ plan, open }) {
  const now = new Date();
  const isComing = !isOver(plan, now);
  const wasThere = !plan.cancelled && hasEnded(plan, now) && isConfirmed(plan.myStatus);
  return (
    <>
      <PlanNews plan={plan} />
      {wasThere && <Afterwards plan={plan} onConcern={() => open('concern')} />}
      {isComing && plan.requestCount > 0 && <RequestList plan={plan} />}
      {isComing && <GettingThere plan={plan} />}
      <PlanAbout plan={plan} />
      <HostList plan={plan} onInvite={() => open('cohost')} />
      {!wasThere && <GuestList plan={plan} status="going" />}
      {isComing && plan.waitlistCount > 0 && <GuestList plan={plan} status="waiting" />}
    </>
  );
}

export function PlanScreen({ route }) {
  const { t } = useTranslation('plans');
  const { plan, query } = usePlan(route.params.planId);
  const [sheet, open] = useState(null);

  if (!plan) {
    return (
      <Screen title={t('sunPlan')}>
        <ScrollBody>
          <QueryStatus query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const actions = (kind) => (
    <>
      {!plan.cancelled && (
        <RoundButton kind={kind} icon="share-outline" label={t('menu.share')} onPress={() => open('share')} />
      )}
      <RoundButton kind={kind} icon="ellipsis-horizontal" label={t('menu.title')} onPress={() => open('more')} />
    </>
  );
  return (
    <HeroScreen title={plan.title} actions={actions}>
      <ScrollBody>
        <PlanHero place={plan.place} />
        <PlanSummary plan={plan} />
        <OfflineBanner />
        <PlanSections plan={plan} open={open} />
      </ScrollBody>
      <JoinBar plan={plan} open={open} />
      <PlanSheets key={sheet} plan={plan} name={sheet} open={open} />
    </HeroScreen>
  );
}
