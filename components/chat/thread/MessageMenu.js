import { useTranslation } from 'react-i18next';

import { radius, size } from '../../../constants/theme';
import { useMessageActions } from '../../../hooks/chat/useMessageActions';
import { themedStyles } from '../../../hooks/useTheme';
import { MESSAGE_REACTIONS } from '../../../rules/chat';
import { quoteOf, REACTION_EMOJI } from '../../../utils/chat';
import { AppText } from '../../AppText';
import { MenuSheet } from '../../MenuSheet';
import { Row } from '../../Stack';
import { Touchable } from '../../Touchable';
import { Quote } from './Quote';

function ReactionPicker({ chosen, onChoose }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.picker}>
      {MESSAGE_REACTIONS.map((kind) => (
        <Touchable
          haptic
          key={kind}
          role="checkbox"
          label={t(`reactions.${kind}`)}
          aria-checked={kind === chosen}
          onPress={() => onChoose(kind)}
          style={[styles.reaction, kind === chosen && styles.chosen]}
        >
          <AppText variant="tabTitle" maxFontSizeMultiplier={1.2}>
            {REACTION_EMOJI[kind]}
          </AppText>
        </Touchable>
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

const useStyles = themedStyles(({ colors }) => ({
  picker: { justifyContent: 'space-between' },
  reaction: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  chosen: { backgroundColor: colors.accent },
}));
