import { useState } from 'react';

export const PAGE_ROW_COUNT = 30;

interface PageLimit {
  limit: number;
  /** Adds a page if the `loadedCount` rows that the query returned filled the current limit. */
  loadNextPage: (loadedCount: number) => void;
}

/** Holds the row limit of a paged list. A new `listKey` returns it to one page. */
export function usePageLimit(listKey: string): PageLimit {
  const [state, setState] = useState({ listKey, limit: PAGE_ROW_COUNT });
  const isSameList = state.listKey === listKey;
  if (!isSameList) setState({ listKey, limit: PAGE_ROW_COUNT });
  const limit = isSameList ? state.limit : PAGE_ROW_COUNT;

  return {
    limit,
    loadNextPage: (loadedCount) => {
      if (loadedCount >= limit) setState({ listKey, limit: limit + PAGE_ROW_COUNT });
    },
  };
}
