import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberPosts } from '../../components/feed/MemberPosts';
import { StandingCard } from '../../components/moderation/StandingCard';
import { OwnProfileCard } from '../../components/people/OwnProfileCard';
import { PhotoReviewBanner } from '../../components/people/PhotoReviewBanner';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { LinksCard } from '../../components/settings/LinksCard';
import { useOwnProfile } from '../../hooks/people/useMember';

export function MyProfileScreen() {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const profile = useOwnProfile();

  const links = [
    { screen: 'Friends', icon: 'people-outline', label: t('own.friends') },
    !profile.verified && {
      screen: 'Verification',
      icon: 'checkmark-circle-outline',
      label: t('own.verification'),
      hint: t('own.verificationHint'),
    },
    { screen: 'Moderation', icon: 'shield-checkmark-outline', label: t('own.moderation') },
  ];

  const header = (
    <>
      <StandingCard />
      <PhotoReviewBanner profile={profile} />
      <OwnProfileCard profile={profile} />
      <LinksCard links={links} />
    </>
  );
  const settings = (
    <RoundButton icon="settings-outline" label={t('settings:title')} onPress={() => navigation.navigate('Settings')} />
  );

  return (
    <Screen sky title={t('myProfile')} actions={settings}>
      <MemberPosts memberId={profile.id} header={header} />
    </Screen>
  );
}
