import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { describeSeats, standingTag } from '../../utils/planLabels';
import { differsFromOwnTime, formatSpan, zoneName } from '../../utils/planTime';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { DateTile } from './DateTile';

/** The card that overlaps the hero: what, when and where. */
export function PlanSummary({ plan }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { shadows } = useTheme();
  const { place } = plan;
  const standing = standingTag(plan);
  const seats = describeSeats(plan);
  const isLong = plan.title.length > 36;
  const isAbroad = differsFromOwnTime(plan.startsAt, place.timeZone);

  return (
    <Card style={[styles.card, shadows.floating]}>
      <Row wrap gap="xs">
        {standing && <Tag {...standing} />}
        {seats && <Tag kind="neutral" label={seats} />}
        {plan.newcomerFriendly && <Tag icon="leaf-outline" label={t('newcomerFriendly')} />}
      </Row>
      <Row gap="md" style={isLong && styles.top}>
        <DateTile plan={plan} />
        <Stack grow>
          <AppText heading variant={isLong ? 'section' : 'tabTitle'}>
            {plan.title}
          </AppText>
        </Stack>
      </Row>
      <Stack gap="none">
        <ListRow
          icon="time-outline"
          label={formatSpan(plan, place.timeZone)}
          hint={isAbroad && t('time.both', { zone: zoneName(place.timeZone), time: formatSpan(plan) })}
        />
        <ListRow
          icon="location-outline"
          label={place.name}
          hint={t(`places:types.${place.type}`)}
          onPress={() => navigation.navigate('Place', { placeId: place.id })}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.xl }, top: { alignItems: 'flex-start' } });
