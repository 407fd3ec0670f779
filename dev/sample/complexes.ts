import { diceFor } from './dice.ts';
import { SAMPLE_DISTRICTS, type SampleDistrict } from './districts.ts';

export interface SampleComplex {
  district: string;
  complexId: string;
  name: string;
  dongName: string;
  lot: string;
  roadName: string;
  roadNumber: number;
  yearBuilt: number;
  lat: number;
  lng: number;
  areas: number[];
  topFloor: number;
  manwonPerM2: number;
}

const COMPLEXES_PER_DISTRICT = 7;

// Invented brands: a made-up price must not be taken for a real complex's.
const BRANDS =
  '한빛타운 푸른숲 리버뷰 하늘공원 은빛2단지 솔빛마을 센트럴가든 호수마을 햇살파크 누리채 별빛1차 가온힐스 라온스퀘어'.split(
    ' ',
  );
const FLOOR_PLANS = [
  [59.97, 84.97],
  [59.92, 84.88, 114.7],
  [49.5, 59.76, 84.93],
  [74.6, 84.99, 101.52],
  [84.95, 118.12, 147.6],
];

export function inventComplex(
  district: SampleDistrict,
  index: number,
): SampleComplex {
  const complexId = `${district.code}-${index + 1}`;
  const dice = diceFor(complexId);
  const dongName = district.dongNames[index % district.dongNames.length]!;
  const place = dongName.replace(/(?<=..)동(\d가)?$/, '');
  const yearBuilt = dice.between(1992, 2021);
  return {
    district: district.code,
    complexId,
    name: place + BRANDS[(Number(district.code) + index) % BRANDS.length],
    dongName,
    lot: String(100 * index + dice.between(1, 99)),
    roadName: district.roadName,
    roadNumber: 40 * index + dice.between(1, 39),
    yearBuilt,
    lat: district.lat + dice.between(-40, 40) / 10_000,
    lng: district.lng + dice.between(-50, 50) / 10_000,
    areas: dice.pick(FLOOR_PLANS),
    topFloor: dice.between(15, 35),
    manwonPerM2:
      district.manwonPerM2 * dice.around(1 + (yearBuilt - 2006) / 90, 0.05),
  };
}

export const SAMPLE_COMPLEXES: SampleComplex[] = SAMPLE_DISTRICTS.flatMap(
  district =>
    Array.from({ length: COMPLEXES_PER_DISTRICT }, (_, index) =>
      inventComplex(district, index),
    ),
);
