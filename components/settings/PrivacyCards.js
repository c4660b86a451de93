import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNearby } from '../../hooks/people/useNearby';
import { usePrivacy } from '../../hooks/settings/usePrivacy';
import { REQUEST_SENDERS } from '../../rules/profile';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChoiceChips } from '../Chips';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';
import { SwitchRow } from '../SwitchRow';
import { HideToggles } from './HideToggles';

/** Behind a closed gate no area can be shared, so Nearby shows there only to be switched off. */
function NearbySwitch({ gateOpen }) {
  const { t } = useTranslation('settings');
  const { on, locating, switchOn, switchOff } = useNearby();
  if (!on && !gateOpen) return null;
  return (
    <SwitchRow
      label={t('privacy.showInNearby')}
      hint={t('privacy.showInNearbyHint')}
      value={on}
      disabled={locating}
      onChange={on ? switchOff : switchOn}
    />
  );
}

export function PrivacyCards({ gateOpen }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { values, change } = usePrivacy();
  return (
    <>
      <Card title={t('hide.title')} gap="sm">
        <AppText tone="muted">{t('hide.body')}</AppText>
        <HideToggles values={values} onChange={(name, on) => change({ [name]: on })} />
        <ListRow icon="ban-outline" label={t('blocked.title')} onPress={() => navigation.navigate('Blocked')} />
      </Card>
      <Card title={t('privacy.title')}>
        <Stack gap="xs">
          <NearbySwitch gateOpen={gateOpen} />
          {['showActivity', 'readReceipts'].map((name) => (
            <SwitchRow
              key={name}
              label={t(`privacy.${name}`)}
              hint={t(`privacy.${name}Hint`)}
              value={values[name]}
              onChange={(on) => change({ [name]: on })}
            />
          ))}
        </Stack>
        <ChoiceChips
          label={t('privacy.requestsFrom')}
          options={REQUEST_SENDERS.map((value) => ({ value, label: t(`privacy.senders.${value}`) }))}
          value={values.requestsFrom}
          onChange={(requestsFrom) => change({ requestsFrom })}
        />
      </Card>
    </>
  );
}
