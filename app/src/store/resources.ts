import {
  alertPageSchema,
  complexDetailSchema,
  noReportSchema,
  regionDaySchema,
  regionListSchema,
  reportSchema,
  type AlertPage,
  type ComplexDetail,
  type ComplexQuery,
  type NoReport,
  type RegionDay,
  type RegionDayQuery,
  type RegionList,
  type Report,
  type ReportQuery,
} from '@jipkkachi/core';
import type { z } from 'zod';
import type { Api } from '../services/api';
import type { LocalFavorite } from './storedState';

interface Shapes {
  report: { arg: ReportQuery; data: Report | NoReport };
  regions: { arg: null; data: RegionList };
  regionDay: { arg: RegionDayQuery & { regionCode: string }; data: RegionDay };
  complex: { arg: ComplexQuery & { complexId: string }; data: ComplexDetail };
  inbox: { arg: { deviceId: string }; data: AlertPage };
}

export type ResourceName = keyof Shapes;
export type DataOf<Name extends ResourceName> = Shapes[Name]['data'];

export interface ResourceRequest<Name extends ResourceName = ResourceName> {
  name: Name;
  arg: Shapes[Name]['arg'];
}

interface Definition<Arg, Data> {
  schema: z.ZodType<Data>;
  /** How many copies stay on the phone. Favorites' pages do not count. */
  copies: number;
  keyParts(arg: Arg): unknown[];
  fetch(api: Api, arg: Arg): Promise<Data>;
}

/** The replies that are saved for offline use. */
export const RESOURCES: {
  [Name in ResourceName]: Definition<Shapes[Name]['arg'], DataOf<Name>>;
} = {
  report: {
    schema: reportSchema.or(noReportSchema),
    copies: 20,
    keyParts: ({ region, date }) => [region, date],
    fetch: (api, query) => api.getReport(query),
  },
  regions: {
    schema: regionListSchema,
    copies: 1,
    keyParts: () => [],
    fetch: api => api.getRegions(),
  },
  regionDay: {
    schema: regionDaySchema,
    copies: 10,
    keyParts: ({ regionCode, date }) => [regionCode, date],
    fetch: (api, { regionCode, ...query }) =>
      api.getRegionDay(regionCode, query),
  },
  complex: {
    schema: complexDetailSchema,
    copies: 30,
    keyParts: ({ complexId, dealId, band, size }) => [
      complexId,
      dealId,
      band,
      size,
    ],
    fetch: (api, { complexId, ...query }) => api.getComplex(complexId, query),
  },
  inbox: {
    schema: alertPageSchema,
    copies: 1,
    keyParts: ({ deviceId }) => [deviceId],
    fetch: api => api.getAlerts(),
  },
};

/** With only the leading parts, it is a prefix of every key that has them. */
export const keyFrom = (name: ResourceName, ...parts: unknown[]): string =>
  [name, ...parts]
    .map(part => `${encodeURIComponent(String(part ?? ''))}/`)
    .join('');

export const keyOf = <Name extends ResourceName>({
  name,
  arg,
}: ResourceRequest<Name>): string =>
  keyFrom(name, ...RESOURCES[name].keyParts(arg));

export const REGIONS_REQUEST = { name: 'regions', arg: null } as const;

/** The page that a favorite's row opens. */
export const pageOfFavorite = ({
  complexId,
  lastDeal,
}: LocalFavorite): ResourceRequest<'complex'> => ({
  name: 'complex',
  arg: { complexId, dealId: lastDeal?.id },
});
