import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ContactButtons } from '../../components/chat/ContactButtons';
import { MemberPosts } from '../../components/feed/MemberPosts';
import { HeroScreen } from '../../components/HeroScreen';
import { OfflineBanner } from '../../components/OfflineBanner';
import { MemberAbout } from '../../components/people/MemberAbout';
import { MemberHero } from '../../components/people/MemberHero';
import { MemberSafetyMenu } from '../../components/people/MemberSafetyMenu';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { space } from '../../constants/theme';
import { useMember } from '../../hooks/people/useMember';
import { useAccount } from '../../hooks/useAccount';
import { MyProfileScreen } from './MyProfileScreen';

function OtherMember({ memberId }) {
  const { t } = useTranslation('people');
  const query = useMember(memberId);
  const member = query.data;

  if (!member) {
    return (
      <Screen sky title={t('profile.title')}>
        <ScrollBody>
          <QueryStatus query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const header = (
    <>
      <MemberHero member={member} />
      <OfflineBanner />
      {member.reported && (
        <Banner kind="warning" icon="flag-outline" title={t('profile.reported')} body={t('profile.reportedBody')} />
      )}
      <Card style={styles.contact}>
        <ContactButtons member={member} relation={member.relation} />
      </Card>
      <MemberAbout member={member} />
    </>
  );

  return (
    <HeroScreen sky title={member.displayName} actions={(kind) => <MemberSafetyMenu kind={kind} member={member} />}>
      <MemberPosts memberId={member.id} header={header} />
    </HeroScreen>
  );
}

export function MemberScreen({ route }) {
  const { memberId } = route.params;
  return memberId === useAccount().id ? <MyProfileScreen /> : <OtherMember key={memberId} memberId={memberId} />;
}

const styles = StyleSheet.create({ contact: { padding: space.sm } });
