import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import type { FailureKind } from '../services/failures';
import {
  failureKindOf,
  useLaterPagesInfiniteQuery,
  type PagedList,
} from '../store/queries';

export interface Paged<T> {
  /** The first page, then the later ones. */
  items: T[];
  hasMore: boolean;
  isLoadingMore: boolean;
  failure: FailureKind | undefined;
  /** Also retries a page that failed. */
  loadMore(): void;
}

/** Continues a list whose first page came inside a larger reply. */
export function usePaged<T>(
  list: PagedList | undefined,
  firstItems: T[] | undefined,
  cursor: string | null | undefined,
): Paged<T> {
  const key = JSON.stringify([list, cursor]);
  const [startedKey, setStartedKey] = useState<string>();
  const isStarted = startedKey === key;
  const later = useLaterPagesInfiniteQuery(
    isStarted && list && cursor ? { list, cursor } : skipToken,
  );

  const pages = later.currentData?.pages;
  const items = useMemo(
    () => [
      ...(firstItems ?? []),
      ...(pages ?? []).flatMap(page => page.items as T[]),
    ],
    [firstItems, pages],
  );
  const hasMore = pages ? later.hasNextPage : Boolean(cursor);

  return {
    items,
    hasMore,
    isLoadingMore: later.isFetching,
    failure:
      later.isFetching || !hasMore ? undefined : failureKindOf(later.error),
    loadMore() {
      if (!hasMore || later.isFetching) return;
      if (!isStarted) setStartedKey(key);
      else void (pages ? later.fetchNextPage() : later.refetch());
    },
  };
}
