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

/** The console's queue of suggested places and offered pictures, and the places that were removed. */
export function PlaceSubmissions() {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const [queue, setQueue] = useState('places');
  const { query, approve, reject, restore } = usePlaceQueue(queue);
  const edit = (placeId) => navigation.navigate('PlaceEditor', { placeId });

  const kindOf = ({ type, countryCode }) => (
    <AppText variant="strong">{`${t(`types.${type}`)} · ${countryName(countryCode)}`}</AppText>
  );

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
      {kindOf(item)}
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
  const renderRemoved = ({ item }) => (
    <Card gap="sm">
      <AppText variant="name">{item.name}</AppText>
      {kindOf(item)}
      <Button
        small
        label={t('queue.restore')}
        spokenLabel={t('queue.restoreNamed', { name: item.name })}
        onPress={() => restore(item.id)}
      />
    </Card>
  );

  const options = [
    { value: 'places', label: t('queue.suggestions'), none: t('queue.noSuggestions'), render: renderSuggestion },
    { value: 'gallery', label: t('queue.offers'), none: t('queue.noOffers'), render: renderOffer },
    { value: 'removed-places', label: t('queue.removed'), none: t('queue.noRemoved'), render: renderRemoved },
  ];
  const { none, render } = options.find(({ value }) => value === queue);
  return (
    <PagedList
      key={queue}
      query={query}
      renderItem={render}
      empty={{ icon: 'checkmark-done-outline', title: none }}
      header={
        <Card gap="sm">
          <Segments options={options} value={queue} onChange={setQueue} />
          <Button small kind="secondary" icon="add" label={t('editor.add')} onPress={() => edit()} />
        </Card>
      }
    />
  );
}
