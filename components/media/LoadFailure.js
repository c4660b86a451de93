import { useTranslation } from 'react-i18next';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Stack } from '../Stack';

/** Stands over a photo or clip that did not load. */
export function LoadFailure({ icon, message, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.notice}>
      <Icon name={icon} size={28} tone="onPhotoMuted" />
      <AppText tone="onPhoto" centred>
        {message}
      </AppText>
      {onRetry && <Button small label={t('retry')} onPress={onRetry} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    position: 'absolute',
    maxWidth: '90%',
    alignItems: 'center',
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.toast,
  },
}));
