import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, space } from '../../constants/theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { MemberBadges } from './MemberBadges';

export function OwnProfileCard({ profile }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Avatar member={profile} size={148} style={styles.photo} />
      <Stack gap="none">
        <AppText heading centred variant="tabTitle" tone="accentText">
          {profile.displayName}
        </AppText>
        <AppText centred tone="faint">{`@${profile.username}`}</AppText>
      </Stack>
      <MemberBadges member={profile} style={styles.badges} />
      <AppText centred variant="reading" tone={profile.bio ? 'text' : 'faint'}>
        {profile.bio || t('own.noBio')}
      </AppText>
      <Button small icon="create-outline" label={t('own.edit')} onPress={() => navigation.navigate('ProfileEditor')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xl },
  photo: { alignSelf: 'center', borderRadius: radius.xl },
  badges: { justifyContent: 'center' },
});
