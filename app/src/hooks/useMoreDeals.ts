import type {
  ComplexDetail,
  Day,
  Deal,
  DealPage,
  SizeBand,
} from '@jipkkachi/core';
import { usePaged, type Paged } from './usePaged';

/** One size band's deals on a region's day. */
export const useRegionDeals = (
  regionCode: string,
  date: Day | undefined,
  band: SizeBand,
  first: DealPage | undefined,
): Paged<Deal> =>
  usePaged(
    date ? { name: 'regionDay', regionCode, query: { date, band } } : undefined,
    first?.deals,
    first?.nextCursor,
  );

/** The deals under a complex page's filter. */
export const useComplexDeals = (
  detail: ComplexDetail | undefined,
): Paged<Deal> =>
  usePaged(
    detail && {
      name: 'complex',
      complexId: detail.id,
      query: {
        band: detail.filter.band,
        size: detail.filter.size ?? undefined,
      },
    },
    detail?.deals,
    detail?.nextCursor,
  );
