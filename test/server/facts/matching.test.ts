import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addressIn,
  parseAddress,
} from '../../../server/src/services/facts/matching/addresses.ts';
import { matchComplexes } from '../../../server/src/services/facts/matching/matchComplexes.ts';

const place = (name, yearBuilt, lot, road = '', district = '26350') => ({
  id: name,
  code: name,
  name,
  yearBuilt,
  rental: false,
  address: addressIn([district], [lot], [road]),
});

/** "complex = listing" for a match, and "complex ? listing" for a doubt. */
const matches = (complexes, listings) =>
  matchComplexes(complexes, listings)
    .map(m => `${m.complexId} ${m.certain ? '=' : '?'} ${m.code}`)
    .sort();

describe('an address', () => {
  test('lists several lots and roads, and ends with a name', () => {
    expect(
      parseAddress(
        '서울특별시 영등포구 당산동4가 208-,서울특별시 영등포구 당산동4가 산 29-1 한빛1,2차',
        '서울특별시 영등포구 당산로41길 23,서울시 영등포구 도신로 29길28-1',
      ),
    ).toEqual({
      districts: ['11560'],
      dongs: ['당산동4가'],
      lots: ['당산동4가 208', '당산동4가 산29-1'],
      roads: ['당산로41길 23', '도신로29길 28-1'],
    });
  });

  test.each([
    ['경기도 용인처인구 포곡읍 둔전리 7', ['41461'], '포곡읍 둔전리 7'],
    ['경기도 용인시 처인구 역북동 7', ['41461'], '역북동 7'],
    ['경기도 광주시 태전동 7', ['41610'], '태전동 7'],
    ['경기도 시흥시 정왕동 7', ['41390'], '정왕동 7'],
    ['세종특별자치시  새롬동 7', ['36110'], '새롬동 7'],
    ['부산광역시 중구 영주동 7', ['26110'], '영주동 7'],
    ['충청북도 청주흥덕구 복대동 7', ['43113'], '복대동 7'],
    ['강원도 춘천시 퇴계동 7', ['51110'], '퇴계동 7'],
    ['광주광역시 남구 봉선동 7', ['12270'], '봉선동 7'],
    ['전라남도 순천시 조례동 7', ['12150'], '조례동 7'],
    ['전남광주통합특별시 남구 봉선동 7', ['12270'], '봉선동 7'],
    ['인천광역시 서구 당하동 7', ['28275', '28290'], '당하동 7'],
  ])('%s is in %j', (text, districts, lot) => {
    expect(parseAddress(text, '')).toMatchObject({ districts, lots: [lot] });
  });
});

describe('a complex matches', () => {
  const complex = place('한빛', 2004, '우동 10', '해운대로 5');
  const onLot = place('같은 지번', 2004, '우동 10');
  const onRoad = place('같은 도로', 2004, '좌동 99', '해운대로 5');
  const namesake = place('한빛아파트', 2005, '우동 77');

  test('by lot, then by road, then by name', () => {
    expect(matches([complex], [namesake, onRoad, onLot])).toEqual([
      '한빛 = 같은 지번',
    ]);
    expect(matches([complex], [namesake, onRoad])).toEqual([
      '한빛 = 같은 도로',
    ]);
    expect(matches([complex], [namesake])).toEqual(['한빛 = 한빛아파트']);
  });

  test.each([
    ['삼환', '재송삼환아파트'],
    ['동부골든', '재송동부골든'],
    ['현대(627-120)', '해운대 현대'],
    ['주공6(고층)', '재송주공 제6단지'],
    ['에스케이뷰', 'SK VIEW'],
    ['크라운빌Ⅱ', '크라운빌2차'],
    ['장산힐스테이트', '힐스테이트장산'],
  ])('by the name %s to %s', (ours, theirs) => {
    expect(
      matches([place(ours, 2004, '재송동 1')], [place(theirs, 2004, '재송동')]),
    ).toEqual([`${ours} = ${theirs}`]);
  });

  test('its own listing among several on one lot', () => {
    const onOneLot = names => names.map(name => place(name, 1988, '우동 10'));
    expect(
      matches(onOneLot(['한신', '청구']), onOneLot(['청구타운', '한신타운'])),
    ).toEqual(['청구 = 청구타운', '한신 = 한신타운']);
  });

  test('a listing whose name covers it and its neighbour', () => {
    expect(
      matches(
        [place('현대1차', 1990, '우동 10'), place('현대2차', 1991, '우동 10')],
        [place('현대1,2차', 1990, '우동 10')],
      ),
    ).toEqual(['현대1차 = 현대1,2차', '현대2차 = 현대1,2차']);
  });

  test('the flats for sale, and never the rental block beside them', () => {
    const rental = { ...place('한빛임대', 2004, '우동 10'), rental: true };
    expect(matches([complex], [rental])).toEqual([]);
    expect(matches([complex], [rental, onLot])).toEqual(['한빛 = 같은 지번']);
  });
});

describe('a complex does not match', () => {
  test.each([
    [
      'other digits',
      place('해운대자이2단지', 2013, '우동 2'),
      place('해운대자이', 2013, '우동 1'),
    ],
    [
      'a Roman numeral',
      place('크라운빌Ⅱ', 2015, '우동 2'),
      place('크라운빌', 2015, '우동 1'),
    ],
    [
      'a sequel on the same lot',
      place('크라운빌Ⅱ', 2021, '우동 1'),
      place('크라운빌', 2015, '우동 1'),
    ],
    [
      'another number on the same lot',
      place('주공1단지', 1990, '우동 1'),
      place('주공2단지', 1990, '우동 1'),
    ],
    [
      'a rebuilding on the same lot',
      place('현대', 1982, '우동 1'),
      place('현대', 2020, '우동 1'),
    ],
    ['two years', place('현대', 1992, '우동 2'), place('현대', 1990, '우동 1')],
    [
      'an unknown year',
      place('현대', null, '우동 2'),
      place('현대', 1990, '우동 1'),
    ],
    [
      'another dong',
      place('현대', 1990, '좌동 1'),
      place('현대', 1990, '우동 1'),
    ],
    [
      'another district',
      place('현대', 1990, '중동 1', '중앙로 1', '11440'),
      place('현대', 1990, '중동 1', '중앙로 1'),
    ],
    [
      'the order of two letters',
      place('한신', 1990, '우동 2'),
      place('신한', 1990, '우동 1'),
    ],
    [
      'names that are only lots',
      place('(627-120)', 1990, '우동 2'),
      place('(1-1)', 1990, '우동 1'),
    ],
  ])('across %s', (_, complex, listing) => {
    expect(matches([complex], [listing])).toEqual([]);
  });

  test('either of two listings that fit equally', () => {
    expect(
      matches(
        [place('캐슬', 2023, '우동 1')],
        [
          place('캐슬1단지', 2023, '우동 1'),
          place('캐슬2단지', 2023, '우동 1'),
        ],
      ),
    ).toEqual(['캐슬 ? 캐슬1단지', '캐슬 ? 캐슬2단지']);
  });

  test('the listing of another complex on its lot', () => {
    const first = place('해운대자이', 2013, '우동 1');
    expect(
      matches([first, place('해운대자이2단지', 2013, '우동 1')], [first]),
    ).toEqual(['해운대자이 = 해운대자이', '해운대자이2단지 ? 해운대자이']);
  });

  test('a listing that joins the work of two builders', () => {
    expect(
      matches(
        [place('현대', 1988, '우동 1'), place('우성', 1988, '우동 1')],
        [place('현대우성', 1988, '우동 1')],
      ),
    ).toEqual(['우성 ? 현대우성', '현대 ? 현대우성']);
  });

  test("by name a listing at its namesake's address", () => {
    expect(
      matches(
        [
          place('현대(10)', 1990, '우동 10'),
          place('현대(20)', 1990, '우동 20'),
        ],
        [place('현대', 1990, '우동 10')],
      ),
    ).toEqual(['현대(10) = 현대', '현대(20) ? 현대']);
  });
});

test('no order of rows changes the matches, and a match has no rival', () => {
  const places = fc.uniqueArray(
    fc
      .tuple(
        fc.constantFrom(
          '현대',
          '현대1차',
          '현대2차',
          '현대1,2차',
          '현대타운',
          '삼환',
        ),
        fc.integer({ min: 1990, max: 1993 }),
        fc.constantFrom('우동 1', '우동 2', '우동', '좌동 1'),
        fc.constantFrom('', '해운대로 1', '해운대로 2'),
      )
      .map(parts => place(...parts)),
    { selector: ({ name }) => name },
  );
  fc.assert(
    fc.property(places, places, (complexes, listings) => {
      const found = matches(complexes, listings);
      expect(matches(complexes.toReversed(), listings.toReversed())).toEqual(
        found,
      );
      for (const match of found.filter(line => line.includes('='))) {
        const [name] = match.split(' ');
        expect(found.filter(line => line.startsWith(`${name} `))).toEqual([
          match,
        ]);
      }
    }),
    { seed: 4 },
  );
});
