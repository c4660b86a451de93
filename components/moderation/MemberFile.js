import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { describeMember } from '../../utils/members';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { MemberRow } from '../MemberRow';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';

const HISTORY_KINDS = { suspensions: 'danger', warnings: 'warning', upheld: 'warning', reports: 'neutral' };

/** What to call someone who may have no profile yet, or none any more. */
export function useNameOf() {
  const { t } = useTranslation('moderation');
  return (member) =>
    member?.displayName ?? t(member && member.status !== 'deleted' ? 'member.noProfile' : 'deletedMember');
}

export function HistoryTags({ member: { status, history } }) {
  const { t } = useTranslation('moderation');
  const counted = Object.entries(HISTORY_KINDS).filter(([name]) => history[name] > 0);
  return (
    <Row wrap gap="xs">
      {status !== 'active' && <Tag kind="danger" label={t(`member.statuses.${status}`)} />}
      {counted.map(([name, kind]) => (
        <Tag key={name} kind={kind} label={t(`member.history.${name}`, { count: history[name] })} />
      ))}
      {counted.length === 0 && <Tag kind="success" label={t('member.history.clean')} />}
    </Row>
  );
}

/** A member with their history, leading to their record. `since` is when their item began to wait. */
export function MemberFile({ member, since }) {
  const navigation = useNavigation();
  const displayName = useNameOf()(member);
  const isViewer = useAccount()?.id === member.id;
  const detail = member.username && describeMember(member);
  const open = () =>
    isViewer ? navigation.navigate('MyProfile') : navigation.push('MemberRecord', { memberId: member.id });
  return (
    <Stack gap="sm">
      <MemberRow member={{ ...member, displayName }} detail={detail} onPress={open}>
        {since && <Age since={since} />}
      </MemberRow>
      <HistoryTags member={member} />
    </Stack>
  );
}

export const Age = ({ since }) => (
  <AppText variant="caption" tone="faint">
    {formatAge(since)}
  </AppText>
);
