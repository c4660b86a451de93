import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { useStoryRings } from '../../hooks/feed/useStories';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function Stop({ caption, strong, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable haptic style={styles.stop} {...props}>
      {children}
      <AppText variant="caption" tone={strong ? 'text' : 'faint'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {caption}
      </AppText>
    </Touchable>
  );
}

function Ring({ ring: { author, mine, seen }, onPress }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const name = author.displayName;
  return (
    <Stop
      caption={mine ? t('stories.yours') : name}
      label={mine ? t('stories.yours') : t(seen ? 'stories.seen' : 'stories.unseen', { name })}
      strong={!seen}
      onPress={onPress}
    >
      <LinearGradient colors={seen ? [colors.border, colors.border] : gradients.signature} style={styles.disc}>
        <View style={[styles.gap, seen && styles.wideGap]}>
          <Avatar member={author} size={54} />
        </View>
        {!seen && <View style={styles.dot} />}
      </LinearGradient>
    </Stop>
  );
}

function NoStories({ query: { data, error, refetch } }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  if (data) {
    return (
      <View style={styles.notice}>
        <AppText tone="muted">{t('stories.none')}</AppText>
      </View>
    );
  }
  if (!error) return null;
  return (
    <Touchable label={t('stories.failed')} onPress={() => refetch()} style={styles.notice}>
      <AppText variant="strong" tone="accentText">
        {t('stories.failed')}
      </AppText>
    </Touchable>
  );
}

export function StoryRail({ scope }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const { query, rings } = useStoryRings(scope);
  return (
    <Card gap="none" style={styles.card}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={rings}
        style={rings.length === 0 && styles.onlyAdd}
        contentContainerStyle={styles.rail}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        renderItem={({ item }) => (
          <Ring ring={item} onPress={() => navigation.navigate('Stories', { scope, authorId: item.id })} />
        )}
        ListHeaderComponent={
          <Stop
            caption={t('stories.add')}
            label={t('stories.add')}
            onPress={() => navigation.navigate('Composer', { isStory: true })}
          >
            <View style={[styles.disc, styles.add]}>
              <Icon name="add" size={28} tone="accentText" />
            </View>
          </Stop>
        }
      />
      {rings.length === 0 && <NoStories query={query} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  onlyAdd: { flexGrow: 0, flexShrink: 0 },
  card: { flexDirection: 'row', padding: 0, overflow: 'hidden' },
  notice: { flex: 1, justifyContent: 'center', paddingVertical: space.md, paddingRight: space.lg },
  rail: { paddingVertical: space.md, paddingHorizontal: space.sm },
  stop: { width: 78, paddingHorizontal: 2, alignItems: 'center', gap: space.xs },
  disc: { width: 66, height: 66, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  add: { backgroundColor: colors.accentTint },
  gap: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.card },
  wideGap: { padding: 4 },
  dot: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
