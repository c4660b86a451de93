import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestActions } from '../../../hooks/chat/useRequestActions';
import { useGoBack } from '../../../hooks/useGoBack';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { PinnedBar } from '../../PinnedBar';
import { Row } from '../../Stack';
import { ChatRequestSheet } from '../ChatRequestSheet';

function reasonFor(conversation) {
  if (!conversation) return 'gone';
  return conversation.kind === 'direct' && !conversation.member ? 'deleted' : conversation.state;
}

/** Stands in for the input when nothing can be sent: it says why, and offers the way on. */
export function LockedBar({ conversation }) {
  const { t } = useTranslation('chat');
  const { accept, decline, withdraw, busy } = useRequestActions();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  const reason = reasonFor(conversation);
  const { member, requestId } = conversation ?? {};
  const calm = { small: true, kind: 'secondary', disabled: busy };

  return (
    <PinnedBar>
      <Banner icon="lock-closed-outline" body={t(`locked.${reason}`, { name: member?.displayName })} />
      {reason === 'invited' && (
        <Row>
          <Button grow {...calm} label={t('decline')} onPress={() => decline(requestId, goBack)} />
          <Button grow {...calm} kind="primary" label={t('accept')} onPress={() => accept(requestId)} />
        </Row>
      )}
      {reason === 'requested' && (
        <Button {...calm} kind="quiet" label={t('withdraw.action')} onPress={() => withdraw(requestId, member)} />
      )}
      {reason === 'ended' && <Button {...calm} label={t('contact.chat.none')} onPress={() => setAsking(true)} />}
      {asking && member && <ChatRequestSheet member={member} onClose={() => setAsking(false)} />}
    </PinnedBar>
  );
}
