import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommentDraft } from '../../hooks/feed/useComments';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { RoundButton } from '../RoundButton';
import { SendRow } from '../SendRow';
import { Row, Stack } from '../Stack';

export function CommentInput({ postId, replyingTo, onCancelReply, onSent }) {
  const { t } = useTranslation('feed');
  const input = useRef(null);
  const { text, type, error, send, sending } = useCommentDraft(postId, replyingTo?.id, onSent);
  useEffect(() => {
    if (replyingTo) input.current.focus();
  }, [replyingTo]);

  return (
    <Field error={error}>
      {replyingTo && (
        <Row>
          <Stack grow>
            <AppText variant="strong" tone="accentText" numberOfLines={1}>
              {t('comments.replyingTo', { name: replyingTo.author.displayName })}
            </AppText>
          </Stack>
          <RoundButton kind="plain" icon="close" label={t('comments.cancelReply')} onPress={onCancelReply} />
        </Row>
      )}
      <SendRow
        ref={input}
        label={t('comments.input')}
        value={text}
        onChangeText={type}
        sendLabel={t('comments.send')}
        canSend={!sending && text.trim() !== ''}
        onSend={send}
      />
    </Field>
  );
}
