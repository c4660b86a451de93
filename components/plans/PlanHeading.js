import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { differsFromOwnTime, formatMoment, zoneName } from '../../utils/planTime';
import { AppText } from '../AppText';
import { Row, Stack } from '../Stack';
import { DateTile } from './DateTile';

/** The top of a plan's card: the date tile, the start and the title. */
export function PlanHeading({ plan }) {
  const { t } = useTranslation('plans');
  const { startsAt, place } = plan;
  const time = formatMoment(startsAt, place.timeZone);
  const isAbroad = differsFromOwnTime(startsAt, place.timeZone);
  return (
    <Row gap="md" style={styles.top}>
      <DateTile plan={plan} />
      <Stack grow gap="none">
        <AppText variant="strong" tone="accentText">
          {isAbroad ? t('time.inZone', { time, zone: zoneName(place.timeZone) }) : time}
        </AppText>
        <AppText variant="name" style={styles.title} numberOfLines={3}>
          {plan.title}
        </AppText>
        {isAbroad && (
          <AppText variant="caption" tone="faint">
            {t('time.yours', { time: formatMoment(startsAt) })}
          </AppText>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  // A short right-to-left title stays by its date.
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
});
