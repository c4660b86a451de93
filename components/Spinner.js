import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../hooks/useTheme';

export function Spinner({ tone = 'accentText', ...props }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={useTheme().colors[tone]} {...props} />;
}
