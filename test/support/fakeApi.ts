import {
  complexDetailSchema,
  FAVORITES_FULL_MESSAGE,
  MAX_FAVORITES,
  reportSchema,
  UNKNOWN_DEVICE,
} from '@jipkkachi/core';
import { AxiosError } from 'axios';
import type { Api } from '../../app/src/services/api.ts';

const DATE = '2026-08-15';
const AT = `${DATE}T00:00:00.000Z`;
const today = { date: DATE, state: 'complete' };
const history = { historySince: '2019-03', historyComplete: true };
const neighbours = { previousDate: null, nextDate: null };
const noDeals = { deals: [], nextCursor: null };

export const LAST_DEAL_ID = '7';

const dealIn = (complexId, id = LAST_DEAL_ID) => ({
  id,
  complexId,
  complexName: '마포한빛타운',
  regionCode: '11440',
  dongName: '염리동',
  dealDate: '2026-07-28',
  priceManwon: 126_000,
  areaM2: 84.97,
  sizeBand: '60to85',
  floor: 12,
  filedOn: DATE,
  cancelled: false,
  unlisted: false,
  direct: false,
  liveRows: 1,
  isRecord: true,
  prevPeakManwon: 120_000,
});

const withEvidence = deal => ({
  ...deal,
  ...history,
  prevPeak: {
    ...deal,
    priceManwon: deal.prevPeakManwon,
    dealDate: '2025-11-03',
  },
  sameSizePeak: null,
});

const reportOf = regionCode =>
  reportSchema.parse({
    ...history,
    ...neighbours,
    date: DATE,
    regionCode,
    dealCount: 1,
    recordCount: 1,
    temperature: 100,
    temperatureInputs: {
      weekDeals: 1,
      weekRecords: 1,
      baselineDeals: 0,
      baselineWeeks: 0,
    },
    provisional: true,
    topRecords: [withEvidence(dealIn('11440-1'))],
    bySigungu: [
      {
        regionCode: '11440',
        dealCount: 1,
        medianManwonPerM2: 1483,
        recordCount: 1,
      },
    ],
    byDong: [],
    corrections: [],
    correctionCount: 0,
    partial: false,
    today,
  });

function pageOf(id, dealId) {
  const deal = dealIn(id, dealId);
  const chart = { dealCount: 1, points: [deal], median: [] };
  const unknownFacts = Object.fromEntries(
    complexDetailSchema.keyof().options.map(key => [key, null]),
  );
  return complexDetailSchema.parse({
    ...unknownFacts,
    ...history,
    ...deal,
    id,
    name: deal.complexName,
    date: DATE,
    pois: [],
    schoolDistricts: [],
    deals: [deal],
    bands: [{ sizeBand: deal.sizeBand, sizes: [84] }],
    filter: { band: deal.sizeBand, size: null },
    focus: withEvidence(deal),
    charts: { '1y': chart, '3y': chart, all: chart },
  });
}

export const timeout = () => new AxiosError('timeout', AxiosError.ECONNABORTED);

export const refusal = (status, data) =>
  new AxiosError('refused', AxiosError.ERR_BAD_REQUEST, undefined, undefined, {
    status,
    data,
  });

/** A server in memory, with fixed reports. Set `timesOut` to cut it off. */
export function createFakeApi() {
  const devices = new Map();

  function answers(deviceId) {
    function known() {
      if (devices.has(deviceId)) return devices.get(deviceId);
      throw refusal(404, { message: 'No such device', code: UNKNOWN_DEVICE });
    }
    return {
      getReport: ({ region }) => reportOf(region),
      getRegions: () => ({ date: DATE, today, regions: [] }),
      getRegionDay: regionCode => ({
        ...neighbours,
        regionCode,
        date: DATE,
        today,
        dealCount: 0,
        recordCount: 0,
        byVolume: [],
        byPrice: [],
        bands: [],
      }),
      getRegionDeals: () => noDeals,
      searchComplexes: () => ({ complexes: [], hasMore: false }),
      getComplex: (id, { dealId }) => pageOf(id, dealId),
      getComplexDeals: () => noDeals,

      registerDevice(registration) {
        const device = {
          ...registration,
          id: deviceId,
          quietStart: null,
          quietEnd: null,
          notifyNewDeal: true,
          notifyRecord: true,
          morningReport: true,
        };
        if (!devices.has(deviceId))
          devices.set(deviceId, { device, favorites: new Map() });
        return known().device;
      },
      changeDevice: changes => Object.assign(known().device, changes),
      deleteDevice: () => void devices.delete(deviceId),

      getFavorites: () => [...known().favorites.values()].reverse(),
      putFavorite(complexId, options) {
        const { favorites } = known();
        if (!favorites.has(complexId) && favorites.size >= MAX_FAVORITES) {
          throw refusal(409, { message: FAVORITES_FULL_MESSAGE });
        }
        const lastDeal = dealIn(complexId);
        const { complexName, regionCode, dongName } = lastDeal;
        const place = { complexId, complexName, regionCode, dongName };
        favorites.set(complexId, {
          ...place,
          ...options,
          deviceId,
          createdAt: AT,
          lastDeal,
          todayDeals: [],
        });
        return favorites.get(complexId);
      },
      deleteFavorite: complexId => void known().favorites.delete(complexId),

      getAlerts: () =>
        known() && { alerts: [], nextCursor: null, unreadCount: 0 },
      markAlertRead: () => void known(),
      markAllAlertsRead: () => void known(),
      getDuePushes: () => known() && { messages: [] },
      acknowledgePushes: () => void known(),
    };
  }

  const fake = {
    devices,
    timesOut: false,
    api: (deviceId: string) =>
      interceptCalls(answers(deviceId), (_name, call) => {
        if (fake.timesOut) throw timeout();
        return structuredClone(call());
      }),
  };
  return fake;
}

/** Passes every call of an API through `around(name, call)`. */
export const interceptCalls = (api, around) =>
  Object.fromEntries(
    Object.keys(api).map(name => [
      name,
      async (...args) => around(name, () => api[name](...args)),
    ]),
  ) as Api;
