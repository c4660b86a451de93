import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';

import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { showToast } from '../../stores/overlayStore';
import { usePagedQuery } from '../usePagedQuery';

export function useDevices() {
  const signOutOf = useMutation({
    mutationFn: (id) => api.delete(`/me/devices/${id}`),
    onSuccess: () => showToast(t('data:devices.signedOut')),
    onSettled: () => refresh('devices'),
  });
  return { devices: usePagedQuery(['devices'], '/me/devices'), signOutOf: signOutOf.mutate };
}
