import { useCallback, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { outageForgotten } from '../store/sessionSlice';

export interface Refresh {
  /** True only during `refresh`, not while the app refreshes by itself. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** A refresh that the user asked for, by a pull or a retry button. */
export function useRefresh(
  load: () => PromiseLike<unknown> | undefined,
): Refresh {
  const dispatch = useAppDispatch();
  const [isRefreshing, setRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    dispatch(outageForgotten());
    setRefreshing(true);
    await load();
    setRefreshing(false);
  }, [dispatch, load]);

  return { isRefreshing, refresh };
}
