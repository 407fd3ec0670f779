import { setImmediate as nextTick } from 'node:timers/promises';
import { SIZE_BANDS } from '@jipkkachi/core';
import { createHttpApi } from '../../app/src/services/httpApi.ts';
import { selectFavorites } from '../../app/src/store/deviceSlice.ts';
import { openStore } from '../../app/src/store/openStore.ts';
import { noticeShown } from '../../app/src/store/sessionSlice.ts';
import { syncDevice } from '../../app/src/store/sync/refresh.ts';
import {
  askForPermission,
  putFavorite,
} from '../../app/src/store/userActions.ts';
import { interceptCalls, timeout } from './fakeApi.ts';

const never = () => new Promise(() => {});

const storageOn = (values: Map<string, string>) => ({
  getItem: key => values.get(key) ?? null,
  getMany: keys =>
    Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
  setMany: entries =>
    Object.entries(entries).forEach(([key, text]) => values.set(key, text)),
  removeMany: keys => keys.forEach(key => values.delete(key)),
  clear: () => values.clear(),
});

/** What becomes of a request, by the name of its call. */
export type Link = (call: string) => 'answered' | 'requestLost' | 'replyLost';
export const ONLINE: Link = () => 'answered';
export const OFFLINE: Link = () => 'requestLost';
export const losing =
  (lostCall: string, fate: ReturnType<Link>): Link =>
  call =>
    call === lostCall ? fate : 'answered';

/** The app's real store and sync, with no screens, on storage in memory. */
export async function testPhone({
  api,
  link = ONLINE,
  isWelcomed = true,
  ...overrides
}) {
  const underWay = new Set();
  let run;

  const phone = {
    link,
    isPermitted: true,
    disk: { device: new Map(), cache: new Map() },
    /** Names the storage whose every call fails. */
    brokenStorage: undefined,
    calls: [],
    notices: [],
    shownPushes: [],
    store: undefined,

    dispatch: action => phone.store.dispatch(action),
    state: () => phone.store.getState().device,
    favorites: () => selectFavorites(phone.store.getState()),
    favoriteIds: () => phone.favorites().map(({ complexId }) => complexId),
    sync: () => phone.dispatch(syncDevice()),

    favorite: (complexId, options = {}) =>
      phone.dispatch(
        putFavorite({
          complexId,
          complexName: complexId,
          regionCode: '11440',
          dongName: '염리동',
          alertsOn: true,
          sizeBands: [...SIZE_BANDS],
          createdAt: run.clock().toISOString(),
          lastDeal: null,
          todayDeals: [],
          ...options,
        }),
      ),

    /** Kills the app wherever it is, and starts it on what it had stored. */
    async restart() {
      await nextTick();
      run = services();
      await Promise.allSettled(underWay);
      const store = await openStore(run);
      store.subscribe(() => {
        const { notice } = store.getState().session;
        if (!notice) return;
        phone.notices.push(notice.message ?? notice.kind);
        store.dispatch(noticeShown());
      });
      phone.store = store;
    },
  };

  async function travel(name, call) {
    const fate = phone.link(name);
    if (fate === 'requestLost') throw timeout();
    phone.calls.push(name);
    const reply = call();
    underWay.add(reply);
    await Promise.allSettled([reply]);
    underWay.delete(reply);
    if (fate === 'replyLost') throw timeout();
    return reply;
  }

  function services() {
    const whileAlive = around => (name, call) =>
      run === own ? around(name, call) : never();
    const own = {
      api: deviceId => interceptCalls(api(deviceId), whileAlive(travel)),
      openStorage: name =>
        interceptCalls(
          storageOn(phone.disk[name]),
          whileAlive((_name, call) => {
            if (phone.brokenStorage === name) throw new Error('Storage failed');
            return call();
          }),
        ),
      clock: () => new Date('2026-08-15T00:00:00Z'),
      device: { os: 'ios', language: 'en', appVersion: '1.0.0' },
      notifications: {
        isPermitted: async () => phone.isPermitted,
        requestPermission: async () => phone.isPermitted,
        show: async message => void phone.shownPushes.push(message),
        dismissAll: async () => void phone.shownPushes.splice(0),
      },
      ...overrides,
    };
    return own;
  }

  await phone.restart();
  if (isWelcomed) await phone.dispatch(askForPermission());
  return phone;
}

/** A phone that talks to a world's real server. */
export const phoneIn = (world, options = {}) =>
  testPhone({
    api: deviceId => createHttpApi(world.url, deviceId),
    clock: world.context.clock,
    ...options,
  });
