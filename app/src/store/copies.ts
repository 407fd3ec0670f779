import { daysBetween, kstDay } from '@jipkkachi/core';
import { classifyFailure, isPassing } from '../services/failures';
import type { Copy } from '../services/savedCopies';
import { selectFavorites } from './deviceSlice';
import {
  keyFrom,
  keyOf,
  pageOfFavorite,
  RESOURCES,
  type DataOf,
  type ResourceName,
  type ResourceRequest,
} from './resources';
import { outageForgotten } from './sessionSlice';
import type { StoredState } from './storedState';
import { currentApi, type Thunk } from './thunk';

/** A new last deal renews a favorite's page at once; this catches the rest. */
const FAVORITE_PAGE_MAX_AGE_DAYS = 7;

const wasReset = (id: string, device: StoredState): boolean =>
  device.isResetting || device.id !== id;

const dropOldCopies =
  (name: ResourceName): Thunk =>
  (_dispatch, getState, { savedCopies }) => {
    const state = getState();
    const alwaysKept = new Set([
      keyOf({ name: 'report', arg: { region: state.device.lastRegionCode } }),
      ...selectFavorites(state).map(pageOfFavorite).map(keyOf),
    ]);
    return savedCopies.remove(
      savedCopies
        .list(keyFrom(name))
        .map(({ key }) => key)
        .filter(key => !alwaysKept.has(key))
        .slice(RESOURCES[name].copies),
    );
  };

export const fetchAndSave =
  <Name extends ResourceName>(
    request: ResourceRequest<Name>,
  ): Thunk<Promise<Copy<DataOf<Name>>>> =>
  async (dispatch, getState, { clock, savedCopies }) => {
    const { name, arg } = request;
    const { id } = getState().device;
    const data = await RESOURCES[name].fetch(dispatch(currentApi()), arg);
    const copy = { key: keyOf(request), savedAt: clock().toISOString(), data };
    dispatch(outageForgotten());
    if (wasReset(id, getState().device)) return copy;
    // The screen does not wait for the disk.
    void savedCopies.write(copy).then(() => dispatch(dropOldCopies(name)));
    return copy;
  };

/** For a complex, its newest saved page stands in for one never saved. */
export const readSaved =
  <Name extends ResourceName>(
    request: ResourceRequest<Name>,
  ): Thunk<Promise<Copy<DataOf<Name>> | null>> =>
  async (_dispatch, _getState, { savedCopies }) => {
    const { schema } = RESOURCES[request.name];
    const { arg }: ResourceRequest = request;
    const copy = await savedCopies.read(keyOf(request), schema);
    if (copy || !arg || !('complexId' in arg)) return copy;
    const [newest] = savedCopies.list(keyFrom('complex', arg.complexId));
    return newest ? savedCopies.read(newest.key, schema) : null;
  };

/** One page at a time, so that it never crowds out what the user asked for. */
export const saveFavoritePages: Thunk = async (
  dispatch,
  getState,
  { clock, savedCopies },
) => {
  const { id } = getState().device;
  for (const page of selectFavorites(getState()).map(pageOfFavorite)) {
    if (wasReset(id, getState().device)) return;
    const [saved] = savedCopies.list(keyOf(page));
    const age = saved && daysBetween(kstDay(saved.savedAt), kstDay(clock()));
    if (age !== undefined && age < FAVORITE_PAGE_MAX_AGE_DAYS) continue;
    try {
      await dispatch(fetchAndSave(page));
    } catch (error) {
      // The next sync takes up the rest.
      if (isPassing(classifyFailure(error).kind)) return;
    }
  }
};
