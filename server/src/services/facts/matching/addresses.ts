import { REGIONS, RETIRED_DISTRICTS, regionNames } from '@jipkkachi/core';

/** Where a complex is, in one spelling whatever the source. */
export interface Address {
  /** Today's codes: several if the source's district has since been split. */
  districts: string[];
  /** "신길동", "와부읍 도곡리" */
  dongs: string[];
  /** "신길동 102-8" */
  lots: string[];
  /** "도신로29길 28" */
  roads: string[];
}

const DONG_AND_LOT =
  /^((?:\S+[읍면] )?\S+[동가리로])(?: (산)? ?(\d+)(?:-(\d*))?(?:번지)?)?(?= |$)/;
const ROAD_AND_NUMBER =
  /(\S+[로길](?: \d+[가-힣]*길)?) ?(\d+)(?:-(\d+))?(?![\d가-힣])/;

/** 충청북도 and 충북 are 충북; 광주 is now one province with 전남. */
const provinceKey = (name: string): string =>
  name
    .replace(/^(충|전|경)[청라상]/, '$1')
    .slice(0, 2)
    .replace('광주', '전남');

/** K-apt writes 용인시 처인구 as 용인처인구. */
const districtKey = ([province = '', ...district]: string[]): string =>
  provinceKey(province) + district.join('').replace(/(?<=..)시(?=.+구$)/, '');

function indexDistricts(): Map<string, string[]> {
  const { fullName } = regionNames('ko');
  const current = REGIONS.filter(({ level }) => level === 'sigungu').map(
    ({ code }) => ({ name: fullName(code), successors: [code] }),
  );
  const index = new Map<string, string[]>();
  for (const { name, successors } of [...current, ...RETIRED_DISTRICTS]) {
    const words = name.split(' ');
    // A city's name alone stands for all of its 구.
    for (const key of [districtKey(words), districtKey(words.slice(0, 2))]) {
      index.set(key, [...new Set([...(index.get(key) ?? []), ...successors])]);
    }
  }
  return index;
}

const DISTRICTS_BY_NAME = indexDistricts();

/** Takes the province and district off the front of a written address. */
export function splitAddress(text: string): {
  districts: string[];
  rest: string;
} {
  const words = text.trim().split(/\s+/);
  for (const length of [3, 2, 1]) {
    const districts = DISTRICTS_BY_NAME.get(
      districtKey(words.slice(0, length)),
    );
    if (districts) return { districts, rest: words.slice(length).join(' ') };
  }
  return { districts: [], rest: '' };
}

const numbered = (main: string, sub?: string): string =>
  Number(sub) ? `${Number(main)}-${Number(sub)}` : `${Number(main)}`;

const distinct = (texts: (string | undefined)[]): string[] =>
  [...new Set(texts)].filter(text => text !== undefined);

/** From texts that start after the district: "신길동 439-", "도신로 29길28". */
export function addressIn(
  districts: string[],
  lotTexts: string[],
  roadTexts: string[],
): Address {
  const lots = lotTexts.map(text => DONG_AND_LOT.exec(text) ?? []);
  const roads = roadTexts.map(text => ROAD_AND_NUMBER.exec(text) ?? []);
  return {
    districts: distinct(districts),
    dongs: distinct(lots.map(([, dong]) => dong)),
    lots: distinct(
      lots.map(
        ([, dong, hill = '', main, sub]) =>
          main && `${dong} ${hill}${numbered(main, sub)}`,
      ),
    ),
    roads: distinct(
      roads.map(
        ([, road = '', main, sub]) =>
          main && `${road.replace(' ', '')} ${numbered(main, sub)}`,
      ),
    ),
  };
}

/** From a file's cells, each of which may list several whole addresses. */
export function parseAddress(lotCell: string, roadCell: string): Address {
  const lots = lotCell.split(',').map(splitAddress);
  const roads = roadCell.split(',').map(splitAddress);
  return addressIn(
    [...lots, ...roads].flatMap(({ districts }) => districts),
    lots.map(({ rest }) => rest),
    roads.map(({ rest }) => rest),
  );
}
