import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountLinksCard } from '../../components/account/AccountLinksCard';
import { UsernameField } from '../../components/account/UsernameField';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormChoiceChips } from '../../components/Chips';
import { FormDateField } from '../../components/FormDateField';
import { ListRow } from '../../components/ListRow';
import { FacePhotoField } from '../../components/media/FacePhotoField';
import { Screen } from '../../components/Screen';
import { FormBody } from '../../components/FormBody';
import { HideToggles } from '../../components/settings/HideToggles';
import { FormSwitchRow } from '../../components/SwitchRow';
import { FormTextField } from '../../components/TextField';
import { useSetup } from '../../hooks/account/useSetup';
import { ACCOUNT_TYPES, BIO_MAX, EXPERIENCES } from '../../rules/profile';

export function SetupScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { form, photoUrl, choosePhoto, returning, rejection } = useSetup();
  const { errors } = useFormState({ control: form.control });
  const values = useWatch({ control: form.control });
  const choices = (group, names) => names.map((value) => ({ value, label: t(`${group}.${value}`) }));

  return (
    <Screen sky back={false} title={t('setup.title')}>
      <FormBody form={form}>
        {rejection && <Banner kind="warning" icon="camera-outline" title={t('setup.rejected')} body={rejection} />}
        <Card title={t('setup.photo')}>
          <FacePhotoField value={photoUrl} onChange={choosePhoto} error={errors.photoId?.message} />
          <AppText tone="muted">{t('setup.photoAdvice')}</AppText>
        </Card>

        <Card title={t('setup.about')} gap="lg">
          <FormTextField
            form={form}
            name="displayName"
            label={t('setup.displayName')}
            hint={t('setup.displayNameHint')}
          />
          <UsernameField form={form} />
          <FormChoiceChips
            form={form}
            name="accountType"
            label={t('setup.accountType')}
            hint={t('setup.fixed')}
            options={choices('accountTypes', ACCOUNT_TYPES)}
            disabled={returning}
          />
          <FormDateField
            form={form}
            name="birthDate"
            label={t('setup.birthDate')}
            hint={t('setup.birthDateHint')}
            startAt="1990-01-01"
            disabled={returning}
          />
          <FormChoiceChips
            form={form}
            name="experience"
            label={t('setup.experience')}
            options={choices('experiences', EXPERIENCES)}
          />
          <FormTextField form={form} name="bio" label={t('setup.bio')} limit={BIO_MAX} multiline />
        </Card>

        <Card title={t('setup.privacy')} gap="xs">
          <AppText tone="muted">{t('setup.privacyAdvice')}</AppText>
          <HideToggles values={values} onChange={(toggle, on) => form.setValue(toggle, on)} />
        </Card>

        <Card title={t('setup.guidelines')}>
          <AppText tone="muted">{t('setup.guidelinesSummary')}</AppText>
          <ListRow
            icon="book-outline"
            label={t('setup.readGuidelines')}
            onPress={() => navigation.navigate('Policy', { page: 'guidelines' })}
          />
          <FormSwitchRow form={form} name="acceptGuidelines" label={t('setup.accept')} />
          <Button label={t('setup.submit')} busy={form.saving} onPress={form.submit} />
        </Card>
        <AccountLinksCard />
      </FormBody>
    </Screen>
  );
}
