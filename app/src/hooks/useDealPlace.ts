import { type Deal, isDistrictCode } from '@jipkkachi/core';
import { useRegionNames } from './useRegionNames';

/** Where a deal is within a region: "염리동", or in a province "마포구 염리동". */
export function useDealPlace(regionCode: string): (deal: Deal) => string {
  const names = useRegionNames();
  return deal =>
    isDistrictCode(regionCode)
      ? deal.dongName
      : `${names.name(deal.regionCode)} ${deal.dongName}`;
}
