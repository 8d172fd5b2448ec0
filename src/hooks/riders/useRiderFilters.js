import { EMPTY_RIDER_FILTERS, getNameQueryWords } from '@rafaga/domain';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

const NAME_DEBOUNCE_MS = 300;

/** Holds the search field's text and the chips' values. `filters` has the debounced name. */
export function useRiderFilters() {
  const [nameText, setNameText] = useState('');
  const [chipValues, setChipValues] = useState(EMPTY_RIDER_FILTERS);
  const [debouncedText] = useDebounce(nameText, NAME_DEBOUNCE_MS);
  const queryText = nameText === '' ? '' : debouncedText;

  const filters = useMemo(
    () => ({ ...chipValues, nameWords: getNameQueryWords(queryText) }),
    [chipValues, queryText],
  );

  function clearFilters() {
    setNameText('');
    setChipValues(EMPTY_RIDER_FILTERS);
  }

  return {
    filters,
    nameText,
    setNameText,
    updateFilters: (changes) => setChipValues((values) => ({ ...values, ...changes })),
    clearFilters,
  };
}
