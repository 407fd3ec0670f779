import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { complexFactsSchema } from '@jipkkachi/core';
import { afterAll, beforeEach } from 'vitest';
import { runImport } from '../../../server/src/commands/import.ts';
import { findFacts } from '../../../server/src/services/facts/findFacts.ts';
import { filing, MAPO, startWorld } from '../../support/world.ts';

/** In 염리동, where the world's default complex stands. */
export const HOME = { lng: 126.946, lat: 37.55 };
export const HOME_PARCEL = '1144010100105200000';

export const northOfHome = (metres: number) => ({
  lng: HOME.lng,
  lat: HOME.lat + metres / 111_195,
});

export const basicRow = (changes = {}) => ({
  시도: '서울특별시',
  단지코드: 'A10000001',
  단지명: '마포한빛타운아파트',
  법정동주소: '서울특별시 마포구 염리동 520- 마포한빛타운아파트',
  도로명주소: '서울특별시 마포구 백범로 99,서울특별시 마포구 백범로 101',
  사용승인일: '20040718',
  세대수: '1360.0',
  난방방식: '지역난방',
  시공사: '(주)똠방건설',
  총주차대수: '1700',
  '전기차충전시설(상세)': '◆1◆|지하|벽부형충전기|완속|4|',
  ...changes,
});

export const seoulRow = (changes = {}) => ({
  'k-아파트코드': 'A10000001',
  'k-아파트명': '염리한빛타운',
  kapt도로명주소: '서울특별시 마포구 백범로 99',
  '주소(시군구)': '마포구',
  '주소(읍면동)': '염리동',
  'k-난방방식': '개별난방',
  'k-전체세대수': '1000',
  'k-건설사(시공사)': '한빛건설',
  'k-사용검사일-사용승인일': '2004-07-18 00:00:00.0',
  주차대수: '1100',
  좌표X: HOME.lng,
  좌표Y: HOME.lat,
  ...changes,
});

const FACT_TABLES = [
  'listings',
  'listing_matches',
  'matched_districts',
  'billed_areas',
  'common_fees',
  'dong_parcels',
  'station_stops',
  'schools',
  'school_zones',
];

/** One world for a test file. Each test starts with one complex and no facts. */
export async function factsWorld() {
  const world = await startWorld({ districts: [MAPO] });
  const folder = await mkdtemp(join(tmpdir(), 'jipkkachi-facts-'));
  world.feed.add(filing());
  await world.loadQuickly();

  beforeEach(async () => {
    await world.sql(FACT_TABLES.map(name => `delete from ${name}`).join(';'));
  });
  afterAll(async () => {
    await world.stop();
    await rm(folder, { recursive: true });
  });

  return {
    world,
    pathTo: (name: string) => join(folder, name),

    /** Returns what the closing log line says of each file. */
    async importFiles(...files: (string | Promise<string>)[]) {
      await runImport(world.context, await Promise.all(files));
      return world.logs.at(-1).imported;
    },

    factsOf: async (complexId = filing().complexId) =>
      complexFactsSchema.parse(await findFacts(world.context.db, complexId)),

    /** Differs if any row was so much as rewritten. */
    storedRows: () =>
      Promise.all(
        [...FACT_TABLES, 'data_version'].map(name =>
          world.sql(`select xmin, t::text from ${name} t order by 2`),
        ),
      ),
  };
}
