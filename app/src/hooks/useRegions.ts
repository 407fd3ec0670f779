import type { RegionList } from '@jipkkachi/core';
import { useResource, type Resource } from './useResource';

export const REGIONS_REQUEST = { name: 'regions', arg: null } as const;

export const useRegions = (): Resource<RegionList> =>
  useResource(REGIONS_REQUEST);
