import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';

/** Shows while a member's own photo waits. A rejected one leads to Setup, which gives the reason. */
export function PhotoReviewBanner({ profile }) {
  const { t } = useTranslation('people');
  if (profile.photoStatus !== 'pending') return null;
  return <Banner icon="hourglass-outline" title={t('own.photoPending')} body={t('own.photoPendingBody')} />;
}
