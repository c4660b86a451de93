import { useTranslation } from 'react-i18next';

import { useGoBack } from '../hooks/useGoBack';
import { RoundButton } from './RoundButton';

export function BackButton(props) {
  const { t } = useTranslation();
  return <RoundButton icon="chevron-back" label={t('back')} onPress={useGoBack()} {...props} />;
}
