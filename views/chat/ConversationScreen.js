import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ComposerBar } from '../../components/chat/thread/ComposerBar';
import { LockedBar } from '../../components/chat/thread/LockedBar';
import { MessageList } from '../../components/chat/thread/MessageList';
import { ThreadMenu } from '../../components/chat/thread/ThreadMenu';
import { ThreadTitle } from '../../components/chat/thread/ThreadTitle';
import { EmptyCard } from '../../components/EmptyCard';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { space } from '../../constants/theme';
import { useStandingMessage, useThread } from '../../hooks/chat/useThread';
import { quoteOf } from '../../utils/chat';

function Conversation({ conversationId }) {
  const { t } = useTranslation('chat');
  const thread = useThread(conversationId);
  const [repliedId, setRepliedId] = useState(null);
  const replied = useStandingMessage(conversationId, repliedId);
  // The keyboard covers the home bar, so the room kept for that is given back.
  const keyboardOffset = -Math.max(useSafeAreaInsets().bottom - space.md, 0);

  const { conversation, showsList, gone } = thread;
  const writable = conversation?.state === 'open';

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.fill}>
      <Screen
        title={conversation ? <ThreadTitle conversation={conversation} /> : t('thread.title')}
        actions={conversation && <ThreadMenu conversation={conversation} />}
      >
        {showsList ? (
          <MessageList thread={thread} onReply={setRepliedId} />
        ) : (
          <ScrollBody>
            {gone ? (
              <EmptyCard icon="leaf-outline" title={t('gone.title')} body={t('locked.gone')} />
            ) : (
              <QueryStatus query={thread} />
            )}
          </ScrollBody>
        )}
        {writable && (
          <ComposerBar
            conversationId={conversationId}
            replyTo={replied && quoteOf(replied)}
            onReplied={() => setRepliedId(null)}
          />
        )}
        {!writable && (conversation || (gone && showsList)) && <LockedBar conversation={conversation} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** A notice can swap the conversation under this screen, and nothing half-written may carry over. */
export function ConversationScreen({ route: { params } }) {
  return <Conversation key={params.conversationId} conversationId={params.conversationId} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
