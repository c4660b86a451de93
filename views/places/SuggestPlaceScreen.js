import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlaceBasicsFields } from '../../components/places/PlaceBasicsFields';
import { Screen } from '../../components/Screen';
import { FormBody } from '../../components/FormBody';
import { FormTextField } from '../../components/TextField';
import { useSuggestionForm } from '../../hooks/places/usePlaceForms';
import { PLACE_DESCRIPTION_MAX } from '../../rules/places';

export function SuggestPlaceScreen({ route }) {
  const { t } = useTranslation('places');
  const form = useSuggestionForm(route.params?.countryCode);
  return (
    <Screen title={t('suggest.title')}>
      <FormBody form={form}>
        <Card gap="lg">
          <PlaceBasicsFields form={form} noCountry={t('fields.chooseCountry')} />
          <FormTextField
            form={form}
            name="description"
            multiline
            label={t('suggest.directions')}
            hint={t('suggest.directionsHint')}
            limit={PLACE_DESCRIPTION_MAX}
          />
          <Button label={t('suggest.send')} busy={form.saving} onPress={form.submit} />
        </Card>
      </FormBody>
    </Screen>
  );
}
