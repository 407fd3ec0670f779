import type { CopyValue } from '../../../db/copy.ts';
import { pointLiteral } from '../geometry.ts';
import { parseAddress } from '../matching/addresses.ts';
import type { Listing } from '../matching/matchComplexes.ts';
import { countCell, degreesCell, textCell, yearCell } from './cells.ts';
import { defineLayout, type Reading, type Storage } from './layout.ts';
import { locate, type PointCells } from './locate.ts';

interface ListingRow extends Omit<Listing, 'rental'> {
  source: 'kapt' | 'seoul';
  tenure: string;
  units: number | null;
  builder: string;
  heating: string;
  parkingSpaces: number | null;
  point?: PointCells;
}

/** The outlines are simplified, and a complex can straddle a border. */
const BORDER_MARGIN_M = 200;

export const HAS_COMPLEX =
  's.code in (select code from listing_matches where certain)';

const storage: Storage = {
  staging: 'like listings',
  table: 'listings',
  rows: staged =>
    `select distinct on (code) * from ${staged} s order by code, s::text`,
  replaces: staged => `(code, source) in (select code, source from ${staged})`,
  matched: HAS_COMPLEX,
  ambiguous: `s.code in (select code from listing_matches) and not ${HAS_COMPLEX}`,
};

/** Managers fill a required field with ".", a number or "오래되서 모름". */
const ifKnown = (text: string): CopyValue =>
  /[가-힣a-z]{2}/i.test(text) && !/없음|모름|안됨|불가|^미상$/.test(text)
    ? text
    : null;

/** Dozens of real rows give one parking space to hundreds of flats. */
function believableParking({ parkingSpaces, units }: ListingRow): CopyValue {
  const perUnit = parkingSpaces && units ? parkingSpaces / units : 0;
  return perUnit >= 0.1 && perUnit <= 7 ? parkingSpaces : null;
}

function readListing(row: ListingRow): Reading {
  const { code, name, address } = row;
  if (!code || !name) return { skipped: 'no code or name' };
  if (address.districts.length === 0) return { skipped: 'unknown district' };
  const { point, problem } = row.point
    ? locate(row.point, address.districts, BORDER_MARGIN_M)
    : {};
  return {
    warning: problem,
    values: [
      code,
      row.source,
      name,
      JSON.stringify(address),
      row.yearBuilt,
      row.tenure === '임대' || name.includes('임대'),
      row.units,
      ifKnown(row.builder),
      ifKnown(row.heating),
      believableParking(row),
      point ? pointLiteral(point) : null,
    ],
  };
}

export const kaptBasics = defineLayout({
  kind: 'K-apt basic',
  columns: {
    단지코드: textCell,
    단지명: textCell,
    법정동주소: textCell,
    도로명주소: textCell,
    사용승인일: yearCell,
    분양형태: textCell,
    세대수: countCell,
    시공사: textCell,
    난방방식: textCell,
    총주차대수: countCell,
  },
  optional: ['분양형태'],
  read: row =>
    readListing({
      source: 'kapt',
      code: row.단지코드,
      name: row.단지명,
      address: parseAddress(row.법정동주소, row.도로명주소),
      yearBuilt: row.사용승인일,
      tenure: row.분양형태,
      units: row.세대수,
      builder: row.시공사,
      heating: row.난방방식,
      parkingSpaces: row.총주차대수,
    }),
  storage,
});

/** 나머지주소 holds the lot, the name, or the road's building number again. */
const lotIn = (remainder: string, roadAddress: string): string =>
  roadAddress.endsWith(` ${remainder.split(' ')[0]}`) ? '' : remainder;

export const seoulComplexes = defineLayout({
  kind: 'Seoul complexes',
  columns: {
    'k-아파트코드': textCell,
    'k-아파트명': textCell,
    kapt도로명주소: textCell,
    '주소(시군구)': textCell,
    '주소(읍면동)': textCell,
    나머지주소: textCell,
    'k-사용검사일-사용승인일': yearCell,
    'k-세대타입(분양형태)': textCell,
    'k-전체세대수': countCell,
    'k-건설사(시공사)': textCell,
    'k-난방방식': textCell,
    주차대수: countCell,
    좌표X: degreesCell,
    좌표Y: degreesCell,
  },
  optional: ['나머지주소', 'k-세대타입(분양형태)'],
  read: row =>
    readListing({
      source: 'seoul',
      code: row['k-아파트코드'],
      name: row['k-아파트명'],
      address: parseAddress(
        `서울 ${row['주소(시군구)']} ${row['주소(읍면동)']} ${lotIn(row.나머지주소, row.kapt도로명주소)}`,
        row.kapt도로명주소,
      ),
      yearBuilt: row['k-사용검사일-사용승인일'],
      tenure: row['k-세대타입(분양형태)'],
      units: row['k-전체세대수'],
      builder: row['k-건설사(시공사)'],
      heating: row['k-난방방식'],
      parkingSpaces: row.주차대수,
      point: { lng: row.좌표X, lat: row.좌표Y },
    }),
  storage,
});
