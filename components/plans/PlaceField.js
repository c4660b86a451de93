import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zoneName } from '../../utils/planTime';
import { Field } from '../Field';
import { ListRow } from '../ListRow';
import { PlacePickerSheet } from '../places/PlacePickerSheet';

/** The plan's place. It is `fixed` once the plan exists, since people have said yes to that place. */
export function PlaceField({ form, fixed }) {
  const { t } = useTranslation('plans');
  const { field, fieldState } = useController({ control: form.control, name: 'place' });
  const [picking, setPicking] = useState(false);
  const place = field.value;
  return (
    <Field label={t('fields.place')} error={fieldState.error?.message}>
      <ListRow
        icon="location-outline"
        label={place?.name ?? t('form.choosePlace')}
        hint={place && t('form.zone', { zone: zoneName(place.timeZone) })}
        onPress={fixed ? undefined : () => setPicking(true)}
      />
      {picking && <PlacePickerSheet onPick={field.onChange} onClose={() => setPicking(false)} />}
    </Field>
  );
}
