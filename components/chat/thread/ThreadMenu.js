import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSubject } from '../../../hooks/chat/useOpenSubject';
import { useRequestActions } from '../../../hooks/chat/useRequestActions';
import { nameConversation } from '../../../utils/chat';
import { MemberSafetyMenu } from '../../people/MemberSafetyMenu';

export const ThreadMenu = memo(function ThreadMenu({ conversation }) {
  const { t } = useTranslation('chat');
  const { end, setMuted } = useRequestActions();
  const open = useOpenSubject(conversation);
  const { member, muted, state } = conversation;

  const actions = [
    open && {
      icon: member ? 'person-outline' : 'sunny-outline',
      label: t(member ? 'thread.profile' : 'thread.plan'),
      onPress: open,
    },
    {
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      label: t(muted ? 'thread.unmute' : 'thread.mute'),
      onPress: () => setMuted(conversation, !muted),
    },
    member && state === 'open' && { icon: 'exit-outline', label: t('end.action'), onPress: () => end(conversation) },
  ];

  return (
    <MemberSafetyMenu
      member={member}
      title={nameConversation(conversation)}
      label={t('thread.options')}
      actions={actions}
    />
  );
});
