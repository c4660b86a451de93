import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMessageActions } from '../../../hooks/chat/useMessageActions';
import { MESSAGE_REACTIONS } from '../../../rules/chat';
import { quoteOf, REACTION_EMOJI } from '../../../utils/chat';
import { EmojiButton } from '../../EmojiButton';
import { MenuSheet } from '../../MenuSheet';
import { Row } from '../../Stack';
import { Quote } from './Quote';

function ReactionPicker({ chosen, onChoose }) {
  const { t } = useTranslation('chat');
  return (
    <Row gap="none" style={styles.picker}>
      {MESSAGE_REACTIONS.map((kind) => (
        <EmojiButton
          key={kind}
          role="checkbox"
          emoji={REACTION_EMOJI[kind]}
          label={t(`reactions.${kind}`)}
          chosen={kind === chosen}
          aria-checked={kind === chosen}
          onPress={() => onChoose(kind)}
        />
      ))}
    </Row>
  );
}

/** What can be done with one message. `onOriginal` is given when the message that it answers is loaded. */
export function MessageMenu({ row: { message, mine }, writable, onReply, onOriginal, onReport, onClose }) {
  const { t } = useTranslation('chat');
  const { react, copy, discard, deleteForEveryone } = useMessageActions();
  const sent = Boolean(message.id);
  const answerable = sent && writable && !message.deleted;
  const removal = { icon: 'trash-outline', destructive: true };

  const actions = [
    answerable && { icon: 'arrow-undo-outline', label: t('message.reply'), onPress: () => onReply(message.id) },
    onOriginal && { icon: 'arrow-up-outline', label: t('message.original'), onPress: onOriginal },
    message.text && { icon: 'copy-outline', label: t('message.copy'), onPress: () => copy(message) },
    !sent && { ...removal, label: t('message.cancel'), onPress: () => discard(message) },
    mine && sent && { ...removal, label: t('message.delete'), onPress: () => deleteForEveryone(message) },
    !mine && { icon: 'flag-outline', label: t('common:report'), destructive: true, onPress: () => onReport(message) },
  ];

  function choose(kind) {
    onClose();
    react(message, kind);
  }

  return (
    <MenuSheet title={t('message.title')} actions={actions} onClose={onClose}>
      <Quote quote={quoteOf(message)} />
      {answerable && <ReactionPicker chosen={message.myReaction} onChoose={choose} />}
    </MenuSheet>
  );
}

const styles = StyleSheet.create({ picker: { justifyContent: 'space-between' } });
