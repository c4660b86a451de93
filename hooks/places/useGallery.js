import { t } from 'i18next';

import { api } from '../../services/ApiService';
import { pickMedia } from '../../services/media/picker';
import { UploadService } from '../../services/media/UploadService';
import { confirm } from '../../stores/overlayStore';
import { usePlaceChange } from './usePlace';

export function useGallery(placeId) {
  const path = `/places/${placeId}/gallery`;
  const adding = usePlaceChange(async ({ local, credit }) => {
    const { id: mediaId } = await UploadService.upload(local, {});
    await api.post(path, { mediaId, credit: credit.trim() || undefined });
  });
  const removing = usePlaceChange((mediaId) => api.delete(`${path}/${mediaId}`));

  return {
    busy: adding.isPending,
    async add(credit) {
      const [local] = await pickMedia({ source: 'library', kinds: ['photo', 'video'], limit: 1 });
      if (local) adding.mutate({ local, credit });
    },
    async remove(mediaId) {
      const question = { title: t('places:gallery.removeTitle'), confirmLabel: t('remove'), destructive: true };
      if (await confirm(question)) removing.mutate(mediaId);
    },
  };
}
