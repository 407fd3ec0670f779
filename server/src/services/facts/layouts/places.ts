import { pointLiteral, sqlAround } from '../geometry.ts';
import { splitAddress } from '../matching/addresses.ts';
import { NEARBY_M } from '../nearby/placesNear.ts';
import type { SchoolLevel } from '../nearby/schools.ts';
import { degreesCell, textCell } from './cells.ts';
import { defineLayout, type Reading, type Storage } from './layout.ts';
import { locate, type PointCells } from './locate.ts';

/** Wide, as 미금역's address is in the wrong 구; 양원역's point is 190 km out. */
const BORDER_MARGIN_M = 10_000;

const SCHOOL_LEVELS = new Map<string, SchoolLevel>([
  ['초등학교', 'elementary'],
  ['중학교', 'middle'],
  ['고등학교', 'high'],
]);

/** Each file covers the country, so a place that it leaves out has closed. */
const storageIn = (table: string): Storage => ({
  staging: `like ${table}`,
  table,
  rows: staged => `table ${staged}`,
  replaces: () => 'true',
  matched: `exists (select from homes h
                    where h.location <@ ${sqlAround('s.location', NEARBY_M)})`,
});

function readPlace(
  labels: string[],
  place: PointCells & { address: string },
): Reading {
  if (labels.includes('')) return { skipped: 'no name' };
  const { point, problem } = locate(
    place,
    splitAddress(place.address).districts,
    BORDER_MARGIN_M,
  );
  return point
    ? { values: [...labels, pointLiteral(point)] }
    : { skipped: problem };
}

/** 교대(법원·검찰청), 교대역 and 교대 are all 교대역. */
function stationName(written: string): string {
  const name = written.replace(/\(.*\)|\s/g, '').replace(/역$/, '');
  return name && `${name}역`;
}

/** "부산 도시철도 2호선" is 2호선 to anyone who lives near it. */
const lineName = (written: string): string =>
  written.replace(/^.*(철도|지하철) /, '');

export const stations = defineLayout({
  kind: 'stations',
  columns: {
    역사명: textCell,
    노선명: textCell,
    역위도: degreesCell,
    역경도: degreesCell,
    역사도로명주소: textCell,
  },
  optional: ['역사도로명주소'],
  read: row =>
    readPlace([stationName(row.역사명), lineName(row.노선명)], {
      lng: row.역경도,
      lat: row.역위도,
      address: row.역사도로명주소,
    }),
  storage: storageIn('station_stops'),
});

export const schools = defineLayout({
  kind: 'schools',
  columns: {
    학교명: textCell,
    학교급구분: textCell,
    운영상태: textCell,
    위도: degreesCell,
    경도: degreesCell,
    소재지지번주소: textCell,
  },
  optional: ['소재지지번주소'],
  read(row) {
    const level = SCHOOL_LEVELS.get(row.학교급구분);
    if (row.운영상태 !== '운영') return { skipped: 'not open' };
    if (!level) return { skipped: 'another kind of school' };
    return readPlace([row.학교명, level], {
      lng: row.경도,
      lat: row.위도,
      address: row.소재지지번주소,
    });
  },
  storage: storageIn('schools'),
});
