import {
  regionNames,
  type RegionList,
  type RegionNames,
} from '@jipkkachi/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useAppSelector } from '../store/hooks';
import { queries } from '../store/queries';
import { REGIONS_REQUEST } from '../store/resources';
import { usePlatform } from './usePlatform';

const selectRegionsQuery = queries.endpoints.fetched.select(REGIONS_REQUEST);
const sharedNames = weakMapMemoize(regionNames);

/**
 * By the server's list once a screen has loaded it, else by the bundled table.
 * It asks for nothing itself, so any row may call it.
 */
export function useRegionNames(): RegionNames {
  const { language } = usePlatform().device;
  const list = useAppSelector(
    state => selectRegionsQuery(state).data?.data as RegionList | undefined,
  );
  return sharedNames(language, list?.regions);
}
