import {
  canBeChoseong,
  combineCharacter,
  disassemble,
  removeLastCharacter,
} from 'es-hangul';
import { spellings } from './spelling.ts';

const SYLLABLES_PER_INITIAL = 588;
/** The first keystrokes of 아파트, or of 단지 or 차 after a number. */
const UNFINISHED_SUFFIX =
  /(?:ㅇ|ㅇㅏ|ㅇㅏㅍ|ㅇㅏㅍㅏㅌ?|(?<=\d ?)(?:ㅊ|ㄷ|ㄷㅏ|ㄷㅏㄴㅈ?))$/;

const isSyllable = (letter: string): boolean => /^[가-힣]$/.test(letter);

function withoutLastKey(text: string): string {
  const last = text.slice(-1);
  return (
    text.slice(0, -1) + (isSyllable(last) ? removeLastCharacter(last) : '')
  );
}

/** "은마아파" is on its way to "은마아파트", so it stands for "은마". */
export function withoutUnfinishedSuffix(typed: string): string {
  const keys = UNFINISHED_SUFFIX.exec(disassemble(typed))?.[0] ?? '';
  return [...keys].reduce(withoutLastKey, typed);
}

/** A number at the very end is left open, since more digits may follow. */
export const typedSpellings = (typed: string): string[] =>
  spellings(typed)
    .map(spelling => (/\d$/.test(typed) ? spelling.trimEnd() : spelling))
    .filter(Boolean);

/** A character class of the syllables whose keystrokes begin with `keys`. */
function syllablesFrom(keys: string): string {
  const first = combineCharacter(keys.charAt(0), 'ㅏ').charCodeAt(0);
  const syllables = Array.from({ length: SYLLABLES_PER_INITIAL }, (_, index) =>
    String.fromCharCode(first + index),
  ).filter(syllable => disassemble(syllable).startsWith(keys));
  return `[${syllables[0]}-${syllables.at(-1)}]`;
}

/** Holds at most one short entry per Hangul syllable. */
const knownClasses = new Map<string, string>();

function classOf(keys: string): string {
  const known = knownClasses.get(keys) ?? syllablesFrom(keys);
  knownClasses.set(keys, known);
  return known;
}

const letterPattern = (letter: string): string =>
  canBeChoseong(letter)
    ? classOf(letter)
    : letter.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');

/** On the way to "헬리오" a keyboard shows "헬ㄹ", "헬리" and "헬링". */
function lastLetterPattern(letter: string): string {
  if (/\d/.test(letter)) return `${letter}(?: |(\\d))`;
  if (!isSyllable(letter)) return letterPattern(letter);
  const keys = disassemble(letter);
  const lastKey = keys.slice(-1);
  const carriedOver = canBeChoseong(lastKey)
    ? `|${withoutLastKey(letter)}${classOf(lastKey)}`
    : '';
  return `(?:${letter}|(${classOf(keys)}${carriedOver}))`;
}

/**
 * The source of a pattern in which a consonant stands for any syllable that
 * starts with it. Its one group matches if the last letter was unfinished.
 */
export const typedPattern = (spelling: string): string =>
  [...spelling]
    .map((letter, index, { length }) =>
      index === length - 1 ? lastLetterPattern(letter) : letterPattern(letter),
    )
    .join('');
