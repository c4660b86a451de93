import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { StandingList } from '../../components/moderation/StandingList';
import { Screen } from '../../components/Screen';

export function StandingScreen({ navigation }) {
  const { t } = useTranslation('moderation');
  const guidelines = {
    label: t('standing.guidelines'),
    onPress: () => navigation.navigate('Policy', { page: 'guidelines' }),
  };
  return (
    <Screen title={t('standing.title')}>
      <StandingList
        intro={<Banner kind="warning" icon="warning-outline" body={t('standing.intro')} />}
        empty={{ icon: 'sunny-outline', title: t('standing.good'), body: t('standing.none'), action: guidelines }}
      />
    </Screen>
  );
}
