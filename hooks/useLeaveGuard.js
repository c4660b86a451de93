import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';

import { confirm } from '../stores/overlayStore';

export const confirmDiscard = () =>
  confirm({
    title: t('unsaved.title'),
    confirmLabel: t('unsaved.discard'),
    cancelLabel: t('unsaved.keep'),
    destructive: true,
  });

/** While `unsaved`, leaving the screen by any way asks first. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
