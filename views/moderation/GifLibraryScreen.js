import { useTranslation } from 'react-i18next';

import { GifLibraryPanel } from '../../components/media/GifLibraryPanel';
import { Screen } from '../../components/Screen';

export function GifLibraryScreen() {
  const { t } = useTranslation('moderation');
  return (
    <Screen title={t('tools.GifLibrary')}>
      <GifLibraryPanel />
    </Screen>
  );
}
