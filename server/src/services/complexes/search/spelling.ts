import { disassemble } from 'es-hangul';

/** One spelling for what sounds alike: English words, letters, and slips. */
// prettier-ignore
const READINGS: Record<string, string> = {
  castle: '캐슬', central: '센트럴', city: '시티', class: '클래스', edu: '에듀',
  first: '퍼스트', forest: '포레스트', hill: '힐', house: '하우스',
  lake: '레이크', leaders: '리더스', lotte: '롯데', mega: '메가',
  palace: '팰리스', park: '파크', plus: '플러스', prugio: '푸르지오',
  raemian: '래미안', river: '리버', sharp: '샵', sky: '스카이',
  state: '스테이트', suite: '스위트', the: '더', tower: '타워', town: '타운',
  urban: '어반', valley: '밸리', view: '뷰', vill: '빌', ville: '빌', xi: '자이',
  a: '에이', b: '비', c: '씨', d: '디', e: '이', f: '에프', g: '지', h: '에이치',
  i: '아이', j: '제이', k: '케이', l: '엘', m: '엠', n: '엔', o: '오', p: '피',
  q: '큐', r: '알', s: '에스', t: '티', u: '유', v: '브이', w: '더블유',
  x: '엑스', y: '와이', z: '제트', '&': '앤', '#': '샵',
  레미안: '래미안', 맨숀: '맨션', 샾: '샵', 쎈트: '센트', 씨티: '시티',
  케슬: '캐슬', 펠리스: '팰리스',
};
const READABLE = new RegExp(
  Object.keys(READINGS)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

const ROMAN_SIGNS = 'ⅰⅱⅲⅳⅴⅵⅶⅷⅸⅹⅺⅻ';
const ROMAN_WORDS = ['i', 'ii', 'iii', 'iv'];
/** A lone "i" is a numeral only at the end: "현대I-PARK" has none. */
const ROMAN_WORD = /(?<![a-z])(?:(?:iii?|iv)(?![a-z])|(?<=[가-힣] ?)i$)/g;

const SEPARATORS = /[\s()[\]<>,.·:~/'’`-]/g;

/**
 * Drops what people leave out or vary: case, spaces, punctuation, 아파트, and
 * the 단지 or 차 after a number. A number gets a space on each side, so that 5
 * is never found inside 15.
 */
export const normalize = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[ⅰ-ⅻ]/g, sign => ` ${ROMAN_SIGNS.indexOf(sign) + 1}`)
    // NFKC would turn typed consonants into letters that no keyboard sends.
    .replace(/[^ㄱ-ㅣ]+/g, run => run.normalize('NFKC'))
    // A keyboard joins the initials ㄹ and ㅅ into ㄽ.
    .replace(/[ㄱ-ㅎ]+/g, disassemble)
    .replace(ROMAN_WORD, word => ` ${ROMAN_WORDS.indexOf(word) + 1}`)
    .split(/(\d+)\s*(?:단지|차)?/)
    .map((part, index) =>
      index % 2
        ? ` ${part} `
        : part.replace(SEPARATORS, '').replace(/아파트|apt$/g, ''),
    )
    .join('');

/** The normal form and, if that differs, how it is read aloud. */
export function spellings(text: string): string[] {
  const written = normalize(text);
  const spoken = written.replace(READABLE, word => READINGS[word] ?? word);
  return spoken === written ? [written] : [written, spoken];
}
