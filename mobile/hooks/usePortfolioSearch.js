import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { filterFor, find, narrow, NO_FILTER } from '../services/portfolio/search';
import { useLinkParam } from './useLinkParam';
import { useToday } from './useNextStep';
import { usePortfolio } from './usePortfolio';

/** The portfolio under the user's search and filters. A link's `show` replaces both. */
export function usePortfolioSearch() {
  const query = usePortfolio();
  const today = useToday();
  const navigation = useNavigation();
  const { show } = useLocalSearchParams();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(() => filterFor(show));

  const showLinked = useCallback(
    (name) => {
      setText('');
      setFilter(filterFor(name));
      navigation.setParams({ sku: undefined });
    },
    [navigation],
  );
  useLinkParam('show', showLinked);

  const entries = query.data?.entries;
  const settledText = useDeferredValue(text);
  const filtered = useMemo(() => narrow(entries ?? [], filter, today), [entries, filter, today]);
  const { skus: found, unmatched } = useMemo(
    () => find(filtered, settledText),
    [filtered, settledText],
  );

  const clear = () => {
    setText('');
    setFilter(NO_FILTER);
  };
  return { query, today, found, unmatched, text, setText, filter, setFilter, clear };
}
