import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GalleryCard } from '../../components/places/GalleryCard';
import { PlaceBasicsFields } from '../../components/places/PlaceBasicsFields';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { FormSwitchRow } from '../../components/SwitchRow';
import { FormTextField } from '../../components/TextField';
import { usePlace } from '../../hooks/places/usePlace';
import { usePlaceEditorForm } from '../../hooks/places/usePlaceForms';
import { PLACE_DESCRIPTION_MAX } from '../../rules/places';

function Editor({ place }) {
  const { t } = useTranslation('places');
  const form = usePlaceEditorForm(place);
  // The decimal keypad has no minus sign.
  const degrees = { form, keyboardType: 'numbers-and-punctuation' };
  return (
    <Card gap="lg">
      <PlaceBasicsFields form={form} noCountry={t('fields.fromPoint')} />
      <FormTextField
        form={form}
        name="description"
        multiline
        label={t('fields.description')}
        limit={PLACE_DESCRIPTION_MAX}
      />
      <FormTextField {...degrees} name="lat" label={t('fields.lat')} />
      <FormTextField {...degrees} name="lng" label={t('fields.lng')} hint={t('fields.pointHint')} />
      <FormTextField
        form={form}
        name="timeZone"
        autoCapitalize="none"
        autoCorrect={false}
        label={t('fields.timeZone')}
        placeholder={place?.timeZone ?? t('fields.fromPoint')}
        hint={t('fields.timeZoneHint')}
      />
      <FormSwitchRow form={form} name="confirmed" label={t('fields.confirmed')} hint={t('fields.confirmedHint')} />
      <Button
        label={t(place && place.status !== 'pending' ? 'save' : 'editor.publish')}
        busy={form.saving}
        onPress={form.submit}
      />
    </Card>
  );
}

export function PlaceEditorScreen({ route }) {
  const { t } = useTranslation('places');
  const placeId = route.params?.placeId;
  const query = usePlace(placeId);
  return (
    <Screen title={t(placeId ? 'editor.edit' : 'editor.add')}>
      <ScrollBody>
        {placeId && !query.data ? <QueryStatus query={query} /> : <Editor place={query.data} />}
        {/* A withheld place has no page on which to take out a reported picture. */}
        {query.data?.status === 'withheld' && <GalleryCard place={query.data} />}
      </ScrollBody>
    </Screen>
  );
}
