import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGallery } from '../../hooks/places/useGallery';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { TextField } from '../TextField';

/** Where the pictures come from, and how to add one or take one's own back. */
export function GalleryCard({ place: { id: placeId, media } }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const moderator = useAccount()?.role === 'moderator';
  const { add, remove, busy } = useGallery(placeId);
  const [credit, setCredit] = useState('');
  const credits = [...new Set(media.map((picture) => picture.credit).filter(Boolean))].join('; ');

  return (
    <Card title={t(media.length > 0 ? 'gallery.title' : 'gallery.firstTitle')}>
      {media.length === 0 && <AppText tone="muted">{t('gallery.firstBody')}</AppText>}
      {credits !== '' && <AppText tone="muted">{t('gallery.credits', { credits })}</AppText>}
      {media.map(
        ({ id, kind, mine }, index) =>
          (mine || moderator) && (
            <ListRow
              key={id}
              label={t(kind === 'video' ? 'gallery.clip' : 'gallery.picture', { number: index + 1 })}
              end={
                <RoundButton
                  kind="plain"
                  icon="trash-outline"
                  label={t('gallery.remove', { number: index + 1 })}
                  onPress={() => remove(id)}
                />
              }
            />
          ),
      )}
      {moderator ? (
        <>
          <TextField label={t('gallery.credit')} hint={t('gallery.addHint')} value={credit} onChangeText={setCredit} />
          <Button
            kind="secondary"
            icon="images-outline"
            label={t('gallery.add')}
            busy={busy}
            onPress={() => add(credit)}
          />
        </>
      ) : (
        <Button
          kind="secondary"
          icon="camera-outline"
          label={t('gallery.post')}
          onPress={() => navigation.navigate('Composer', { placeId })}
        />
      )}
    </Card>
  );
}
