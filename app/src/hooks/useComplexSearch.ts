import {
  MAX_SEARCH_LENGTH,
  MIN_SEARCH_LENGTH,
  type SearchResult,
} from '@jipkkachi/core';
import { useEffect, useState } from 'react';
import { failureKindOf, useSearchQuery } from '../store/queries';
import type { Resource } from './useResource';

const TYPING_PAUSE_MS = 200;

interface Search extends Resource<SearchResult> {
  /** The text is long enough to search for. */
  isActive: boolean;
  /** `data` still answers an earlier text. */
  isSearching: boolean;
}

/** Replies are kept by their text, so a slow one never replaces a newer one. */
export function useComplexSearch(text: string): Search {
  const wanted = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const [asked, setAsked] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  const skip = asked.length < MIN_SEARCH_LENGTH;
  const search = useSearchQuery(asked, { skip });

  const isActive = wanted.length >= MIN_SEARCH_LENGTH;
  const isSearching = isActive && (asked !== wanted || search.isFetching);
  const answer = isActive && !isSearching ? search : undefined;

  const [data, setData] = useState<SearchResult>();
  if (!isSearching && data !== answer?.currentData)
    setData(answer?.currentData);

  return {
    refresh: async () => skip || search.refetch(),
    data,
    savedAt: undefined,
    isLoading: isSearching && !data,
    failure: failureKindOf(answer?.error),
    isActive,
    isSearching,
  };
}
