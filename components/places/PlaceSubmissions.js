import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceQueue } from '../../hooks/places/usePlaceQueue';
import { countryName } from '../../utils/countries';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { MediaCarousel } from '../media/MediaCarousel';
import { PagedList } from '../PagedList';
import { Segments } from '../Segments';
import { Row } from '../Stack';

function Submission({ item, name, member, onReject, accept, children }) {
  const { t } = useTranslation('places');
  return (
    <Card gap="sm">
      <AppText variant="name">{name}</AppText>
      <AppText
        variant="caption"
        tone="faint"
      >{`${member?.displayName ?? t('deletedMember')} · ${formatAge(item.createdAt)}`}</AppText>
      {children}
      <Row>
        <Button small grow {...accept} />
        <Button
          small
          grow
          kind="dangerSoft"
          label={t('queue.reject')}
          spokenLabel={t('queue.rejectNamed', { name })}
          onPress={() => onReject(item.id, name)}
        />
      </Row>
    </Card>
  );
}

/** The console's queue of suggested places and offered pictures. */
export function PlaceSubmissions() {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const [queue, setQueue] = useState('places');
  const { query, approve, reject } = usePlaceQueue(queue);
  const edit = (placeId) => navigation.navigate('PlaceEditor', { placeId });

  const renderSuggestion = ({ item }) => (
    <Submission
      item={item}
      name={item.name}
      member={item.suggestedBy}
      onReject={reject}
      accept={{
        label: t('queue.review'),
        spokenLabel: t('queue.reviewNamed', { name: item.name }),
        onPress: () => edit(item.id),
      }}
    >
      <AppText variant="strong">{`${t(`types.${item.type}`)} · ${countryName(item.countryCode)}`}</AppText>
      <AppText tone="muted">{item.description}</AppText>
    </Submission>
  );
  const renderOffer = ({ item }) => (
    <Submission
      item={item}
      name={item.placeName}
      member={item.offeredBy}
      onReject={reject}
      accept={{
        label: t('queue.approve'),
        spokenLabel: t('queue.approveNamed', { name: item.placeName }),
        onPress: () => approve(item.id),
      }}
    >
      <MediaCarousel media={[item.media]} />
      <AppText tone="muted">{t('queue.offerHint')}</AppText>
    </Submission>
  );

  const options = [
    { value: 'places', label: t('queue.suggestions') },
    { value: 'gallery', label: t('queue.offers') },
  ];
  return (
    <PagedList
      key={queue}
      query={query}
      renderItem={queue === 'places' ? renderSuggestion : renderOffer}
      empty={{
        icon: 'checkmark-done-outline',
        title: t(queue === 'places' ? 'queue.noSuggestions' : 'queue.noOffers'),
      }}
      header={
        <Card gap="sm">
          <Segments options={options} value={queue} onChange={setQueue} />
          <Button small kind="secondary" icon="add" label={t('editor.add')} onPress={() => edit()} />
        </Card>
      }
    />
  );
}
