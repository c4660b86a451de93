import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useGifSearch, useNewGifForm, useRetireGif } from '../../hooks/media/useGifs';
import { useMediaPicker } from '../../hooks/media/useMediaPicker';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';
import { GifGrid } from './GifGrid';
import { LocalPreview } from './LocalPreview';

/** The whole library as a list that fills its parent, for moderators to add to and prune. */
export function GifLibraryPanel() {
  const { t } = useTranslation('media');
  const { words, setWords, query } = useGifSearch();
  const pick = useMediaPicker();
  const retire = useRetireGif();
  const [picked, setPicked] = useState(null);
  const close = () => setPicked(null);

  const header = (
    <Card>
      <AppText tone="muted">{t('gifs.libraryHint')}</AppText>
      <Button small icon="add" label={t('gifs.add')} onPress={async () => setPicked((await pick())[0])} />
      <SearchField label={t('gifs.search')} value={words} onChangeText={setWords} />
    </Card>
  );

  return (
    <>
      <GifGrid query={query} header={header} labelOf={({ title }) => t('gifs.retire', { title })} onPress={retire} />
      {picked && (
        <Sheet title={t('gifs.add')} onClose={close}>
          <NewGifForm local={picked} onAdded={close} />
        </Sheet>
      )}
    </>
  );
}

function NewGifForm({ local, onAdded }) {
  const { t } = useTranslation('media');
  const form = useNewGifForm(local, onAdded);
  return (
    <>
      <LocalPreview local={local} contentFit="contain" style={styles.preview} />
      <FormTextField form={form} name="title" label={t('gifs.name')} />
      <FormTextField
        form={form}
        name="keywords"
        label={t('gifs.keywords')}
        hint={t('gifs.keywordsHint')}
        autoCapitalize="none"
      />
      <Button label={t('gifs.save')} busy={form.saving} onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: 140, borderRadius: radius.md } });
