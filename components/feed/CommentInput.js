import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useCommentDraft } from '../../hooks/feed/useComments';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { RoundButton } from '../RoundButton';
import { Row, Stack } from '../Stack';
import { useInputStyles } from '../TextField';

export function CommentInput({ postId, replyingTo, onCancelReply, onSent }) {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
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
      <Row>
        <TextInput
          ref={input}
          multiline
          aria-label={t('comments.input')}
          placeholder={t('comments.input')}
          placeholderTextColor={colors.faint}
          value={text}
          onChangeText={type}
          style={[inputStyles.input, styles.input]}
        />
        <RoundButton
          kind="solid"
          icon="arrow-up"
          label={t('comments.send')}
          disabled={sending || !text.trim()}
          onPress={send}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0, maxHeight: 120 } });
