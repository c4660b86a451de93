import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';

import { confirm } from '../stores/overlayStore';

/** While `unsaved`, leaving the screen by any way asks first. */
export function useLeaveGuard(unsaved) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t('unsaved.title'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.keep'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
