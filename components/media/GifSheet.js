import { useTranslation } from 'react-i18next';

import { useGifSearch } from '../../hooks/media/useGifs';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { GifGrid } from './GifGrid';

const EDGE_TO_EDGE = { padding: 0 };

export function GifSheet({ onPick, onClose }) {
  const { t } = useTranslation('media');
  return (
    <Sheet tall title={t('gifs.title')} onClose={onClose}>
      <GifSearch
        onPick={(gif) => {
          onPick(gif);
          onClose();
        }}
      />
    </Sheet>
  );
}

function GifSearch({ onPick }) {
  const { t } = useTranslation('media');
  const { words, setWords, query } = useGifSearch();
  return (
    <>
      <SearchField label={t('gifs.search')} value={words} onChangeText={setWords} busy={query.isPlaceholderData} />
      <GifGrid query={query} labelOf={({ title }) => title} onPress={onPick} contentContainerStyle={EDGE_TO_EDGE} />
    </>
  );
}
