import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSubject } from '../../../hooks/chat/useOpenSubject';
import { useRequestActions } from '../../../hooks/chat/useRequestActions';
import { useBlock } from '../../../hooks/people/useBlock';
import { useGoBack } from '../../../hooks/useGoBack';
import { nameConversation } from '../../../utils/chat';
import { MenuSheet } from '../../MenuSheet';
import { ReportSheet } from '../../moderation/ReportSheet';
import { RoundButton } from '../../RoundButton';

export function ThreadMenu({ conversation }) {
  const { t } = useTranslation('chat');
  const { end, setMuted } = useRequestActions();
  const open = useOpenSubject(conversation);
  const block = useBlock();
  const goBack = useGoBack();
  const [sheet, setSheet] = useState(null);
  const { member, muted, state } = conversation;
  const close = () => setSheet(null);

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
    member && { icon: 'flag-outline', label: t('common:report'), destructive: true, onPress: () => setSheet('report') },
    member && {
      icon: 'ban-outline',
      label: t('common:block'),
      destructive: true,
      onPress: async () => (await block(member)) && goBack(),
    },
  ];

  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label={t('thread.options')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && <MenuSheet title={nameConversation(conversation)} actions={actions} onClose={close} />}
      {sheet === 'report' && (
        <ReportSheet
          targetType="user"
          targetId={member.id}
          member={member}
          onClose={close}
          onReported={({ alsoBlock }) => alsoBlock && goBack()}
        />
      )}
    </>
  );
}
