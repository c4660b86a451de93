import { useTranslation } from 'react-i18next';

import { radius, space } from '../constants/theme';
import { useOnline } from '../hooks/useOnline';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} tone="accentText" />
      <AppText variant="strong">{t('offline')}</AppText>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    justifyContent: 'center',
    marginTop: space.sm,
    marginHorizontal: space.gutter,
    padding: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
