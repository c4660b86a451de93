import { useTranslation } from 'react-i18next';

import { useAppearance } from '../../hooks/settings/useAppearance';
import { Card } from '../Card';
import { ChoiceChips } from '../Chips';

const ICONS = { system: 'contrast-outline', light: 'sunny-outline', dark: 'moon-outline' };

export function AppearanceCard() {
  const { t } = useTranslation('settings');
  const [appearance, setAppearance] = useAppearance();
  const options = Object.entries(ICONS).map(([value, icon]) => ({ value, icon, label: t(`appearance.${value}`) }));
  return (
    <Card title={t('appearance.title')}>
      <ChoiceChips label={t('appearance.theme')} options={options} value={appearance} onChange={setAppearance} />
    </Card>
  );
}
