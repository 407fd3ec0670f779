import type { ComplexFacts, ComplexPoi } from '@jipkkachi/core';
import { selectRows, type Queryable } from '../../../db/sql.ts';
import { sqlZoneContains, type Point } from '../geometry.ts';
import { NEARBY_M, placesNear } from './placesNear.ts';

type Zone = ComplexFacts['schoolDistricts'][number];
export type SchoolLevel = NonNullable<ComplexPoi['schoolLevel']>;

const LEVELS: SchoolLevel[] = ['elementary', 'middle', 'high'];
const NEAREST_PER_LEVEL = 2;
/** A zone's own school is listed from further away than the others. */
const ZONE_SCHOOL_M = 4000;

export const zonesContaining = (db: Queryable, home: Point): Promise<Zone[]> =>
  selectRows<Zone>(
    db,
    `select distinct level, name from school_zones z
     where ${sqlZoneContains('z', 'point($1, $2)')} order by level, name`,
    [home.lng, home.lat],
  );

/**
 * "신양산초삽량초공동통학구역" names 신양산초 and 삽량초, but not 양산초.
 * "인동중학교군" is a group of middle schools, named after its place.
 */
function namesSchool(zoneName: string, schoolName: string): boolean {
  const shortName = schoolName.replaceAll(' ', '').replace(/등?학교/, '');
  return zoneName
    .replace(/\s|중학교?군/g, '')
    .split(shortName)
    .slice(0, -1)
    .some(before => /(^|[초중]|학구|학교군|분교장?|[^가-힣])$/.test(before));
}

export async function schoolsNear(
  db: Queryable,
  home: Point,
  zones: Zone[],
): Promise<ComplexPoi[]> {
  const schools = await placesNear<{ level: SchoolLevel }>(
    db,
    'schools',
    home,
    ZONE_SCHOOL_M,
  );
  return LEVELS.flatMap(level =>
    schools
      .filter(school => school.level === level)
      .map(({ name, distanceM }): ComplexPoi => ({
        kind: 'school',
        name,
        distanceM,
        lines: [],
        schoolLevel: level,
        schoolDistrict:
          zones.find(
            zone => zone.level === level && namesSchool(zone.name, name),
          )?.name ?? null,
      }))
      .filter(
        ({ schoolDistrict, distanceM }, rank) =>
          schoolDistrict || (rank < NEAREST_PER_LEVEL && distanceM <= NEARBY_M),
      ),
  );
}
