import type {
  ComplexDealsQuery,
  RegionDealsQuery,
  SearchResult,
} from '@jipkkachi/core';
import type { SerializedError } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Api } from '../services/api';
import {
  classifyFailure,
  type Failure,
  type FailureKind,
} from '../services/failures';
import type { Copy } from '../services/savedCopies';
import { fetchAndSave, readSaved } from './copies';
import type { ResourceRequest } from './resources';
import { currentApi, type Thunk } from './thunk';

export type PagedList =
  | { name: 'inbox' }
  | {
      name: 'regionDay';
      regionCode: string;
      query: Omit<RegionDealsQuery, 'cursor'>;
    }
  | {
      name: 'complex';
      complexId: string;
      query: Omit<ComplexDealsQuery, 'cursor'>;
    };

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

async function fetchPage(
  api: Api,
  list: PagedList,
  cursor: string,
): Promise<Page> {
  if (list.name === 'inbox') {
    const { alerts, nextCursor } = await api.getAlerts(cursor);
    return { items: alerts, nextCursor };
  }
  const { deals, nextCursor } = await (list.name === 'complex'
    ? api.getComplexDeals(list.complexId, { ...list.query, cursor })
    : api.getRegionDeals(list.regionCode, { ...list.query, cursor }));
  return { items: deals, nextCursor };
}

const runThunk: BaseQueryFn<Thunk<Promise<unknown>>, unknown, Failure> = async (
  thunk,
  { dispatch },
) => {
  try {
    return { data: await dispatch(thunk) };
  } catch (error) {
    return { error: classifyFailure(error) };
  }
};

/** A screen that opens on a reply older than this asks again. */
const FRESH_SECONDS = 60;

export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runThunk,
  tagTypes: ['Reply'],
  refetchOnMountOrArgChange: FRESH_SECONDS,
  endpoints: build => ({
    fetched: build.query<Copy<unknown>, ResourceRequest>({
      query: fetchAndSave,
      providesTags: (_copy, _error, { name }) => [{ type: 'Reply', id: name }],
    }),
    saved: build.query<Copy<unknown> | null, ResourceRequest>({
      query: readSaved,
      keepUnusedDataFor: 0,
    }),
    search: build.query<SearchResult, string>({
      query: text => dispatch => dispatch(currentApi()).searchComplexes(text),
      providesTags: ['Reply'],
    }),
    /** The pages after the first, which came inside a larger reply. */
    laterPages: build.infiniteQuery<
      Page,
      { list: PagedList; cursor: string },
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      query:
        ({ queryArg: { list, cursor }, pageParam }) =>
        dispatch =>
          fetchPage(dispatch(currentApi()), list, pageParam ?? cursor),
      providesTags: (_pages, _error, { list }) => [
        { type: 'Reply', id: list.name },
      ],
    }),
  }),
});

export const {
  useFetchedQuery,
  useLaterPagesInfiniteQuery,
  useSavedQuery,
  useSearchQuery,
} = queries;

export const repliesOutdated = queries.util.invalidateTags(['Reply']);
export const inboxOutdated = queries.util.invalidateTags([
  { type: 'Reply', id: 'inbox' },
]);

export const failureKindOf = (
  error: Failure | SerializedError | undefined,
): FailureKind | undefined =>
  error && ('kind' in error ? error.kind : 'server');
