import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../Card';
import { ChoiceChips } from '../Chips';
import { ListRow } from '../ListRow';
import { PlacePickerSheet } from '../places/PlacePickerSheet';
import { RoundButton } from '../RoundButton';
import { SwitchRow } from '../SwitchRow';

export const audienceOptions = (t) => [
  { value: 'members', icon: 'people-outline', label: t('feed:composer.members') },
  { value: 'friends', icon: 'lock-closed-outline', label: t('feed:composer.friends') },
];

function PlaceTag({ place, onChange }) {
  const { t } = useTranslation('feed');
  const [picking, setPicking] = useState(false);
  const untag = <RoundButton kind="plain" icon="close" label={t('composer.untag')} onPress={() => onChange(null)} />;
  return (
    <>
      {place ? (
        <ListRow icon="location" label={place.name} end={untag} />
      ) : (
        <ListRow icon="location-outline" label={t('composer.tagPlace')} onPress={() => setPicking(true)} />
      )}
      {picking && (
        <PlacePickerSheet onPick={({ id, name }) => onChange({ id, name })} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

/** The choices that can be made when writing a post and changed afterwards. `children` are further rows. */
export function PostOptions({ draft, change, children }) {
  const { t } = useTranslation('feed');
  const toggle = (name, icon, hint) => (
    <SwitchRow
      icon={icon}
      label={t(`composer.${name}`)}
      hint={hint}
      value={draft[name]}
      onChange={(value) => change({ [name]: value })}
    />
  );
  return (
    <Card gap="sm">
      <ChoiceChips
        label={t('composer.audience')}
        options={audienceOptions(t)}
        value={draft.audience}
        onChange={(audience) => change({ audience })}
      />
      {!draft.repostOfId && <PlaceTag place={draft.place} onChange={(place) => change({ place })} />}
      {draft.media.length > 0 && toggle('nudity', 'eye-off-outline', t('composer.nudityHint'))}
      {children}
      {!draft.isStory && toggle('allowComments', 'chatbubble-outline')}
      {!draft.isStory && toggle('allowReposts', 'repeat', t('composer.allowRepostsHint'))}
    </Card>
  );
}
