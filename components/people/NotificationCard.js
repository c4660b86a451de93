import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { describeNotification } from '../../utils/notifications';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Stack } from '../Stack';

export function NotificationCard({ entry, isNew }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const styles = useStyles();
  const { text, icon, screen, params } = describeNotification(entry);
  const link = screen && {
    role: 'link',
    label: isNew ? t('inbox.unread', { text }) : text,
    // The tabs are already open, under this screen.
    onPress: () => navigation.navigate(screen, params, { pop: screen === 'Home' }),
  };

  return (
    <Card style={styles.card} {...link}>
      {entry.actor ? (
        <View>
          <Avatar member={entry.actor} size={size.touch} />
          <View style={[styles.disc, styles.corner]}>
            <Icon name={icon} size={11} tone="onAccent" />
          </View>
        </View>
      ) : (
        <View style={styles.disc}>
          <Icon name={icon} tone="onAccent" />
        </View>
      )}
      <Stack grow gap="none">
        <AppText variant={isNew ? 'strong' : 'body'}>{text}</AppText>
        <AppText variant="caption" tone="faint">
          {formatAge(entry.createdAt)}
        </AppText>
      </Stack>
      {isNew && <Icon name="ellipse" size={12} tone="accentText" label={t('inbox.mark')} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  disc: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  corner: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.card,
  },
}));
