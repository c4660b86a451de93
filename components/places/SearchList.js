import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchKey } from '../../utils/places';
import { AppText } from '../AppText';
import { RecyclingList } from '../RecyclingList';
import { SearchField } from '../SearchField';
import { Stack } from '../Stack';

/** Fills a tall sheet with a search field over the `items` whose `textOf` holds every typed word. */
export function SearchList({ label, items, textOf, renderItem, header }) {
  const { t } = useTranslation('places');
  const [typed, setTyped] = useState('');
  const words = searchKey(typed).split(' ').filter(Boolean);
  const holdsWords = (text) => words.every((word) => text.includes(word));
  const searching = words.length > 0;
  return (
    <Stack grow>
      {header}
      <SearchField label={label} value={typed} onChangeText={setTyped} />
      <RecyclingList
        key={words.join(' ')}
        data={searching ? items.filter((item) => holdsWords(searchKey(textOf(item)))) : items}
        renderItem={({ item }) => renderItem(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText tone="muted">{t('search.none')}</AppText>}
      />
    </Stack>
  );
}
