import { useEffect, useState } from 'react';
import { isPassing, type FailureKind } from '../services/failures';
import type { Copy } from '../services/savedCopies';
import { useAppDispatch } from '../store/hooks';
import {
  failureKindOf,
  useFetchedQuery,
  useSavedQuery,
} from '../store/queries';
import {
  keyOf,
  type DataOf,
  type ResourceName,
  type ResourceRequest,
} from '../store/resources';
import { fellBackOnSavedData, outageForgotten } from '../store/sessionSlice';

export interface Resource<T> {
  /** The server's reply, else the saved copy. */
  data: T | undefined;
  /** When `data` came from the server. */
  savedAt: string | undefined;
  /** There is nothing to show yet. */
  isLoading: boolean;
  failure: FailureKind | undefined;
  refresh(): Promise<unknown>;
}

/** Asks the server and the phone's saved copies at once; the server wins. */
export function useResource<Name extends ResourceName>(
  request: ResourceRequest<Name>,
): Resource<DataOf<Name>> & { isExact: boolean } {
  const dispatch = useAppDispatch();
  const fetched = useFetchedQuery(request);
  const saved = useSavedQuery(request, { skip: Boolean(fetched.currentData) });
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    dispatch(outageForgotten());
    setRefreshing(true);
    await fetched.refetch();
    setRefreshing(false);
  }

  // Undefined while the disk is being read, null if it has nothing.
  const copy = (fetched.currentData ?? saved.currentData) as
    Copy<DataOf<Name>> | null | undefined;
  const isRetryingFromNothing = !copy && isRefreshing;
  const failure =
    copy === undefined || isRetryingFromNothing
      ? undefined
      : failureKindOf(fetched.error);

  const hasFallenBack = Boolean(
    copy && failure && isPassing(failure) && !fetched.isFetching,
  );
  useEffect(() => {
    if (hasFallenBack) dispatch(fellBackOnSavedData());
  }, [dispatch, hasFallenBack, fetched.requestId]);

  return {
    refresh,
    data: copy?.data,
    savedAt: copy?.savedAt,
    isLoading: !copy && !failure,
    isExact: copy?.key === keyOf(request),
    failure,
  };
}
