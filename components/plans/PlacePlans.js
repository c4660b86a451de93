import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedQuery } from '../../hooks/usePagedQuery';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { QueryStatus } from '../QueryStatus';
import { Segments } from '../Segments';
import { ShowMore } from '../ShowMore';
import { SharedPlanCard } from './SharedPlanCard';

/** The Sun Plans section of a place's page. */
export function PlacePlans({ place }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const [when, setWhen] = useState('upcoming');
  const query = usePagedQuery(['plans', 'place', place.id, when], '/plans', { placeId: place.id, when, limit: 5 });
  const options = ['upcoming', 'past'].map((value) => ({ value, label: t(`lists.${value}`) }));

  return (
    <Card title={t('sunPlans')}>
      <Segments options={options} value={when} onChange={setWhen} />
      {!query.data && <QueryStatus query={query} />}
      {query.data && query.items.length === 0 && <AppText tone="muted">{t(`atPlace.${when}`)}</AppText>}
      {query.items.map((plan) => (
        <SharedPlanCard key={plan.id} plan={plan} />
      ))}
      <ShowMore query={query} />
      <Button
        kind="secondary"
        icon="add"
        label={t('atPlace.host')}
        onPress={() => navigation.navigate('PlanForm', { placeId: place.id })}
      />
    </Card>
  );
}
