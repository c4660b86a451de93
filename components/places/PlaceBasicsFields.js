import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PLACE_TYPES } from '../../rules/places';
import { countryName } from '../../utils/countries';
import { PLACE_ICONS } from '../../utils/places';
import { FormChoiceChips } from '../Chips';
import { Field } from '../Field';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';
import { CountryList } from './CountryList';

/** Name, type and country. `noCountry` is what stands there until one is chosen. */
export function PlaceBasicsFields({ form, noCountry }) {
  const { t } = useTranslation('places');
  const [choosing, setChoosing] = useState(false);
  const { field: country, fieldState } = useController({ control: form.control, name: 'countryCode' });
  const types = PLACE_TYPES.map((value) => ({ value, icon: PLACE_ICONS[value], label: t(`types.${value}`) }));

  function choose(code) {
    country.onChange(code);
    setChoosing(false);
  }

  return (
    <>
      <FormTextField form={form} name="name" label={t('fields.name')} />
      <FormChoiceChips form={form} name="type" label={t('fields.type')} options={types} />
      <Field label={t('fields.country')} error={fieldState.error?.message}>
        <ListRow
          icon="flag-outline"
          label={country.value ? countryName(country.value) : noCountry}
          onPress={() => setChoosing(true)}
        />
      </Field>
      {choosing && (
        <Sheet tall title={t('fields.chooseCountry')} onClose={() => setChoosing(false)}>
          <CountryList onPick={choose} />
        </Sheet>
      )}
    </>
  );
}
