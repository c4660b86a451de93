import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useNameOf } from '../../components/moderation/MemberFile';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useConsoleList } from '../../hooks/moderation/useConsole';
import { formatDate, formatTime } from '../../utils/time';

function Entry({ entry: { action, detail, reason, moderator, member, createdAt } }) {
  const { t } = useTranslation('moderation');
  const nameOf = useNameOf();
  const facts = [
    member && nameOf(member),
    detail.targetType && t(`targets.${detail.targetType}`),
    detail.plan && t(`plans.${detail.plan}`),
    action === 'member_suspended' && (detail.days ? t('days', { count: detail.days }) : t('openEnded')),
  ].filter(Boolean);
  return (
    <Card role="article" gap="xs">
      <AppText variant="name">{t([`audit.actions.${action}`, 'audit.actions.other'], { action })}</AppText>
      {facts.length > 0 && (
        <AppText variant="strong" tone="accentText">
          {facts.join(' · ')}
        </AppText>
      )}
      {reason !== '' && (
        <AppText tone="muted" selectable>
          {reason}
        </AppText>
      )}
      <AppText variant="caption" tone="faint">
        {t('audit.by', { name: nameOf(moderator), date: formatDate(createdAt), time: formatTime(createdAt) })}
      </AppText>
    </Card>
  );
}

export function AuditLogScreen({ route }) {
  const { t } = useTranslation('moderation');
  const query = useConsoleList('audit', { memberId: route.params?.memberId });
  return (
    <Screen title={t('tools.AuditLog')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <Entry entry={item} />}
        empty={{ icon: 'receipt-outline', body: t('audit.empty') }}
      />
    </Screen>
  );
}
