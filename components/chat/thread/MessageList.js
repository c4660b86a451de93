import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { size, space } from '../../../constants/theme';
import { useThreadRows } from '../../../hooks/chat/useThreadRows';
import { useThreadScroll } from '../../../hooks/chat/useThreadScroll';
import { themedStyles } from '../../../hooks/useTheme';
import { AppText } from '../../AppText';
import { Button } from '../../Button';
import { EmptyCard } from '../../EmptyCard';
import { ReportSheet } from '../../moderation/ReportSheet';
import { RoundButton } from '../../RoundButton';
import { Spinner } from '../../Spinner';
import { hasAttachment } from './Attachment';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

const FOLLOWS_THE_LATEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.15,
  animateAutoScrollToBottom: false,
};
const keyOf = (row) => row.key;
const typeOf = (row) => (hasAttachment(row.message) ? 'attachment' : 'words');

/** One height whatever it shows, so that reaching the start moves nothing. */
function Beginning({ thread: { conversation, hasOlder, olderFailed, loadOlder, error } }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const stuck = olderFailed || Boolean(error);
  return (
    <View style={styles.beginning}>
      {conversation && hasOlder && stuck && (
        <Button small kind="secondary" label={t('thread.older')} onPress={loadOlder} />
      )}
      {conversation && hasOlder && !stuck && <Spinner />}
      {conversation && !hasOlder && (
        <AppText centred variant="caption" tone="faint">
          {t(`thread.start.${conversation.kind}`)}
        </AppText>
      )}
    </View>
  );
}

function Quiet() {
  const { t } = useTranslation('chat');
  return (
    <View style={useStyles().quiet}>
      <EmptyCard icon="chatbubbles-outline" body={t('thread.quiet')} />
    </View>
  );
}

function Foot() {
  return <View style={useStyles().foot} />;
}

export function MessageList({ thread, onReply }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const list = useRef(null);
  const rows = useThreadRows(thread);
  const scroll = useThreadScroll(thread, rows, list);
  const [menuKey, setMenuKey] = useState(null);
  const [reported, setReported] = useState(null);

  const { conversation } = thread;
  const named = conversation?.kind !== 'direct';
  const renderItem = useCallback(({ item }) => <MessageRow row={item} named={named} onMenu={setMenuKey} />, [named]);
  const beginning = useMemo(() => <Beginning thread={thread} />, [thread]);
  const chosen = rows.find(({ key }) => key === menuKey);
  const originalId = chosen?.message.replyTo?.id;
  const holdsOriginal = originalId && rows.some(({ message }) => message.id === originalId);

  return (
    <View style={styles.column} onLayout={scroll.onFrameLayout}>
      <FlashList
        ref={list}
        testID="messages"
        data={rows}
        // Day names are redrawn after midnight.
        extraData={new Date().toDateString()}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        maintainVisibleContentPosition={FOLLOWS_THE_LATEST}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={0.75}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={beginning}
        ListEmptyComponent={conversation?.state === 'open' ? Quiet : null}
        ListFooterComponent={Foot}
        {...scroll.listProps}
      />
      {scroll.away && (
        <RoundButton
          icon="chevron-down"
          label={t('thread.latest')}
          count={scroll.unreadBelow}
          onPress={scroll.toLatest}
          style={styles.latest}
        />
      )}
      {chosen && (
        <MessageMenu
          row={chosen}
          writable={conversation?.state === 'open'}
          onReply={onReply}
          onOriginal={holdsOriginal && (() => scroll.toMessage(originalId))}
          onReport={setReported}
          onClose={() => setMenuKey(null)}
        />
      )}
      {reported && (
        <ReportSheet
          targetType="message"
          targetId={reported.id}
          member={reported.sender}
          onClose={() => setReported(null)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  beginning: { minHeight: 80, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xxl },
  quiet: { paddingHorizontal: space.gutter },
  foot: { height: space.md },
  latest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
}));
