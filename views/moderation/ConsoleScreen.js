import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/MenuSheet';
import { queueActions } from '../../components/moderation/actions';
import { DecisionList } from '../../components/moderation/DecisionList';
import { AppealItem, FlagItem, PhotoItem, VerificationItem } from '../../components/moderation/QueueItems';
import { QueueTabs } from '../../components/moderation/QueueTabs';
import { ReportCase } from '../../components/moderation/ReportCase';
import { PlaceSubmissions } from '../../components/places/PlaceSubmissions';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { refreshConsole, useQueueCounts } from '../../hooks/moderation/useConsole';

const ITEMS = {
  reports: ReportCase,
  photos: PhotoItem,
  verifications: VerificationItem,
  appeals: AppealItem,
  flags: FlagItem,
};
const TOOLS = {
  MemberFinder: 'search-outline',
  DecidedReports: 'archive-outline',
  AuditLog: 'receipt-outline',
  PlaceEditor: 'add-circle-outline',
  GifLibrary: 'images-outline',
};

export function ConsoleScreen({ navigation }) {
  const { t } = useTranslation('moderation');
  const [queue, setQueue] = useState('reports');
  const [menuOpen, setMenuOpen] = useState(false);
  const counts = useQueueCounts().data;
  const tools = Object.entries(TOOLS).map(([screen, icon]) => ({
    icon,
    label: t(`tools.${screen}`),
    onPress: () => navigation.navigate(screen),
  }));

  return (
    <Screen
      title={t('console.title')}
      actions={<RoundButton icon="ellipsis-horizontal" label={t('console.tools')} onPress={() => setMenuOpen(true)} />}
      header={<QueueTabs counts={counts} value={queue} onChange={setQueue} />}
    >
      {queue === 'places' ? (
        <PlaceSubmissions />
      ) : (
        <DecisionList
          key={queue}
          path={queue}
          Item={ITEMS[queue]}
          actionsFor={queueActions[queue]}
          empty={{
            icon: 'checkmark-done-outline',
            title: t('console.clear'),
            body: t(`queues.${queue}.empty`),
            action: { label: t('console.check'), onPress: refreshConsole },
          }}
        />
      )}
      {menuOpen && <MenuSheet title={t('console.tools')} actions={tools} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
