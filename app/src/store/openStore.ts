import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Services } from '../services/platform';
import { openSavedCopies } from '../services/savedCopies';
import { deviceSlice } from './deviceSlice';
import { queries } from './queries';
import { noticeRaised, sessionSlice } from './sessionSlice';
import { openStateStorage } from './storedState';
import { createTurns } from './sync/turns';
import type { ThunkContext } from './thunk';

const reducer = combineSlices(deviceSlice, sessionSlice, queries);
export type RootState = ReturnType<typeof reducer>;

async function restoreStore(services: Services) {
  const [stateStorage, savedCopies] = await Promise.all([
    openStateStorage(services.openStorage('device')),
    openSavedCopies(services.openStorage('cache')),
  ]);
  const extraArgument: ThunkContext = {
    ...services,
    savedCopies,
    stateStorage,
    turns: { device: createTurns(), pages: createTurns() },
  };
  const store = configureStore({
    reducer,
    preloadedState: { device: stateStorage.restored },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        // Both would walk every cached reply on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
  });

  let previous = stateStorage.restored;
  store.subscribe(() => {
    const { device } = store.getState();
    if (device === previous) return;
    previous = device;
    stateStorage
      .save(device)
      .catch(() => store.dispatch(noticeRaised({ kind: 'notStored' })));
  });
  return store;
}

export type AppStore = Awaited<ReturnType<typeof restoreStore>>;

const stores = new WeakMap<Services, Promise<AppStore>>();

/** The screens and background runs share one store, so storage has one writer. */
export function openStore(services: Services): Promise<AppStore> {
  let store = stores.get(services);
  if (!store) {
    store = restoreStore(services);
    stores.set(services, store);
    store.catch(() => stores.delete(services));
  }
  return store;
}
