import { format } from 'date-fns/format';
import { t } from 'i18next';
import { useState } from 'react';

import { isAdultOn } from '../../rules/age';
import { HIDE_TOGGLES, setupBody } from '../../rules/profile';
import { api } from '../../services/ApiService';
import { storeAccount } from '../../services/SessionService';
import { useAccount } from '../useAccount';
import { useSchemaForm } from '../useSchemaForm';

const BLANK = {
  displayName: '',
  username: '',
  accountType: null,
  birthDate: '',
  bio: '',
  experience: null,
  ...Object.fromEntries(Object.keys(HIDE_TOGGLES).map((toggle) => [toggle, false])),
};

const schema = setupBody.extend({
  birthDate: setupBody.shape.birthDate.refine((date) => isAdultOn(date, format(new Date(), 'yyyy-MM-dd')), {
    error: () => t('account:setup.tooYoung'),
  }),
});

/** A member whose photo was rejected comes back here with the rest filled in. */
export function useSetup() {
  const profile = useAccount()?.profile;
  const [photoUrl, setPhotoUrl] = useState(null);
  const known = Object.fromEntries(Object.entries(BLANK).map(([field, blank]) => [field, profile?.[field] ?? blank]));

  const form = useSchemaForm(schema, { photoId: '', ...known, acceptGuidelines: Boolean(profile) }, async (setup) =>
    storeAccount(await api.put('/me/profile', { ...setup, utcOffsetMinutes: -new Date().getTimezoneOffset() })),
  );

  function choosePhoto({ id, url }) {
    setPhotoUrl(url);
    form.setValue('photoId', id, { shouldValidate: true });
  }

  return { form, photoUrl, choosePhoto, returning: Boolean(profile), rejection: profile?.photoRejection };
}
