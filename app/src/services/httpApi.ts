import {
  alertPageSchema,
  complexDetailSchema,
  dealPageSchema,
  DEVICE_ID_HEADER,
  deviceSchema,
  duePushesSchema,
  favoriteListSchema,
  favoriteSchema,
  noReportSchema,
  regionDaySchema,
  regionListSchema,
  reportSchema,
  searchResultSchema,
} from '@jipkkachi/core';
import axios, { type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { Api } from './api';

const TIMEOUT_MS = 10_000;

/** With no body to check, only the status shows that our server answered. */
const NO_CONTENT = { validateStatus: (status: number) => status === 204 };

const checked = async <T>(
  schema: z.ZodType<T>,
  reply: Promise<AxiosResponse>,
): Promise<T> => schema.parse((await reply).data);

export function createHttpApi(apiUrl: string, deviceId: string): Api {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    // On every call: without it, phones behind one carrier share a rate limit.
    headers: { [DEVICE_ID_HEADER]: deviceId },
  });
  const get = <T>(schema: z.ZodType<T>, path: string, params?: object) =>
    checked(schema, http.get(path, { params }));

  const device = `/devices/${deviceId}`;
  const complex = (id: string) => `/complexes/${encodeURIComponent(id)}`;
  const favorite = (id: string) =>
    `${device}/favorites/${encodeURIComponent(id)}`;

  return {
    async getReport(params) {
      const { status, data } = await http.get('/reports', {
        params,
        validateStatus: code => code === 200 || code === 404,
      });
      return (status === 200 ? reportSchema : noReportSchema).parse(data);
    },
    getRegions: () => get(regionListSchema, '/regions'),
    getRegionDay: (code, query) =>
      get(regionDaySchema, `/regions/${code}/deals`, query),
    getRegionDeals: (code, query) =>
      get(dealPageSchema, `/regions/${code}/deals/more`, query),
    searchComplexes: q => get(searchResultSchema, '/complexes', { q }),
    getComplex: (id, query) => get(complexDetailSchema, complex(id), query),
    getComplexDeals: (id, query) =>
      get(dealPageSchema, `${complex(id)}/deals`, query),

    registerDevice: registration =>
      checked(
        deviceSchema,
        http.post('/devices', { ...registration, id: deviceId }),
      ),
    changeDevice: changes => checked(deviceSchema, http.patch(device, changes)),
    deleteDevice: () => http.delete(device, NO_CONTENT),

    getFavorites: async () =>
      (await get(favoriteListSchema, `${device}/favorites`)).favorites,
    putFavorite: (id, options) =>
      checked(favoriteSchema, http.put(favorite(id), options)),
    deleteFavorite: id => http.delete(favorite(id), NO_CONTENT),

    getAlerts: cursor => get(alertPageSchema, `${device}/alerts`, { cursor }),
    markAlertRead: id =>
      http.post(`${device}/alerts/${id}/read`, {}, NO_CONTENT),
    markAllAlertsRead: () => http.post(`${device}/alerts/read`, {}, NO_CONTENT),
    getDuePushes: () => get(duePushesSchema, `${device}/pushes`),
    acknowledgePushes: receipts =>
      http.post(`${device}/pushes/ack`, { receipts }, NO_CONTENT),
  };
}
