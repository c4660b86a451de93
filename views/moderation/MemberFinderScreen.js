import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MemberFile } from '../../components/moderation/MemberFile';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMemberSearch } from '../../hooks/moderation/useConsole';
import { useSearchTerm } from '../../hooks/useSearchTerm';

export function MemberFinderScreen() {
  const { t } = useTranslation('moderation');
  const [typed, setTyped] = useState('');
  const wanted = useSearchTerm(typed);
  const query = useMemberSearch(wanted);
  return (
    <Screen
      title={t('tools.MemberFinder')}
      header={
        <SearchField label={t('finder.field')} value={typed} onChangeText={setTyped} busy={query.isPlaceholderData} />
      }
    >
      <PagedList
        reorders
        query={query}
        header={
          !wanted &&
          query.items.length > 0 && (
            <AppText heading variant="tag" tone="muted">
              {t('finder.suspended')}
            </AppText>
          )
        }
        renderItem={({ item }) => (
          <Card>
            <MemberFile member={item} />
          </Card>
        )}
        empty={{ icon: 'search-outline', body: t(wanted ? 'finder.noMatch' : 'finder.start') }}
      />
    </Screen>
  );
}
