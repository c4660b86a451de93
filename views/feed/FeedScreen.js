import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { PostList } from '../../components/feed/PostList';
import { StoryRail } from '../../components/feed/StoryRail';
import { UnsentPost } from '../../components/feed/UnsentPost';
import { RoundButton } from '../../components/RoundButton';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { TabScreen } from '../../components/TabScreen';
import { space } from '../../constants/theme';
import { useFeed } from '../../hooks/feed/useFeed';
import { useUnsentPosts } from '../../hooks/feed/useOutbox';
import { useBottomClearance } from '../../hooks/useInsets';
import { themedStyles } from '../../hooks/useTheme';
import { FEED_SCOPES } from '../../rules/posts';

const COMPOSE_SIZE = 56;

function Timeline({ scope, onFindFriends }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const { query, hasNewPosts, showNewest } = useFeed(scope);
  const unsent = useUnsentPosts();
  const list = useRef(null);
  useScrollToTop(list);

  function jumpToNewest() {
    list.current.scrollToOffset({ offset: 0, animated: false });
    showNewest();
  }

  return (
    <Stack grow gap="none">
      <PostList
        ref={list}
        query={query}
        onRefresh={showNewest}
        footSpace={COMPOSE_SIZE}
        header={
          <>
            <StoryRail scope={scope} />
            {unsent.map((item) => (
              <UnsentPost key={item.id} item={item} />
            ))}
          </>
        }
        empty={{
          icon: 'people-outline',
          title: t('empty.title'),
          body: t(`empty.${scope}`),
          action: { label: t('empty.action'), onPress: onFindFriends },
        }}
      />
      {hasNewPosts && (
        <View style={styles.pill}>
          <Button small icon="arrow-up" label={t('newPosts')} onPress={jumpToNewest} />
        </View>
      )}
    </Stack>
  );
}

export function FeedScreen({ navigation }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const [scope, setScope] = useState('everyone');
  const bottom = useBottomClearance() + space.md;
  const scopes = FEED_SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }));

  return (
    <TabScreen title={t('tabs.feed')} header={<Segments options={scopes} value={scope} onChange={setScope} />}>
      <Timeline key={scope} scope={scope} onFindFriends={() => navigation.navigate('People')} />
      <RoundButton
        kind="solid"
        icon="create"
        label={t('write')}
        style={[styles.compose, { bottom }]}
        onPress={() => navigation.navigate('Composer')}
      />
    </TabScreen>
  );
}

const useStyles = themedStyles(({ shadows }) => ({
  pill: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  compose: {
    position: 'absolute',
    right: space.gutter,
    width: COMPOSE_SIZE,
    height: COMPOSE_SIZE,
    ...shadows.floating,
  },
}));
