import { useTranslation } from 'react-i18next';

import { UsernameField } from '../../components/account/UsernameField';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormChoiceChips } from '../../components/Chips';
import { FacePhotoField } from '../../components/media/FacePhotoField';
import { PinnedBar } from '../../components/PinnedBar';
import { Screen } from '../../components/Screen';
import { FormBody } from '../../components/FormBody';
import { FormTextField } from '../../components/TextField';
import { useProfileEditor } from '../../hooks/people/useProfileEditor';
import { BIO_MAX, EXPERIENCES } from '../../rules/profile';

export function ProfileEditorScreen() {
  const { t } = useTranslation('people');
  const { form, profile, photoUrl, choosePhoto } = useProfileEditor();
  const experiences = [
    ...EXPERIENCES.map((value) => ({ value, label: t(`experiences.${value}`) })),
    { value: null, label: t('editor.noExperience') },
  ];

  return (
    <Screen title={t('own.edit')}>
      <FormBody form={form}>
        <Card>
          <FacePhotoField
            value={photoUrl}
            onChange={choosePhoto}
            error={form.formState.errors.photoId?.message}
            hint={t('editor.photoReview')}
          />
        </Card>
        <Card gap="lg">
          <FormTextField form={form} name="displayName" label={t('editor.displayName')} autoCapitalize="words" />
          <UsernameField form={form} />
          <FormTextField form={form} name="bio" label={t('editor.bio')} multiline limit={BIO_MAX} />
          <FormChoiceChips form={form} name="experience" label={t('editor.experience')} options={experiences} />
          <AppText variant="caption" tone="faint">
            {t('editor.fixed', { type: t(`accountTypes.${profile.accountType}`) })}
          </AppText>
        </Card>
      </FormBody>
      <PinnedBar>
        <Button label={t('save')} busy={form.saving} onPress={form.submit} />
      </PinnedBar>
    </Screen>
  );
}
