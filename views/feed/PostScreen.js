import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CommentThread } from '../../components/feed/CommentThread';
import { PostCard } from '../../components/feed/PostCard';
import { usePostSheets } from '../../components/feed/PostSheets';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { usePost } from '../../hooks/feed/useFeed';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnShow } from '../../hooks/useIsOnShow';

export function PostScreen({ route }) {
  const { t } = useTranslation('feed');
  const query = usePost(route.params.postId);
  const { sheet, openSheet } = usePostSheets(useGoBack());
  const playing = useIsOnShow() && !sheet;
  const post = query.data;

  return (
    <Screen title={t('post.title')}>
      {post ? (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
          <CommentThread
            post={post}
            onRefresh={query.refetch}
            header={<PostCard unfolded post={post} playing={playing} openSheet={openSheet} />}
          />
        </KeyboardAvoidingView>
      ) : (
        <ScrollBody>
          <QueryStatus query={query} />
        </ScrollBody>
      )}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
