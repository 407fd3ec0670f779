import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { usePlatform } from '../hooks/usePlatform';
import { countOpens } from './countOpens';
import { NoticeToasts } from './NoticeToasts';
import { openStore, type AppStore } from './openStore';
import { keepInSync } from './sync/keepInSync';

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
