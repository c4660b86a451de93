import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { NearbyInvitation } from '../../components/people/NearbyInvitation';
import { PersonCard } from '../../components/people/PersonCard';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import { TabScreen } from '../../components/TabScreen';
import { usePeople } from '../../hooks/people/usePeople';
import { PEOPLE_SEGMENTS, SEARCH_MAX } from '../../rules/people';

const EMPTY_ICONS = {
  active: 'people-outline',
  new: 'sparkles-outline',
  nearby: 'navigate-circle-outline',
  search: 'search-outline',
};

const renderPerson = ({ item }) => <PersonCard person={item} />;

export function PeopleScreen() {
  const { t } = useTranslation('people');
  const { list, listing, searching, needsArea, segment, setSegment, typed, setTyped } = usePeople();
  const segments = PEOPLE_SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }));
  const empty = { icon: EMPTY_ICONS[listing], title: t(`empty.${listing}.title`), body: t(`empty.${listing}.body`) };

  const header = (
    <>
      <SearchField
        label={t('search')}
        placeholder={t('searchHint')}
        value={typed}
        onChangeText={setTyped}
        busy={searching}
        maxLength={SEARCH_MAX}
      />
      {listing !== 'search' && <Segments options={segments} value={segment} onChange={setSegment} />}
    </>
  );

  return (
    <TabScreen title={t('tabs.people')} header={header}>
      {needsArea ? (
        <NearbyInvitation />
      ) : (
        <PagedList reorders key={listing} query={list} empty={empty} renderItem={renderPerson} />
      )}
    </TabScreen>
  );
}
