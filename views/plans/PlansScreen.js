import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FLOATING_SPACE, FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/PagedList';
import { PlanCard } from '../../components/plans/PlanCard';
import { UpcomingPlans } from '../../components/plans/UpcomingPlans';
import { Segments } from '../../components/Segments';
import { TabScreen } from '../../components/TabScreen';
import { useOwnPlans } from '../../hooks/plans/usePlanList';
import { useOnline } from '../../hooks/useOnline';

function OwnList({ name, onBrowse }) {
  const { t } = useTranslation('plans');
  const action = { label: t('empty.browse'), onPress: onBrowse };
  return (
    <PagedList
      query={useOwnPlans(name)}
      footSpace={FLOATING_SPACE}
      empty={{ icon: 'sunny-outline', title: t(`empty.${name}.title`), body: t(`empty.${name}.body`), action }}
      renderItem={({ item }) => <PlanCard plan={item} />}
    />
  );
}

export function PlansScreen({ navigation }) {
  const { t } = useTranslation('plans');
  // With no signal, one's own plans are the only ones there are to read.
  const [list, setList] = useState(useOnline() ? 'upcoming' : 'mine');
  const options = ['upcoming', 'mine', 'past'].map((value) => ({ value, label: t(`lists.${value}`) }));
  const hostAction = { label: t('hostPlan'), onPress: () => navigation.navigate('PlanForm') };

  return (
    <TabScreen title={t('tabs.plans')} header={<Segments options={options} value={list} onChange={setList} />}>
      {list === 'upcoming' ? (
        <UpcomingPlans hostAction={hostAction} />
      ) : (
        <OwnList key={list} name={list} onBrowse={() => setList('upcoming')} />
      )}
      <FloatingButton icon="add" {...hostAction} />
    </TabScreen>
  );
}
