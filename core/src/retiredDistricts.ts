import table from './retiredCodes.json';

interface RetiredDistrict {
  code: string;
  /** With its province: "인천광역시 서구". */
  name: string;
  /** Today's districts that cover its land. */
  successors: string[];
  /** True if only the district's own five digits changed. */
  keptDongCodes: boolean;
}

/** The feed has forgotten these districts, but older files still use them. */
export const RETIRED_DISTRICTS: RetiredDistrict[] = table;
