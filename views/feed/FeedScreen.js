import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { PostList } from '../../components/feed/PostList';
import { StoryRail } from '../../components/feed/StoryRail';
import { UnsentPost } from '../../components/feed/UnsentPost';
import { FLOATING_SPACE, FloatingButton } from '../../components/FloatingButton';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { TabScreen } from '../../components/TabScreen';
import { space } from '../../constants/theme';
import { useFeed } from '../../hooks/feed/useFeed';
import { useUnsentPosts } from '../../hooks/feed/useOutbox';
import { FEED_SCOPES } from '../../rules/feed';

function Timeline({ scope, emptyAction }) {
  const { t } = useTranslation('feed');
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
        footSpace={FLOATING_SPACE}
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
          action: emptyAction,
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
  const [scope, setScope] = useState('everyone');
  const scopes = FEED_SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }));
  const write = () => navigation.navigate('Composer');
  const emptyActions = {
    everyone: { label: t('empty.sayHello'), onPress: write },
    friends: { label: t('empty.findFriends'), onPress: () => navigation.navigate('People') },
  };

  return (
    <TabScreen title={t('tabs.feed')} header={<Segments options={scopes} value={scope} onChange={setScope} />}>
      <Timeline key={scope} scope={scope} emptyAction={emptyActions[scope]} />
      <FloatingButton icon="create" label={t('write')} onPress={write} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ pill: { position: 'absolute', top: space.sm, alignSelf: 'center' } });
