import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyCard } from '../../components/EmptyCard';
import { ListRow } from '../../components/ListRow';
import { LocalPreview } from '../../components/media/LocalPreview';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { radius } from '../../constants/theme';
import { useVerification } from '../../hooks/moderation/useVerification';

const STEPS = { pose: 'hand-right-outline', compare: 'people-outline', erase: 'trash-outline' };
const RESTING = { needs_photo: 'image-outline', pending: 'hourglass-outline', verified: 'checkmark-circle' };

function Introduction({ rejection, start }) {
  const { t } = useTranslation('moderation');
  return (
    <>
      {rejection && (
        <Banner kind="warning" icon="warning-outline" title={t('verification.rejected')} body={rejection} />
      )}
      <Card>
        <AppText heading variant="section">
          {t('verification.heading')}
        </AppText>
        <AppText tone="muted">{t('verification.why')}</AppText>
        {Object.entries(STEPS).map(([step, icon]) => (
          <ListRow key={step} icon={icon} label={t(`verification.steps.${step}`)} />
        ))}
        <Button label={t('verification.start')} busy={start.isPending} onPress={() => start.mutate()} />
      </Card>
    </>
  );
}

function Posing({ pose, selfie, takeSelfie, send }) {
  const { t } = useTranslation('moderation');
  return (
    <Card title={t('verification.yourPose')}>
      <AppText variant="section">{t(`poses.${pose}`)}</AppText>
      <AppText tone="muted">{t('verification.tips')}</AppText>
      {selfie && <LocalPreview local={selfie} style={styles.selfie} />}
      {selfie && <Button label={t('verification.send')} busy={send.isPending} onPress={() => send.mutate()} />}
      <Button
        icon="camera-outline"
        kind={selfie ? 'secondary' : 'primary'}
        label={t(selfie ? 'verification.retake' : 'verification.take')}
        disabled={send.isPending}
        onPress={takeSelfie}
      />
    </Card>
  );
}

export function VerificationScreen() {
  const { t } = useTranslation('moderation');
  const { query, ...controls } = useVerification();
  const state = query.data?.state;
  const Step = state === 'posing' ? Posing : Introduction;
  return (
    <Screen title={t('verification.title')}>
      <ScrollBody>
        {!state ? (
          <QueryStatus query={query} />
        ) : state in RESTING ? (
          <EmptyCard
            icon={RESTING[state]}
            title={t(`verification.${state}.title`)}
            body={t(`verification.${state}.body`)}
          />
        ) : (
          <Step {...query.data} {...controls} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ selfie: { width: 220, height: 280, alignSelf: 'center', borderRadius: radius.md } });
