import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, space } from '../../constants/theme';
import { useRequestActions } from '../../hooks/chat/useRequestActions';
import { useBlock } from '../../hooks/people/useBlock';
import { useOverlays } from '../../hooks/useOverlays';
import { themedStyles } from '../../hooks/useTheme';
import { describeMember } from '../../utils/members';
import { formatAge, formatMonth } from '../../utils/time';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { MemberRow } from '../MemberRow';
import { ReportSheet } from '../moderation/ReportSheet';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';

function useActionButton({ kind, member }) {
  const { t } = useTranslation('chat');
  return (action, onPress) => ({
    small: true,
    label: action,
    spokenLabel: t('request.spoken', { action, kind: t(`request.kinds.${kind}`), name: member.displayName }),
    onPress,
  });
}

function AboutSender({ member }) {
  const { t } = useTranslation('chat');
  const facts = [
    t('request.memberSince', { month: formatMonth(member.memberSince) }),
    member.mutualFriends > 0 && t('request.mutualFriends', { count: member.mutualFriends }),
  ];
  return (
    <Stack gap="xs">
      {member.bio !== '' && (
        <AppText tone="muted" numberOfLines={4}>
          {member.bio}
        </AppText>
      )}
      <AppText variant="caption" tone="faint">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
    </Stack>
  );
}

function Answers({ request }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const { accept, decline, busy } = useRequestActions();
  const block = useBlock();
  const action = useActionButton(request);
  const [reporting, setReporting] = useState(false);
  const { id, member, conversationId } = request;

  const welcome = () =>
    conversationId
      ? navigation.navigate('Conversation', { conversationId })
      : showToast(t('request.nowFriends', { name: member.displayName }));

  return (
    <Stack gap="xs">
      <Row>
        <Button grow kind="secondary" disabled={busy} {...action(t('decline'), () => decline(id))} />
        <Button grow disabled={busy} {...action(t('accept'), () => accept(id, welcome))} />
      </Row>
      <Row>
        <Button grow kind="quiet" icon="ban-outline" {...action(t('common:block'), () => block(member))} />
        <Button grow kind="quiet" icon="flag-outline" {...action(t('common:report'), () => setReporting(true))} />
      </Row>
      {reporting && (
        <ReportSheet targetType="request" targetId={id} member={member} onClose={() => setReporting(false)} />
      )}
    </Stack>
  );
}

function Waiting({ request }) {
  const { t } = useTranslation('chat');
  const { withdraw, busy } = useRequestActions();
  const action = useActionButton(request);
  return (
    <Row>
      <Stack grow>
        <AppText tone="faint">{t('request.waiting')}</AppText>
      </Stack>
      <Button
        kind="secondary"
        busy={busy}
        {...action(t('withdraw.action'), () => withdraw(request.id, request.member))}
      />
    </Row>
  );
}

/** A waiting request, with enough about its sender to decide. */
export function RequestCard({ request }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { kind, member, firstMessage, createdAt } = request;
  const received = request.box === 'in';

  return (
    <Card style={received && styles.received}>
      <Row wrap style={styles.top}>
        <Tag icon={kind === 'chat' ? 'chatbubble' : 'person-add'} label={t(`request.kinds.${kind}`)} />
        <AppText variant="caption" tone="faint">
          {formatAge(createdAt)}
        </AppText>
      </Row>
      <MemberRow member={member} avatarSize={56} detail={describeMember(member)} />
      {received && <AboutSender member={member} />}
      {Boolean(firstMessage) && (
        <AppText variant="reading" style={styles.firstMessage}>
          {firstMessage}
        </AppText>
      )}
      {received ? <Answers request={request} /> : <Waiting request={request} />}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  top: { justifyContent: 'space-between' },
  received: { paddingBottom: space.xs },
  firstMessage: { padding: space.md, borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.well },
}));
