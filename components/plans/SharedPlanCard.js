import { useTranslation } from 'react-i18next';

import { space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Banner } from '../Banner';
import { PlanCard } from './PlanCard';

/** A plan inside a post or a message. It is null for a member who may not see it. */
export function SharedPlanCard({ plan }) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  if (!plan) return <Banner icon="sunny-outline" body={t('card.unavailable')} />;
  return <PlanCard plan={plan} style={styles.inset} />;
}

const useStyles = themedStyles(({ colors }) => ({
  inset: { padding: space.md, borderWidth: 1.5, borderColor: colors.accent, boxShadow: 'none' },
}));
