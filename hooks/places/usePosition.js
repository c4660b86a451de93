import { useQuery } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { readPermission, readPosition } from '../../services/places/devicePosition';
import { queryClient } from '../../services/QueryService';
import { confirm, showToast } from '../../stores/overlayStore';

const queryKey = ['position'];

/**
 * `status` is `locating`, `on` or `off`. Nothing is asked of the member until `enable`, which explains first and
 * resolves to the position or null.
 */
export function usePosition() {
  const { t } = useTranslation('places');
  const { data: position = null, isPending } = useQuery({
    queryKey,
    queryFn: () => readPosition(),
    staleTime: ({ state }) => (state.data ? 5 * 60_000 : 0),
  });

  async function enable() {
    const { granted, canAskAgain } = await readPermission();
    const onlyInSettings = !granted && !canAskAgain && Platform.OS !== 'web';
    const question = {
      icon: 'navigate-outline',
      title: t('location.title'),
      body: t('location.why'),
      confirmLabel: t(onlyInSettings ? 'location.openSettings' : 'location.continue'),
      cancelLabel: t('location.notNow'),
    };
    if (!granted && !(await confirm(question))) return null;
    if (onlyInSettings) {
      await Linking.openSettings();
      return null;
    }
    const found = await readPosition({ ask: true });
    queryClient.setQueryData(queryKey, found);
    if (!found) showToast(t('location.failed'));
    return found;
  }

  return { position, status: position ? 'on' : isPending ? 'locating' : 'off', enable };
}
