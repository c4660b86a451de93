import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function Wordmark() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <View style={styles.disc}>
        <Icon name="sunny" size={48} tone="accent" />
      </View>
      <AppText heading variant="title" centred>
        {t('product')}
      </AppText>
      <AppText variant="label" centred>
        {t('tagline')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  mark: { alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
  disc: { padding: space.lg, borderRadius: radius.xl, backgroundColor: colors.card, ...shadows.floating },
}));
