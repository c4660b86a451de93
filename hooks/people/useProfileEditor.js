import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';

import { profilePatch } from '../../rules/profile';
import { api } from '../../services/ApiService';
import { refreshEverything } from '../../services/QueryService';
import { storeAccount } from '../../services/SessionService';
import { showToast } from '../../stores/overlayStore';
import { useAccount } from '../useAccount';
import { useGoBack } from '../useGoBack';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';

export function useProfileEditor() {
  const { profile } = useAccount();
  const { displayName, username, bio, experience } = profile;
  const [newPhotoUrl, setNewPhotoUrl] = useState(null);
  const [saved, setSaved] = useState(false);
  const goBack = useEffectEvent(useGoBack());

  const form = useSchemaForm(
    profilePatch,
    { displayName, username, bio, experience, photoId: undefined },
    async (changes) => {
      storeAccount(await api.patch('/me/profile', changes));
      refreshEverything();
      showToast(t('people:editor.saved'));
      setSaved(true);
    },
  );

  useLeaveGuard(form.formState.isDirty && !saved);
  // A render later than the save, once the guard is down.
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  function choosePhoto({ id, url }) {
    form.setValue('photoId', id, { shouldDirty: true, shouldValidate: true });
    setNewPhotoUrl(url);
  }

  return { form, profile, photoUrl: newPhotoUrl ?? profile.photoUrl, choosePhoto };
}
