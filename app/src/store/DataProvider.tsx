import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { usePlatform } from '../hooks/usePlatform';
import { countOpens } from './countOpens';
import { NoticeToasts } from './NoticeToasts';
import { openStore, type AppStore } from './openStore';
import { queries } from './queries';
import { REGIONS_REQUEST } from './resources';
import { keepInSync } from './sync/keepInSync';

const AFTER_FIRST_PAINT_MS = 500;

/** So that the Regions tab opens on its saved list, not on a shimmer. */
function preloadRegions({ dispatch }: AppStore): () => void {
  const read = queries.endpoints.saved.initiate(REGIONS_REQUEST);
  const timer = setTimeout(() => dispatch(read), AFTER_FIRST_PAINT_MS);
  return () => clearTimeout(timer);
}

interface DataProviderProps {
  children: ReactNode;
}

/** Restores the store, then keeps it in step with the server. */
export function DataProvider({ children }: DataProviderProps): ReactNode {
  const platform = usePlatform();
  const [store, setStore] = useState<AppStore>();
  const [storageError, setStorageError] = useState<unknown>();

  useEffect(() => {
    openStore(platform).then(setStore, setStorageError);
  }, [platform]);
  useEffect(() => store && keepInSync(store, platform), [store, platform]);
  useEffect(
    () => store && countOpens(store, platform.clock),
    [store, platform],
  );
  useEffect(() => store && preloadRegions(store), [store]);

  // The error boundary above offers the retry.
  if (storageError) throw storageError;
  if (!store) return null;
  return (
    <Provider store={store}>
      {children}
      <NoticeToasts />
    </Provider>
  );
}
