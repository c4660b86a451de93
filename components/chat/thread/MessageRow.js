import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { size, space } from '../../../constants/theme';
import { useMessageActions } from '../../../hooks/chat/useMessageActions';
import { useErrorText } from '../../../hooks/useErrorText';
import { themedStyles } from '../../../hooks/useTheme';
import { formatDay, nameOf } from '../../../utils/chat';
import { AppText } from '../../AppText';
import { Avatar } from '../../Avatar';
import { Button } from '../../Button';
import { MemberName } from '../../MemberName';
import { Row, Stack } from '../../Stack';
import { Touchable } from '../../Touchable';
import { Attachment, hasAttachment } from './Attachment';
import { Bubble } from './Bubble';
import { Reactions } from './Reactions';

function Divider({ label, bright }) {
  const styles = useStyles();
  const line = <View style={[styles.line, bright && styles.brightLine]} />;
  return (
    <Row gap="md" style={styles.divider}>
      {line}
      <AppText variant="tag" tone={bright ? 'accentText' : 'faint'}>
        {label}
      </AppText>
      {line}
    </Row>
  );
}

function Sender({ sender }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('Member', { memberId: sender.id });
  return (
    <Touchable role="link" label={nameOf(sender)} disabled={!sender} onPress={openProfile} style={styles.sender}>
      <Avatar member={sender} size={28} />
      <MemberName member={sender} variant="strong" tone="muted" />
    </Touchable>
  );
}

function Failure({ message }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { translateSentence } = useErrorText();
  const { retry, discard } = useMessageActions();
  const { code, message: sentence } = message.failure;
  const told = sentence ? translateSentence(sentence) : t('common:errors.internal');
  return (
    <>
      <AppText role="alert" tone="danger" style={styles.reason}>
        {t('message.failed', { reason: code === 'not_found' ? t('locked.gone') : told })}
      </AppText>
      <Row>
        <Button small kind="dangerSoft" label={t('common:delete')} onPress={() => discard(message)} />
        <Button small kind="secondary" icon="refresh" label={t('common:retry')} onPress={() => retry(message)} />
      </Row>
    </>
  );
}

/** A row from `layOutRows`. In a group, `named` puts the sender above each run of messages. */
export function MessageRow({ row, named, onMenu }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { message, mine, startsRun } = row;
  const attached = hasAttachment(message);
  const showsSender = named && !mine && startsRun;
  // A deleted message can still be reported by those it reached.
  const openMenu = mine && message.deleted ? undefined : () => onMenu(row.key);

  return (
    <View testID="message" style={styles.row}>
      {row.startsDay && <Divider label={formatDay(message.createdAt)} />}
      {row.startsNew && <Divider bright label={t('thread.new')} />}
      {showsSender && <Sender sender={message.sender} />}
      <Stack gap="xs" style={[mine ? styles.mine : styles.theirs, startsRun && !showsSender && styles.apart]}>
        {attached && <Attachment row={row} onMenu={openMenu} />}
        {(Boolean(message.text) || !attached) && <Bubble row={row} onMenu={openMenu} />}
        {message.reactions.length > 0 && <Reactions message={message} />}
        {message.failure && <Failure message={message} />}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingHorizontal: space.md, paddingTop: 3 },
  mine: { alignItems: 'flex-end', marginLeft: '12%' },
  theirs: { alignItems: 'flex-start', marginRight: '12%' },
  apart: { marginTop: space.sm },
  sender: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  divider: { paddingTop: space.lg, paddingBottom: space.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  brightLine: { backgroundColor: colors.accentText },
  reason: { textAlign: 'right' },
}));
