import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { describeMember } from '../../utils/members';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { MemberName } from '../MemberName';
import { Stack } from '../Stack';

export function PersonCard({ person }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const styles = useStyles();
  const { id, displayName, experience, bio, activity, distance } = person;
  const handle = describeMember(person);
  const facts = [
    distance && t(`distance.${distance}`),
    activity && t(`activity.${activity}`),
    experience && t(`experiences.${experience}`),
  ].filter(Boolean);

  return (
    <Card
      role="link"
      label={[displayName, handle, ...facts].join(', ')}
      onPress={() => navigation.navigate('Member', { memberId: id })}
      style={styles.card}
    >
      <View style={[styles.ring, activity === 'today' && styles.activeToday]}>
        <Avatar member={person} size={54} />
      </View>
      <Stack grow gap="xs">
        <Stack gap="none">
          <MemberName member={person} />
          <AppText variant="caption" tone="faint" numberOfLines={1}>
            {handle}
          </AppText>
        </Stack>
        {bio !== '' && (
          <AppText tone="muted" numberOfLines={2}>
            {bio}
          </AppText>
        )}
        {facts.length > 0 && (
          <AppText variant="caption" tone="accentText">
            {facts.join(' · ')}
          </AppText>
        )}
      </Stack>
      <Icon name="chevron-forward" size={18} tone="faint" />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  ring: {
    alignSelf: 'flex-start',
    padding: 2,
    borderWidth: 2.5,
    borderRadius: radius.pill,
    borderColor: colors.border,
  },
  activeToday: { borderColor: colors.accent },
}));
