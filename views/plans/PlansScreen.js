import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/TabScreen';

export function PlansScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('tabs.plans')} />;
}
