import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useUnsentPost } from '../../hooks/feed/useOutbox';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { LocalPreview } from '../media/LocalPreview';
import { Spinner } from '../Spinner';
import { Row, Stack } from '../Stack';

/** A post in the outbox: being sent, waiting, or refused. */
export function UnsentPost({ item }) {
  const { t } = useTranslation('feed');
  const { progress, retry, remove } = useUnsentPost(item);
  const { draft, failure } = item;
  const sending = progress !== null;
  const [first] = draft.media;
  const summary =
    draft.text.trim() || t(draft.repostOfId ? 'outbox.repost' : draft.isStory ? 'post.story' : 'outbox.post');

  let status = t('outbox.waiting');
  if (failure) status = t('outbox.failed', { reason: failure });
  else if (sending)
    status = first ? t('outbox.uploading', { percent: Math.round(progress * 100) }) : t('outbox.sending');

  return (
    <Card>
      <Row gap="md">
        {first && !draft.nudity && <LocalPreview local={first.local} style={styles.thumb} />}
        <Stack grow gap="xs">
          <AppText variant="reading" selectable numberOfLines={failure ? undefined : 2}>
            {summary}
          </AppText>
          <AppText role="status" variant="strong" tone={failure ? 'danger' : 'faint'}>
            {status}
          </AppText>
        </Stack>
        {sending ? (
          <Spinner />
        ) : (
          <Icon name={failure ? 'alert-circle' : 'time-outline'} tone={failure ? 'danger' : 'faint'} />
        )}
      </Row>
      <Row>
        <Button small grow kind="secondary" label={t('retry')} disabled={sending} onPress={retry} />
        <Button small grow kind="dangerSoft" label={t('delete')} onPress={remove} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ thumb: { width: 56, height: 56, borderRadius: radius.sm } });
