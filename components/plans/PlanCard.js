import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { describeSeats, standingTag } from '../../utils/planLabels';
import { formatMoment } from '../../utils/planTime';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { Fact } from './Fact';
import { PlanHeading } from './PlanHeading';

function FriendFaces({ friends: { count, faces } }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <Row style={styles.faces}>
      {faces.map((friend) => (
        <Avatar key={friend.id} member={friend} size={30} style={styles.face} />
      ))}
      <Stack grow>
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {t('card.friends', { count: count - 1, name: faces[0].displayName })}
        </AppText>
      </Stack>
    </Row>
  );
}

/** `distance` is text to go after the place's name. */
export function PlanCard({ plan, distance, style }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { place, host, requestCount } = plan;
  const standing = standingTag(plan);
  const seats = describeSeats(plan);
  const spoken = [plan.title, formatMoment(plan.startsAt, place.timeZone), place.name, standing?.label, seats];

  return (
    <Card
      role="link"
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      style={style}
    >
      <PlanHeading plan={plan} />
      <Stack gap="xs">
        <Fact icon="location-outline">{distance ? `${distance} · ${place.name}` : place.name}</Fact>
        {host && <Fact icon="person-outline">{t('card.hostedBy', { name: host.displayName })}</Fact>}
      </Stack>
      <Row wrap gap="xs">
        {standing && <Tag {...standing} />}
        {requestCount > 0 && <Tag kind="gold" label={t('card.requests', { count: requestCount })} />}
        {seats && <Tag kind="neutral" label={seats} />}
        {plan.newcomerFriendly && <Tag icon="leaf-outline" label={t('newcomerFriendly')} />}
      </Row>
      {plan.friendsGoing.count > 0 && <FriendFaces friends={plan.friendsGoing} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  faces: { paddingLeft: space.lg },
  face: { marginLeft: -space.lg, borderWidth: 2, borderColor: colors.card },
}));
