import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, size, space } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { nameOf, summariseMessage, summariseQuote } from '../../../utils/chat';
import { formatTime } from '../../../utils/time';
import { AppText } from '../../AppText';
import { Row } from '../../Stack';
import { Touchable } from '../../Touchable';
import { Quote } from './Quote';
import { Stamp } from './Stamp';

/** A message's words. With `onMenu`, pressing it opens what can be done with it. */
export function Bubble({ row: { message, mine, status, startsRun }, onMenu }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { replyTo, deleted } = message;
  const words = summariseMessage(message);
  const filled = mine && !deleted && status !== 'failed';
  const ink = filled ? 'onAccent' : message.text ? 'text' : 'faint';

  const spoken = [
    t('list.from', { name: mine ? t('you') : nameOf(message.sender), text: words }),
    replyTo && t('message.inReplyTo', { text: summariseQuote(replyTo) }),
    message.id && formatTime(message.createdAt),
    status && !deleted && t(`message.status.${status}`),
  ];
  const Frame = onMenu ? Touchable : View;
  return (
    <Frame
      {...(onMenu && { label: spoken.filter(Boolean).join(', '), onPress: onMenu, onLongPress: onMenu })}
      style={[styles.bubble, filled && styles.filled, startsRun && (mine ? styles.firstMine : styles.firstTheirs)]}
    >
      {replyTo && <Quote quote={replyTo} style={styles.quote} />}
      <Row wrap gap="none" style={styles.line}>
        <AppText variant="reading" tone={ink} style={[styles.words, !message.text && styles.note]}>
          {words}
        </AppText>
        <Stamp message={message} status={deleted ? null : status} tone={filled ? 'onAccent' : 'faint'} />
      </Row>
    </Frame>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  firstMine: { borderTopRightRadius: 6 },
  firstTheirs: { borderTopLeftRadius: 6 },
  quote: { marginTop: 2, marginBottom: 6, marginHorizontal: -space.xs },
  line: { alignItems: 'flex-end' },
  words: { flexShrink: 1, minWidth: 0 },
  note: { fontStyle: 'italic' },
}));
