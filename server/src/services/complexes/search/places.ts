import { provinceCodeOf, REGIONS } from '@jipkkachi/core';
import { normalize } from './spelling.ts';

const SHORTEST_PLACE_NAME = 2;
/** 경기도 성남시 분당구 정자동 */
const ADDRESS_PARTS = 4;
const UNIT = /(?:[시군구읍면동리도]|-(?:si|gun|gu|do))$/;

/** "당산동5가" is also "당산동" and "당산"; "서울특별시" is also "서울시". */
export const placeNames = (official: string): string[] =>
  [
    ...new Set(
      official.split(' ').flatMap(word => {
        const plain = word.replace(/\d+가$|(?:통합)?특별(?:자치)?|광역/, '');
        return [word, plain, plain.replace(UNIT, '')];
      }),
    ),
  ]
    .map(normalize)
    .filter(name => name.length >= SHORTEST_PLACE_NAME);

/** What people call a district and its province. */
export const districtNames = (districtCode: string): string[] =>
  placeNames(
    REGIONS.filter(({ code }) =>
      [districtCode, provinceCodeOf(districtCode)].includes(code),
    )
      .flatMap(({ name, nameEn, shortName, level }) => [
        name,
        nameEn,
        // A merged province, 전남광주, still goes by each half.
        ...((level === 'province' && shortName.match(/../g)) || []),
      ])
      .join(' '),
  );

/** The text itself, and what is left as place names come off either end. */
export function withoutPlaces(text: string, names: string[]): string[] {
  const rests = new Set([text]);
  for (let part = 0; part < ADDRESS_PARTS; part++) {
    for (const rest of [...rests]) {
      for (const name of names) {
        if (rest.startsWith(name)) rests.add(rest.slice(name.length));
        if (rest.endsWith(name)) rests.add(rest.slice(0, -name.length));
      }
    }
  }
  return [...rests];
}
