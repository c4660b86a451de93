import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { useAccount } from '../../hooks/useAccount';
import { isOver } from '../../rules/plans';
import { Button } from '../Button';
import { Card } from '../Card';
import { MemberRow } from '../MemberRow';
import { RoundButton } from '../RoundButton';

export function HostList({ plan, onInvite }) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  const leads = useAccount().id === plan.hostId && !isOver(plan, new Date());
  if (plan.hosts.length === 0) return null;
  return (
    <Card title={t('hosts.title')}>
      {plan.hosts.map((host) => (
        <MemberRow
          key={host.id}
          member={host}
          avatarSize={44}
          detail={t(host.id === plan.hostId ? 'hosts.lead' : 'hosts.cohost')}
        >
          {leads && host.id !== plan.hostId && (
            <RoundButton
              kind="plain"
              icon="person-remove-outline"
              label={t('hosts.remove', { name: host.displayName })}
              onPress={() => actions.removeCohost(host)}
            />
          )}
        </MemberRow>
      ))}
      {leads && <Button small kind="secondary" icon="add" label={t('hosts.add')} onPress={onInvite} />}
    </Card>
  );
}
