import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/TabScreen';

export function FeedScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.feed')} />;
}
