import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { size, space } from '../../constants/theme';
import { usePosition } from '../../hooks/places/usePosition';
import { useUpcomingPlans } from '../../hooks/plans/usePlanList';
import { formatDistanceTo } from '../../utils/distance';
import { Chip } from '../Chips';
import { FLOATING_SPACE } from '../FloatingButton';
import { PagedList } from '../PagedList';
import { Row } from '../Stack';
import { PlanCard } from './PlanCard';

const FILTERS = { weekend: 'calendar-outline', newcomerFriendly: 'leaf-outline', friendsGoing: 'people-outline' };

/** It scrolls past the edge of a phone. A tablet has no edge there to explain a cut chip, so it wraps. */
function ChipStrip({ children }) {
  if (useWindowDimensions().width > size.column) return <Row wrap>{children}</Row>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/** Every coming plan that the member may see. `hostAction` is what an empty list offers. */
export function UpcomingPlans({ hostAction }) {
  const { t } = useTranslation('plans');
  const { position, enable } = usePosition();
  const [filters, setFilters] = useState({});
  const [wantsNearest, setWantsNearest] = useState(false);
  const nearTo = wantsNearest ? position : null;
  const query = useUpcomingPlans(filters, nearTo);

  const toggleNearest = async () => setWantsNearest(!nearTo && Boolean(position ?? (await enable())));
  const [kind, action] = Object.values(filters).some(Boolean)
    ? ['filtered', { label: t('filters.clear'), onPress: () => setFilters({}) }]
    : ['upcoming', hostAction];

  const chips = (
    <ChipStrip>
      {Object.entries(FILTERS).map(([name, icon]) => (
        <Chip
          key={name}
          icon={icon}
          label={t(`filters.${name}`)}
          selected={filters[name]}
          onPress={() => setFilters({ ...filters, [name]: !filters[name] || undefined })}
        />
      ))}
      <Chip icon="navigate-outline" label={t('filters.nearest')} selected={Boolean(nearTo)} onPress={toggleNearest} />
    </ChipStrip>
  );

  return (
    <PagedList
      query={query}
      header={chips}
      footSpace={FLOATING_SPACE}
      extraData={position}
      empty={{ icon: 'sunny-outline', title: t(`empty.${kind}.title`), body: t(`empty.${kind}.body`), action }}
      renderItem={({ item }) => <PlanCard plan={item} distance={formatDistanceTo(item.place, position)} />}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
