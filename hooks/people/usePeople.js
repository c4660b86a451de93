import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { refresh } from '../../services/QueryService';
import { useAccount } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';
import { useSearchTerm } from '../useSearchTerm';

const termOf = (typed) => typed.trim().replace(/^@/, '');

/** What the People tab lists: a search while there is one, and otherwise the chosen segment. */
export function usePeople() {
  const [segment, setSegment] = useState('active');
  const [typed, setTyped] = useState('');
  const settled = useSearchTerm(termOf(typed));
  const q = termOf(typed) && settled;
  const { approxGeohash } = useAccount().profile;
  const needsArea = !q && segment === 'nearby' && !approxGeohash;

  const search = usePagedQuery(
    ['people', 'search', q],
    '/members',
    { q },
    {
      enabled: Boolean(q),
      placeholderData: keepPreviousData,
      gcTime: 0,
    },
  );
  const browse = usePagedQuery(
    ['people', segment, segment === 'nearby' && approxGeohash],
    '/members',
    { segment },
    {
      enabled: !q && !needsArea,
      meta: { offline: true },
    },
  );

  useFocusEffect(useCallback(() => void refresh('people'), []));

  return {
    list: q ? search : browse,
    listing: q ? 'search' : segment,
    searching: termOf(typed) !== q || search.isFetching,
    needsArea,
    segment,
    setSegment,
    typed,
    setTyped,
  };
}
