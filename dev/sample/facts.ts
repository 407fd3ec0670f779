import { join } from 'node:path';
import {
  addMonths,
  kstDay,
  monthOf,
  regionNames,
  systemClock,
} from '@jipkkachi/core';
import type { Point } from '../../server/src/services/facts/geometry.ts';
import type { SampleComplex } from './complexes.ts';
import { diceFor } from './dice.ts';
import {
  shapefileParts,
  squareAround,
  writeCsv,
  writeWorkbook,
  writeZip,
  type Row,
  type ShapeRecord,
} from './factFiles.ts';

const NOTICE = '개발용으로 만든 예시 자료입니다.';
// Invented, like the complexes that they built.
const BUILDERS = [
  '한빛건설(주)',
  '(주)누리종합건설',
  '가온산업개발',
  '솔빛건설',
];
const HEATING = ['개별난방', '개별난방', '지역난방', '중앙난방'];
const PROVINCES_WITH_SUBWAY = /^(11|26|27|28|30|41)/;

const { fullName } = regionNames('ko');

const placeOf = ({ dongName }: SampleComplex): string =>
  dongName.replace(/(?<=..)동(\d가)?$/, '');

function nearby({ lng, lat }: Point, seed: string): Point {
  const dice = diceFor(seed);
  return {
    lng: lng + dice.between(-50, 50) / 10_000,
    lat: lat + dice.between(-40, 40) / 10_000,
  };
}

function kaptRows(
  complex: SampleComplex,
  index: number,
): Record<'basic' | 'area' | 'fee', Row> {
  const dice = diceFor(`facts ${complex.complexId}`);
  const district = fullName(complex.district);
  const units = dice.between(240, 2400);
  const area = units * dice.between(85, 125);
  const month = addMonths(monthOf(kstDay(systemClock())), -2);
  const identity = { 단지코드: `A${90_000_000 + index}`, 단지명: complex.name };
  return {
    basic: {
      ...identity,
      법정동주소: `${district} ${complex.dongName} ${complex.lot} ${complex.name}`,
      도로명주소: `${district} ${complex.roadName} ${complex.roadNumber}`,
      사용승인일: `${complex.yearBuilt}0630`,
      세대수: units.toFixed(1),
      난방방식: dice.pick(HEATING),
      시공사: dice.pick(BUILDERS),
      총주차대수: Math.round((units * dice.between(85, 160)) / 100),
    },
    area: { ...identity, 관리비부과면적: area },
    fee: {
      ...identity,
      '발생년월(YYYYMM)': month.replace('-', ''),
      공용관리비계: area * dice.between(950, 1650),
    },
  };
}

const parcelOf = (complex: SampleComplex): ShapeRecord => ({
  // The stand-in feed gives every dong the code 10100.
  attributes: {
    A1: `${complex.district}101001${complex.lot.padStart(4, '0')}0000`,
  },
  rings: [squareAround(complex, 60)],
});

function stationBy(complex: SampleComplex, index: number): Row {
  const name = `${placeOf(complex)}역`;
  const { lng, lat } = nearby(complex, name);
  return {
    역사명: name,
    노선명: `${(index % 3) + 1}호선`,
    역위도: lat,
    역경도: lng,
  };
}

const schoolsBy = (complex: SampleComplex): Row[] =>
  ['초등학교', '중학교', '고등학교'].map(level => {
    const name = placeOf(complex) + level;
    const { lng, lat } = nearby(complex, name);
    return {
      학교명: name,
      학교급구분: level,
      운영상태: '운영',
      위도: lat,
      경도: lng,
    };
  });

/** Tiny, since the sample's dongs are intermingled. */
const zoneOf = (complex: SampleComplex, name: string): ShapeRecord => ({
  attributes: { HAKGUDO_NM: name, EDU_NM: '중부교육지원청' },
  rings: [squareAround(complex, 10)],
});

/** Writes every kind of fact as the government would. Returns the paths. */
export function writeSampleFactFiles(
  folder: string,
  complexes: SampleComplex[],
): Promise<string[]> {
  const kapt = complexes.map(kaptRows);
  const onePerDong = [
    ...new Map(
      complexes.map(complex => [complex.district + complex.dongName, complex]),
    ).values(),
  ];
  const workbook = (name: string, rows: Row[]): Promise<string> =>
    writeWorkbook(join(folder, `${name}.xlsx`), rows, NOTICE);
  const shapefile = (
    name: string,
    recordOf: (complex: SampleComplex) => ShapeRecord,
  ): Promise<string> =>
    writeZip(
      join(folder, `${name}.zip`),
      shapefileParts(name, complexes.map(recordOf)),
    );

  return Promise.all([
    workbook(
      '단지_기본정보',
      kapt.map(({ basic }) => basic),
    ),
    workbook(
      '단지_면적정보',
      kapt.map(({ area }) => area),
    ),
    workbook(
      '단지_관리비정보',
      kapt.map(({ fee }) => fee),
    ),
    workbook(
      '전체_도시철도역사정보',
      onePerDong
        .filter(({ district }) => PROVINCES_WITH_SUBWAY.test(district))
        .map(stationBy),
    ),
    writeCsv(join(folder, '초중등학교위치.csv'), onePerDong.flatMap(schoolsBy)),
    shapefile('AL_D002', parcelOf),
    shapefile('초등학교통학구역', complex =>
      zoneOf(complex, `${placeOf(complex)}초통학구역`),
    ),
    shapefile('중학교학교군', complex => zoneOf(complex, '2학교군')),
  ]);
}
