import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DraftMedia } from '../../components/feed/DraftMedia';
import { PostOptions } from '../../components/feed/PostOptions';
import { CheckedBody } from '../../components/FormBody';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TextField } from '../../components/TextField';
import { usePostEditor } from '../../hooks/feed/useComposer';
import { usePost } from '../../hooks/feed/useFeed';
import { useGoBack } from '../../hooks/useGoBack';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { POST_MAX } from '../../rules/posts';

function Editor({ post }) {
  const { t } = useTranslation('feed');
  const { draft, faults, submitCount, status, unsaved, change, send } = usePostEditor(post);
  const leave = useEffectEvent(useGoBack());
  useLeaveGuard(unsaved);
  useEffect(() => {
    if (status === 'saved') leave();
  }, [status]);

  return (
    <Screen
      title={t('composer.editTitle')}
      actions={<Button small label={t('save')} busy={status !== 'editing'} onPress={send} />}
    >
      <CheckedBody submitCount={submitCount}>
        <Card>
          <TextField
            multiline
            label={t('composer.text')}
            limit={POST_MAX}
            value={draft.text}
            error={faults.text}
            onChangeText={(text) => change({ text })}
          />
          <DraftMedia media={draft.media} error={faults.mediaDescriptions} onChange={(media) => change({ media })} />
        </Card>
        <PostOptions draft={draft} change={change} />
      </CheckedBody>
    </Screen>
  );
}

export function PostEditorScreen({ route }) {
  const { t } = useTranslation('feed');
  const query = usePost(route.params.postId);
  if (query.data) return <Editor post={query.data} />;
  return (
    <Screen title={t('composer.editTitle')}>
      <ScrollBody>
        <QueryStatus query={query} />
      </ScrollBody>
    </Screen>
  );
}
