import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useConversations } from '../../hooks/chat/useChatLists';
import { useSharePlan } from '../../hooks/chat/useSharePlan';
import { nameConversation } from '../../utils/chat';
import { Icon } from '../Icon';
import { PagedList } from '../PagedList';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { Touchable } from '../Touchable';
import { ConversationAvatar } from './ConversationAvatar';
import { ConversationName } from './ConversationName';

/** Sends a plan's card to one of the member's open conversations. */
export function ShareToChatSheet({ planId, onClose }) {
  const { t } = useTranslation('chat');
  const conversations = useConversations();
  const share = useSharePlan(planId);

  const renderItem = ({ item }) => (
    <Touchable
      label={t('share.send', { name: nameConversation(item) })}
      onPress={() => {
        share(item);
        onClose();
      }}
      style={styles.row}
    >
      <ConversationAvatar conversation={item} size={48} />
      <Stack grow>
        <ConversationName conversation={item} />
      </Stack>
      <Icon name="paper-plane-outline" tone="accentText" />
    </Touchable>
  );

  return (
    <Sheet tall title={t('share.title')} onClose={onClose}>
      <PagedList
        query={conversations}
        items={conversations.items.filter(({ id, state }) => state === 'open' && id !== planId)}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
