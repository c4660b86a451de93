import { useTranslation } from 'react-i18next';

import { restoreAction } from '../../components/moderation/actions';
import { DecisionList } from '../../components/moderation/DecisionList';
import { ReportCase } from '../../components/moderation/ReportCase';
import { Screen } from '../../components/Screen';
import { EVIDENCE_DAYS } from '../../rules/reports';

export function DecidedReportsScreen({ route }) {
  const { t } = useTranslation('moderation');
  return (
    <Screen title={t('tools.DecidedReports')}>
      <DecisionList
        path="decided-reports"
        filter={{ memberId: route.params?.memberId }}
        Item={ReportCase}
        actionsFor={(item) => (item.withheld ? [restoreAction(item)] : [])}
        empty={{ icon: 'archive-outline', body: t('case.noneDecided', { count: EVIDENCE_DAYS }) }}
      />
    </Screen>
  );
}
