import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth } from '../../utils/time';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Row, Stack } from '../Stack';
import { MutualFriendsSheet } from './MutualFriendsSheet';

function Fact({ icon, label }) {
  return (
    <Row>
      <Icon name={icon} size={16} tone="faint" />
      <Stack grow>
        <AppText tone="muted">{label}</AppText>
      </Stack>
    </Row>
  );
}

/** The bio, and the facts that help someone decide whether to say hello. */
export function MemberAbout({ member }) {
  const { t } = useTranslation('people');
  const [showingFriends, setShowingFriends] = useState(false);
  const { bio, memberSince, mutualFriendCount, planCounts } = member;
  const { hosted, attended } = planCounts;

  return (
    <Card title={t('profile.about')}>
      {bio !== '' && <AppText variant="reading">{bio}</AppText>}
      <Stack gap="xs">
        <Fact icon="calendar-outline" label={t('profile.since', { month: formatMonth(memberSince) })} />
        {hosted > 0 && <Fact icon="sunny-outline" label={t('profile.hosted', { count: hosted })} />}
        {attended > 0 && <Fact icon="footsteps-outline" label={t('profile.attended', { count: attended })} />}
      </Stack>
      {mutualFriendCount > 0 && (
        <ListRow
          icon="people-outline"
          label={t('profile.mutual', { count: mutualFriendCount })}
          onPress={() => setShowingFriends(true)}
        />
      )}
      {showingFriends && <MutualFriendsSheet memberId={member.id} onClose={() => setShowingFriends(false)} />}
    </Card>
  );
}
