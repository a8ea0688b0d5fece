import { useState } from 'react';
import { matchesQuery } from '../../../domain/text';

const PAGE_SIZE = 15;

/** Searches and pages a long list of options. Options that were just added are always visible. */
const useVisibleOptions = options => {
  // Matches are found when the query changes, so an option stays visible while it is renamed.
  const [search, setSearch] = useState({ query: '' });
  const [pageCount, setPageCount] = useState(1);
  const [addedIds, setAddedIds] = useState([]);

  const matches = options.filter(
    ({ id }) =>
      search.query === '' ||
      search.matchingIds.has(id) ||
      addedIds.includes(id),
  );
  const visibleOptions = matches.filter(
    ({ id }, index) => index < pageCount * PAGE_SIZE || addedIds.includes(id),
  );

  const changeQuery = query => {
    const matchingOptions = options.filter(({ label }) =>
      matchesQuery(label, query),
    );
    setSearch({
      query,
      matchingIds: new Set(matchingOptions.map(({ id }) => id)),
    });
  };

  return {
    visibleOptions,
    hiddenCount: matches.length - visibleOptions.length,
    isSearchable: options.length > PAGE_SIZE || search.query !== '',
    query: search.query,
    lastAddedId: addedIds.at(-1),
    changeQuery,
    markAdded: optionId => setAddedIds([...addedIds, optionId]),
    showNextPage: () => setPageCount(pageCount + 1),
  };
};

export default useVisibleOptions;
