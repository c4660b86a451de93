import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';

/** Says where a member's own photo stands, until it is approved. */
export function PhotoReviewBanner({ profile, onChange }) {
  const { t } = useTranslation('people');
  if (profile.photoStatus === 'pending') {
    return <Banner icon="hourglass-outline" title={t('own.photoPending')} body={t('own.photoPendingBody')} />;
  }
  if (profile.photoStatus !== 'rejected') return null;
  return (
    <Banner
      kind="danger"
      icon="image-outline"
      title={t('own.photoRejected')}
      body={profile.photoRejection}
      action={{ label: t('own.changePhoto'), onPress: onChange }}
    />
  );
}
