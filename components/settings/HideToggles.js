import { useTranslation } from 'react-i18next';

import { HIDE_TOGGLES } from '../../rules/profile';
import { Stack } from '../Stack';
import { SwitchRow } from '../SwitchRow';

export function HideToggles({ values, onChange }) {
  const { t } = useTranslation('settings');
  return (
    <Stack gap="none">
      {Object.keys(HIDE_TOGGLES).map((name) => (
        <SwitchRow key={name} label={t(`hide.${name}`)} value={values[name]} onChange={(on) => onChange(name, on)} />
      ))}
    </Stack>
  );
}
