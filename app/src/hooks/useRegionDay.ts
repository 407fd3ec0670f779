import type { Day, RegionDay } from '@jipkkachi/core';
import { useResource, type Resource } from './useResource';

export const useRegionDay = (
  regionCode: string,
  date?: Day,
): Resource<RegionDay> =>
  useResource({ name: 'regionDay', arg: { regionCode, date } });
