import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { MemberName } from '../../components/MemberName';
import { ActionButtons } from '../../components/moderation/ActionButtons';
import { memberActions } from '../../components/moderation/actions';
import { ActionSheet } from '../../components/moderation/ActionSheet';
import { HistoryTags, useNameOf } from '../../components/moderation/MemberFile';
import { SanctionCard } from '../../components/moderation/SanctionCard';
import { PagedList } from '../../components/PagedList';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Row, Stack } from '../../components/Stack';
import { refreshConsole, useConsoleList, useMemberRecord } from '../../hooks/moderation/useConsole';
import { formatDate } from '../../utils/time';

function Summary({ member, children }) {
  const { t } = useTranslation('moderation');
  const { username, accountType, age, joinedAt, bio, membership, filed } = member;
  return (
    <Card>
      <Row gap="md">
        <Avatar member={member} size={72} />
        <Stack grow gap="none">
          <MemberName lines={3} variant="section" member={{ ...member, displayName: useNameOf()(member) }} />
          {joinedAt && (
            <>
              <AppText tone="faint">{`@${username}`}</AppText>
              <AppText tone="faint">{t('record.facts', { type: t(`accountTypes.${accountType}`), age })}</AppText>
            </>
          )}
        </Stack>
      </Row>
      <HistoryTags member={member} />
      {bio !== '' && <AppText selectable>{bio}</AppText>}
      <Stack gap="none">
        {joinedAt && <AppText tone="muted">{t('record.joined', { date: formatDate(joinedAt) })}</AppText>}
        <AppText tone="muted">
          {t(`record.membership.${membership.state}`, { plan: membership.plan && t(`plans.${membership.plan}`) })}
        </AppText>
        <AppText tone="muted">{t('record.filed', { count: filed.reports, dismissed: filed.dismissed })}</AppText>
      </Stack>
      {children}
    </Card>
  );
}

function Record({ member, navigation }) {
  const { t } = useTranslation('moderation');
  const sanctions = useConsoleList(`members/${member.id}/sanctions`);
  const [chosen, setChosen] = useState(null);
  const { main, account } = memberActions(member);
  const open = (screen) => () => navigation.push(screen, { memberId: member.id });

  const header = (
    <>
      <Summary member={member}>
        <ActionButtons actions={main} onChoose={setChosen} />
      </Summary>
      <Card title={t('record.account')} gap="xs">
        {account.map((action) => (
          <ListRow
            key={action.name}
            icon={action.icon}
            label={t(`actions.${action.name}.label`)}
            onPress={() => setChosen(action)}
          />
        ))}
      </Card>
      <Card title={t('record.history')} gap="xs">
        <ListRow icon="archive-outline" label={t('tools.DecidedReports')} onPress={open('DecidedReports')} />
        <ListRow icon="receipt-outline" label={t('tools.AuditLog')} onPress={open('AuditLog')} />
      </Card>
    </>
  );
  return (
    <>
      <PagedList
        query={sanctions}
        header={header}
        renderItem={({ item }) => <SanctionCard sanction={item} />}
        onRefresh={refreshConsole}
      />
      {chosen && <ActionSheet action={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

export function MemberRecordScreen({ route, navigation }) {
  const { t } = useTranslation('moderation');
  const query = useMemberRecord(route.params.memberId);
  return (
    <Screen title={t('record.title')}>
      {query.data ? (
        <Record member={query.data} navigation={navigation} />
      ) : (
        <ScrollBody>
          <QueryStatus query={query} />
        </ScrollBody>
      )}
    </Screen>
  );
}
