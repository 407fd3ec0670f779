import type { Language } from './contracts/common.ts';
import type { Region } from './contracts/regions.ts';
import table from './regionTable.json';

export const NATIONWIDE = '00000';

export const provinceCodeOf = (code: string): string =>
  `${code.slice(0, 2)}000`;

export const isDistrictCode = (code: string): boolean => !code.endsWith('000');

/** The 16 provinces, then the 256 districts that the feed answers for. */
export const REGIONS: Region[] = [
  ...table.provinces.map((province): Region => ({
    ...province,
    level: 'province',
    parentCode: null,
  })),
  ...table.districts.map((district): Region => ({
    ...district,
    shortName: district.name,
    level: 'sigungu',
    parentCode: provinceCodeOf(district.code),
  })),
];

export const DISTRICT_CODES: string[] = table.districts.map(({ code }) => code);

export interface RegionNames {
  /** "마포구", "서울특별시", "전국" */
  name(code: string): string;
  /** "서울 마포구": many provinces have a 중구. */
  fullName(code: string): string;
}

export function regionNames(
  language: Language,
  regions: Region[] = REGIONS,
): RegionNames {
  const byCode = new Map(regions.map(region => [region.code, region]));
  const korean = language === 'ko';

  function name(code: string): string {
    if (code === NATIONWIDE) return korean ? '전국' : 'Nationwide';
    return byCode.get(code)?.[korean ? 'name' : 'nameEn'] ?? code;
  }

  function fullName(code: string): string {
    const province = byCode.get(provinceCodeOf(code));
    if (!province || name(province.code) === name(code)) return name(code);
    return korean
      ? `${province.shortName} ${name(code)}`
      : `${name(code)}, ${province.nameEn}`;
  }

  return { name, fullName };
}
