import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Photo } from '../media/Photo';
import { MemberBadges } from './MemberBadges';

const SHARE_OF_SCREEN = 0.48;

/** Heads a list, and reaches out over the list's padding to the screen's edges. */
export function MemberHero({ member }) {
  const { t } = useTranslation('people');
  const { gradients } = useTheme();
  const minHeight = useWindowDimensions().height * SHARE_OF_SCREEN;
  const paddingTop = useSafeAreaInsets().top + size.touch;
  const { displayName, username, photoUrl, activity } = member;

  return (
    <LinearGradient colors={gradients.noPhoto} style={[styles.hero, { minHeight, paddingTop }]}>
      {photoUrl ? (
        <Photo url={photoUrl} label={t('profile.photoOf', { name: displayName })} style={StyleSheet.absoluteFill} />
      ) : (
        <Avatar member={member} size={128} style={styles.initial} />
      )}
      <LinearGradient colors={gradients.scrim} locations={[0, 0.35, 1]} style={styles.caption}>
        <AppText heading variant="title" tone="onPhoto" numberOfLines={3} style={styles.name}>
          {displayName}
        </AppText>
        <AppText variant="strong" tone="onPhoto">
          {activity ? `@${username} · ${t(`activity.${activity}`)}` : `@${username}`}
        </AppText>
        <MemberBadges member={member} plain="onPhoto" style={styles.badges} />
      </LinearGradient>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginTop: -space.gutter,
    marginHorizontal: -space.gutter,
    borderBottomLeftRadius: radius.slab,
    borderBottomRightRadius: radius.slab,
  },
  initial: { margin: 'auto' },
  caption: { padding: 20, paddingTop: 56 },
  name: { textAlign: 'left' },
  badges: { marginTop: space.sm },
});
