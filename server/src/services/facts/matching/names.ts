/** A complex's name, reduced to what tells it from its neighbours. */
export interface Name {
  /** Its letters, in each way that they can be read. */
  readings: string[];
  /** Of its 차 or 단지. */
  numbers: number[];
}

const ROMAN_NUMERALS = 'ⅠⅡⅢⅣⅤⅥⅦⅧⅨⅩ';
/** What the feed adds to a name: "(627-120)", "(1~5동)", "(고층)". */
const FEED_NOTE = /\(([\d\s,~동-]+|고층)\)/g;
/** The 3동 of 대림3동현대 is part of a place's name. */
const NUMBERED_DONG = /(?<=[가-힣])\d동(?=[가-힣])/;
const FILLER = /아파트|apt|주상복합|제?\d+(차|단지)/g;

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

/** In 당산동, 당산동삼익 is 삼익; in 오류동, 오류동부골든 is 동부골든. */
const PLACE_ENDINGS = [/\d+가$/, /[동읍면리시군구]?(\d+가)?$/];

const without = (letters: string, place: string): string =>
  (place.length > 1 && letters.replace(place, '')) || letters;

/** `places` are left out: K-apt says 신길삼환 where the feed says 삼환. */
export function reduceName(name: string, places: string[]): Name {
  const text = name
    .replace(/[Ⅰ-Ⅹ]/g, numeral => `${ROMAN_NUMERALS.indexOf(numeral) + 1}차`)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((\d)\)/, '$1차')
    .replace(FEED_NOTE, '')
    .replace(NUMBERED_DONG, '');
  const letters = BRANDS_IN_HANGUL.reduce(
    (spelled, [latin, hangul]) => spelled.replace(latin, hangul),
    text.replace(/\s/g, '').replace(FILLER, ''),
  ).replace(/\P{L}/gu, '');
  return {
    readings: PLACE_ENDINGS.map(ending =>
      places.map(place => place.replace(ending, '')).reduce(without, letters),
    ).filter(Boolean),
    numbers: (text.match(/\d+/g) ?? []).map(Number),
  };
}

const sameNumbers = (a: Name, b: Name): boolean =>
  a.numbers.join() === b.numbers.join();

export const shareNumber = (a: Name, b: Name): boolean =>
  a.numbers.some(number => b.numbers.includes(number));

const someReading = (
  a: Name,
  b: Name,
  agree: (ours: string, theirs: string) => boolean,
): boolean =>
  a.readings.some(ours => b.readings.some(theirs => agree(ours, theirs)));

/** 백련산힐스테이트 is 힐스테이트백련산, but 한신 is not 신한. */
const isSwapped = (x: string, y: string): boolean =>
  x.length === y.length && (x + x).slice(2, -2).includes(y);

export const isSameName = (a: Name, b: Name): boolean =>
  sameNumbers(a, b) && someReading(a, b, (x, y) => x === y || isSwapped(x, y));

/** Enough to choose at one address: 현대2차 is like 현대홈타운1,2차. */
export const isLikeName = (a: Name, b: Name): boolean =>
  (sameNumbers(a, b) || shareNumber(a, b)) &&
  someReading(a, b, (x, y) => x.includes(y) || y.includes(x));

export const numbersConflict = (a: Name, b: Name): boolean =>
  a.numbers.length > 0 && b.numbers.length > 0 && !shareNumber(a, b);
