import { DISTRICT_CODES, RETIRED_DISTRICTS } from '@jipkkachi/core';
import { bbox } from '@turf/bbox';
import type { BBox } from 'geojson';
import polylabel from 'polylabel';
import type { Position, Shape } from '../files/shapefiles.ts';
import {
  isInKorea,
  ringLiteral,
  sqlZoneContains,
  type Point,
} from '../geometry.ts';
import { textCell } from './cells.ts';
import { defineLayout, type Reading } from './layout.ts';

const NO_SHAPE: Reading = { skipped: 'no shape' };
const MISPLACED: Reading = {
  unreadable: 'the shape is outside Korea; is the .prj file right?',
};

/** A district that was split has new dong codes, which no table gives. */
const CURRENT_CODES = new Map<string, string | undefined>([
  ...DISTRICT_CODES.map(code => [code, code] as const),
  ...RETIRED_DISTRICTS.filter(({ keptDongCodes }) => keptDongCodes).map(
    ({ code, successors }) => [code, successors[0]] as const,
  ),
]);

const boundsOf = (coordinates: Position[]): BBox =>
  bbox({ type: 'MultiPoint', coordinates });

/** Far from every edge; the centre of an L-shaped parcel is not even in it. */
function pointInside({ parts, toPoint }: Shape): Point {
  const poles = parts.map(rings => {
    const [left, bottom, right, top] = boundsOf(rings.flat());
    return polylabel(rings, Math.min(right - left, top - bottom) / 10);
  });
  return toPoint(poles.reduce((a, b) => (b.distance > a.distance ? b : a)));
}

export const parcels = defineLayout({
  kind: 'parcels',
  columns: {
    A1: textCell.refine(
      cell => /^(\d{19})?$/.test(cell),
      'is not a 19-digit parcel number',
    ),
  },
  read({ A1: number }, shape) {
    if (!shape?.parts.length) return NO_SHAPE;
    const district = CURRENT_CODES.get(number.slice(0, 5));
    if (!district) return { skipped: 'district unknown or since split' };
    const point = pointInside(shape);
    if (!isInKorea(point)) return MISPLACED;
    const dongCode = district + number.slice(5, 10);
    return { values: [dongCode, number.slice(10), point.lng, point.lat] };
  },
  storage: {
    staging: 'dong_code text collate "C", lot integer, lng real, lat real',
    table: 'dong_parcels',
    // A lot that has left the map stays: the feed may still know a complex by it.
    rows: staged => `
      select dong_code, array_agg(lot order by lot) as lots,
             array_agg(lng order by lot) as lngs,
             array_agg(lat order by lot) as lats
      from (
        select distinct on (dong_code, lot) * from (
          select *, true as in_file from ${staged}
          union all
          select dong_code, stored.*, false
          from dong_parcels, unnest(lots, lngs, lats) stored
          where dong_code in (select distinct dong_code from ${staged})
        ) every_copy order by dong_code, lot, in_file desc, lng, lat
      ) parcels group by dong_code`,
    replaces: staged =>
      `dong_code in (select distinct dong_code from ${staged})`,
    matched: `s.dong_code || lpad(s.lot::text, 9, '0')
              in (select parcel_number from complexes)`,
  },
});

/** Many offices have a 1학교군: Busan's 서부교육지원청's is "서부 1학교군". */
function zoneName(name: string, office: string): string {
  if (!/^제?\d/.test(name)) return name;
  const area = office
    .replace(/교육(지원)?청$/, '')
    .replace(/^.+?(특별시|광역시|도)(?=..)/, '');
  return `${area} ${name}`.trim();
}

export const schoolZones = defineLayout({
  kind: 'school zones',
  columns: { HAKGUDO_NM: textCell, EDU_NM: textCell },
  read({ HAKGUDO_NM: name, EDU_NM: office }, shape) {
    if (!shape?.parts.length) return NO_SHAPE;
    if (!name) return { skipped: 'no name' };
    const rings = shape.parts.flat().map(ring => ring.map(shape.toPoint));
    if (!rings.flat().every(isInKorea)) return MISPLACED;
    const polygons = rings.map(ring => `"${ringLiteral(ring)}"`);
    // The two files have the same columns, so the name tells the level.
    const isElementary = /통학|초[^중]*$/.test(name) && !/학교?군/.test(name);
    return {
      values: [
        zoneName(name, office),
        isElementary ? 'elementary' : 'middle',
        boundsOf(rings.flat().map(({ lng, lat }) => [lng, lat])).join(),
        `{${polygons.join()}}`,
      ],
    };
  },
  storage: {
    staging: 'like school_zones',
    table: 'school_zones',
    rows: staged => `table ${staged}`,
    replaces: staged => `level in (select level from ${staged})`,
    matched: `exists (select from homes h
                      where ${sqlZoneContains('s', 'h.location')})`,
  },
});
