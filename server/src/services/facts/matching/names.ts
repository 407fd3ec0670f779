/** A complex's name, reduced to what tells it from its neighbours. */
export interface Name {
  letters: string;
  /** Of its 차 or 단지. */
  numbers: number[];
}

const ROMAN_NUMERALS = 'ⅠⅡⅢⅣⅤⅥⅦⅧⅨⅩ';
/** The feed tells namesakes apart by lot or building: "(627-120)", "(1~5동)". */
const LOT_OR_BUILDINGS = /\([\d\s,~동-]+\)|\d{3}동/g;
const FILLER = /아파트|apt|주상복합|(?<=\d)(차|단지)|제(?=\d)/g;

const BRANDS_IN_HANGUL: [RegExp, string][] = [
  [/e-?편한/g, '이편한'],
  [/i[-']?park/g, '아이파크'],
  [/sk/g, '에스케이'],
  [/lg/g, '엘지'],
  [/lh/g, '엘에이치'],
  [/kcc/g, '케이씨씨'],
  [/dmc/g, '디엠씨'],
  [/view/g, '뷰'],
  [/더[#샾]/g, '더샵'],
];

/** 당산동4가 is 당산 or 당산동 in a name, and 영등포구 is 영등포. */
const spellingsOf = (place: string): string[] =>
  [
    place.replace(/\d+가$/, ''),
    place.replace(/[동읍면리시군구]?(\d+가)?$/, ''),
  ].filter(spelling => spelling.length > 1);

/** `places` are left out: K-apt says 신길삼환 where the feed says 삼환. */
export function reduceName(name: string, places: string[]): Name {
  let text = name
    .replace(/[Ⅰ-Ⅹ]/g, numeral => `${ROMAN_NUMERALS.indexOf(numeral) + 1}차`)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((\d)\)/, '$1차')
    .replace(LOT_OR_BUILDINGS, '');
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  text = text.replace(/\s/g, '').replace(FILLER, '');
  for (const [latin, hangul] of BRANDS_IN_HANGUL) {
    text = text.replace(latin, hangul);
  }
  let letters = text.replace(/\P{L}/gu, '');
  for (const place of places.flatMap(spellingsOf)) {
    letters = letters.replace(place, '') || letters;
  }
  return { letters, numbers };
}

const sameNumbers = (a: Name, b: Name): boolean =>
  a.numbers.join() === b.numbers.join();

const shareNumber = (a: Name, b: Name): boolean =>
  a.numbers.some(number => b.numbers.includes(number));

export const isSameName = (a: Name, b: Name): boolean =>
  a.letters !== '' && a.letters === b.letters && sameNumbers(a, b);

/** Enough to choose at one address: 현대2차 is like 현대홈타운1,2차. */
export const isLikeName = (a: Name, b: Name): boolean =>
  a.letters !== '' &&
  b.letters !== '' &&
  (a.letters.includes(b.letters) || b.letters.includes(a.letters)) &&
  (sameNumbers(a, b) || shareNumber(a, b));

export const numbersConflict = (a: Name, b: Name): boolean =>
  a.numbers.length > 0 && b.numbers.length > 0 && !shareNumber(a, b);
