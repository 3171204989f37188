import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { filterFor, findFiltered, narrow, NO_FILTER } from '../services/portfolio/search';
import { useLinkParam } from './useLinkParam';
import { useToday } from './useNextStep';
import { usePortfolio } from './usePortfolio';

const NONE = [];

/** The portfolio under the user's search and filters. A link's `show` replaces both. */
export function usePortfolioSearch() {
  const query = usePortfolio();
  const today = useToday();
  const navigation = useNavigation();
  const { show } = useLocalSearchParams();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(() => filterFor(show));

  // The search field starts afresh under each new key.
  const [fieldKey, setFieldKey] = useState(0);
  const startOver = useCallback((next) => {
    setText('');
    setFieldKey((key) => key + 1);
    setFilter(next);
  }, []);

  const showLinked = useCallback(
    (name) => {
      startOver(filterFor(name));
      navigation.setParams({ sku: undefined });
    },
    [startOver, navigation],
  );
  useLinkParam('show', showLinked);

  const entries = query.data?.entries ?? NONE;
  const filtered = useMemo(() => narrow(entries, filter, today), [entries, filter, today]);
  const result = useMemo(() => findFiltered(entries, filtered, text), [entries, filtered, text]);

  const clear = () => startOver(NO_FILTER);
  return { query, today, result, text, setText, fieldKey, filter, setFilter, clear };
}
