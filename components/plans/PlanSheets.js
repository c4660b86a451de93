import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlanActions } from '../../hooks/plans/usePlanActions';
import { isOver } from '../../rules/plans';
import { AppText } from '../AppText';
import { ShareToChatSheet } from '../chat/ShareToChatSheet';
import { MenuSheet } from '../MenuSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { CancelSheet } from './CancelSheet';
import { ConcernSheet } from './ConcernSheet';
import { InviteSheet } from './InviteSheet';
import { JoinSheet } from './JoinSheet';
import { RepeatSheet } from './RepeatSheet';

/** Whichever of a plan's sheets `name` names. `open(null)` closes it. */
export function PlanSheets({ plan, name, open }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const { leave } = usePlanActions(plan);
  const hosts = plan.myStatus === 'host';
  const isComing = !isOver(plan, new Date());
  const props = { plan, onClose: () => open(null) };
  const row = (icon, label, onPress, more) => ({ icon, label: t(label), onPress, ...more });
  const destructive = { destructive: true };

  // A reported plan is hidden from its reporter, who could then no longer reach Leave.
  const offerToLeave = ({ alsoBlock }) => !alsoBlock && isComing && plan.myStatus !== 'none' && leave('reported');

  const share = [
    row('newspaper-outline', 'menu.shareToFeed', () => navigation.navigate('Composer', { planId: plan.id })),
    row('chatbubble-outline', 'menu.shareToChat', () => open('chat')),
  ];
  const more = [
    hosts && isComing && row('create-outline', 'menu.edit', () => navigation.navigate('PlanForm', { planId: plan.id })),
    hosts && row('repeat-outline', 'menu.repeat', () => open('repeat')),
    hosts && isComing && plan.hosts.length > 1 && row('exit-outline', 'leave.host', () => leave()),
    hosts && isComing && row('close-circle-outline', 'menu.cancel', () => open('cancel'), destructive),
    !isComing && plan.myStatus === 'going' && row('exit-outline', 'leave.over', () => leave('over')),
    !hosts && row('flag-outline', 'menu.report', () => open('report'), destructive),
  ];

  const sheets = {
    share: (
      <MenuSheet title={t('menu.share')} actions={share} {...props}>
        <AppText tone="muted">{t('menu.shareHint')}</AppText>
      </MenuSheet>
    ),
    more: <MenuSheet title={t('menu.title')} actions={more} {...props} />,
    join: <JoinSheet {...props} />,
    invite: <InviteSheet {...props} />,
    cohost: <InviteSheet role="cohost" {...props} />,
    repeat: <RepeatSheet {...props} />,
    cancel: <CancelSheet {...props} />,
    concern: <ConcernSheet {...props} />,
    chat: <ShareToChatSheet planId={plan.id} onClose={props.onClose} />,
    report: (
      <ReportSheet
        targetType="plan"
        targetId={plan.id}
        member={plan.host}
        onClose={props.onClose}
        onReported={offerToLeave}
      />
    ),
  };
  return sheets[name] ?? null;
}
