import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Loads the next page of a short list that lies inside another scrolling view. */
export function ShowMore({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      small
      kind="quiet"
      label={t('showMore')}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
