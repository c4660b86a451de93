import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppleButton } from '../../components/account/AppleButton';
import { Wordmark } from '../../components/account/Wordmark';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CentredScreen } from '../../components/CentredScreen';
import { Row, Stack } from '../../components/Stack';
import { FormTextField } from '../../components/TextField';
import { useSignIn } from '../../hooks/account/useSignIn';
import { useServerFacts } from '../../hooks/useServerFacts';

export function SignInScreen() {
  const signIn = useSignIn();
  return (
    <CentredScreen>
      <Wordmark />
      <Card gap="lg">{signIn.sentTo ? <CodeStep {...signIn} /> : <EmailStep {...signIn} />}</Card>
    </CentredScreen>
  );
}

function Greeting({ title, body }) {
  return (
    <Stack gap="xs">
      <AppText heading variant="section">
        {title}
      </AppText>
      <AppText tone="muted">{body}</AppText>
    </Stack>
  );
}

function EmailStep({ emailForm }) {
  const navigation = useNavigation();
  const { t } = useTranslation('account');
  return (
    <>
      <Greeting title={t('signIn.title')} body={t('signIn.body')} />
      <FormTextField
        form={emailForm}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.discreet')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={emailForm.submit}
      />
      <Button label={t('signIn.send')} busy={emailForm.saving} onPress={emailForm.submit} />
      <AppleButton />
      <Row>
        {['guidelines', 'privacy'].map((page) => (
          <Button
            key={page}
            small
            grow
            kind="quiet"
            label={t(`signIn.${page}`)}
            onPress={() => navigation.navigate('Policy', { page })}
          />
        ))}
      </Row>
    </>
  );
}

function CodeStep({ sentTo, codeForm, resend, changeEmail }) {
  const { t } = useTranslation('account');
  const server = useServerFacts().data;
  return (
    <>
      <Greeting title={t('code.title')} body={t('code.body', { email: sentTo })} />
      {server?.codesPrinted && <Banner kind="warning" icon="terminal-outline" body={t('code.printed')} />}
      <FormTextField
        autoFocus
        form={codeForm}
        name="code"
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={codeForm.submit}
      />
      <Button label={t('code.submit')} busy={codeForm.saving} onPress={codeForm.submit} />
      <Row>
        <Button
          small
          grow
          kind="quiet"
          label={t('code.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button small grow kind="quiet" label={t('code.change')} onPress={changeEmail} />
      </Row>
    </>
  );
}
