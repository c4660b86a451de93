import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '../../components/PagedList';
import { PlanCard } from '../../components/plans/PlanCard';
import { UpcomingPlans } from '../../components/plans/UpcomingPlans';
import { RoundButton } from '../../components/RoundButton';
import { Segments } from '../../components/Segments';
import { TabScreen } from '../../components/TabScreen';
import { space } from '../../constants/theme';
import { useOwnPlans } from '../../hooks/plans/usePlanList';
import { useBottomClearance } from '../../hooks/useInsets';
import { useOnline } from '../../hooks/useOnline';
import { useTheme } from '../../hooks/useTheme';

const BUTTON_SIZE = 56;
const FOOT_SPACE = BUTTON_SIZE + space.md;

function OwnList({ name, onBrowse }) {
  const { t } = useTranslation('plans');
  const action = { label: t('empty.browse'), onPress: onBrowse };
  return (
    <PagedList
      query={useOwnPlans(name)}
      footSpace={FOOT_SPACE}
      empty={{ icon: 'sunny-outline', title: t(`empty.${name}.title`), body: t(`empty.${name}.body`), action }}
      renderItem={({ item }) => <PlanCard plan={item} />}
    />
  );
}

export function PlansScreen({ navigation }) {
  const { t } = useTranslation('plans');
  const { shadows } = useTheme();
  const bottom = useBottomClearance() + space.md;
  // With no signal, one's own plans are the only ones there are to read.
  const [list, setList] = useState(useOnline() ? 'upcoming' : 'mine');
  const options = ['upcoming', 'mine', 'past'].map((value) => ({ value, label: t(`lists.${value}`) }));
  const hostAction = { label: t('hostPlan'), onPress: () => navigation.navigate('PlanForm') };

  return (
    <TabScreen title={t('tabs.plans')} header={<Segments options={options} value={list} onChange={setList} />}>
      {list === 'upcoming' ? (
        <UpcomingPlans hostAction={hostAction} footSpace={FOOT_SPACE} />
      ) : (
        <OwnList key={list} name={list} onBrowse={() => setList('upcoming')} />
      )}
      <RoundButton kind="solid" icon="add" style={[styles.host, shadows.floating, { bottom }]} {...hostAction} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', right: space.gutter, width: BUTTON_SIZE, height: BUTTON_SIZE },
});
