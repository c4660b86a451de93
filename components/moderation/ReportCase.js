import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Row, Stack } from '../Stack';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { Evidence } from './Evidence';
import { Age, MemberFile, useNameOf } from './MemberFile';

function Report({ report: { reason, note, reporter, snapshot } }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const from = t('case.from', { name: useNameOf()(reporter) });
  const viewerId = useAccount()?.id;
  const hasRecord = reporter && reporter.status !== 'deleted' && reporter.id !== viewerId;
  const link = { role: 'link', onPress: () => navigation.push('MemberRecord', { memberId: reporter.id }) };
  const Frame = hasRecord ? Touchable : View;
  return (
    <Stack gap="xs">
      <Frame style={styles.report} {...(hasRecord && link)}>
        <Icon name="flag" size={18} tone={reason === 'minor' ? 'danger' : 'warning'} />
        <Stack grow gap="none">
          <AppText variant="strong">{t(`reasons.${reason}`)}</AppText>
          <AppText variant="caption" tone="faint" numberOfLines={1}>
            {from}
          </AppText>
        </Stack>
      </Frame>
      {note !== '' && (
        <AppText tone="muted" selectable style={styles.note}>
          {t('case.note', { note })}
        </AppText>
      )}
      {snapshot && <Evidence snapshot={snapshot} />}
    </Stack>
  );
}

/** The reports on one item, with what was reported and who wrote it. */
export function ReportCase({ item }) {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { state, targetType, member, reports, reportCount, withheld } = item;
  const open = state === 'open';
  return (
    <>
      {open && item.urgent && (
        <Banner
          kind="danger"
          icon="alert-circle"
          title={t('reasons.minor')}
          body={t(withheld ? 'case.hidden' : 'case.notHidden')}
        />
      )}
      <Row>
        <Row grow wrap gap="xs">
          <Tag label={t(`targets.${targetType}`)} />
          {reportCount > 1 && <Tag kind="gold" label={t('case.count', { count: reportCount })} />}
          {!open && <Tag kind="neutral" label={t(`case.states.${withheld ? 'removed' : state}`)} />}
        </Row>
        <Age since={item.decidedAt ?? item.createdAt} />
      </Row>
      {member && <MemberFile member={member} />}
      <Evidence snapshot={item.snapshot} />
      <Stack gap="xs">
        {reports.map((report) => (
          <Report key={report.id} report={report} />
        ))}
        {reportCount > reports.length && (
          <AppText tone="faint">{t('case.more', { count: reportCount - reports.length })}</AppText>
        )}
      </Stack>
      {open && targetType === 'place' && (
        <ListRow
          icon="create-outline"
          label={t('case.editPlace')}
          onPress={() => navigation.navigate('PlaceEditor', { placeId: item.targetId })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  report: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
  note: { fontStyle: 'italic' },
});
