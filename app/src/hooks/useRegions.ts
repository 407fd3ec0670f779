import type { RegionList } from '@jipkkachi/core';
import { REGIONS_REQUEST } from '../store/resources';
import { useResource, type Resource } from './useResource';

export const useRegions = (): Resource<RegionList> =>
  useResource(REGIONS_REQUEST);
