import {
  MIN_SEARCH_LENGTH,
  type Complex,
  type SearchResult,
} from '@jipkkachi/core';
import { withoutPlaces } from './places.ts';
import type { Neighborhood } from './searchIndex.ts';
import {
  typedPattern,
  typedSpellings,
  withoutUnfinishedSuffix,
} from './typedText.ts';

const MAX_RESULTS = 50;

/** How well a name matches; lower is better. */
const RANK = { whole: 0, start: 1, inside: 2, words: 3, none: 99 };
/** Added where the match guesses at keys that are not typed yet. */
const GUESS = 4;

/** Prepares, once for each 동, the ranking of the names in it. */
type Matcher = (neighborhood: Neighborhood) => (name: string) => number;

/** What was typed, less some of the places in it. */
interface Rest {
  text: string;
  pattern: RegExp;
}

function rankOf({ text, pattern }: Rest, name: string): number {
  if (!text) return RANK.words;
  const match = text.length <= name.length && pattern.exec(name);
  if (!match) return RANK.none;
  const [found, guessed] = match;
  const partial = match.index === 0 ? RANK.start : RANK.inside;
  return (found === name ? RANK.whole : partial) + (guessed ? GUESS : 0);
}

/** One stretch of the name, with any places before or after it. */
function phraseMatcher(spelling: string, penalty: number): Matcher {
  const restsByPlaces = new Map<string, Rest[]>();
  return ({ placeNames }) => {
    const places = placeNames.filter(place => spelling.includes(place));
    const key = places.join();
    const rests =
      restsByPlaces.get(key) ??
      withoutPlaces(spelling, places).map(text => ({
        text,
        pattern: new RegExp(typedPattern(text)),
      }));
    restsByPlaces.set(key, rests);
    return name => {
      let rank = RANK.none;
      for (const rest of rests) rank = Math.min(rank, rankOf(rest, name));
      return rank + penalty;
    };
  };
}

/** Every word is in the name or begins a place, in any order. */
function wordMatcher(typed: string): Matcher {
  const words = [...new Set(typed.split(/\s+/))]
    .map(word => typedSpellings(word).map(typedPattern).join('|'))
    .filter(Boolean)
    .map(source => ({
      inName: new RegExp(source),
      asPlace: new RegExp(`^(?:${source})`, 'm'),
    }));
  return ({ placeNames }) => {
    const places = placeNames.join('\n');
    const isPlace: boolean[] = [];
    return name =>
      words.length > 0 &&
      words.every(
        ({ inName, asPlace }, index) =>
          (isPlace[index] ??= asPlace.test(places)) ||
          // A single word in a name is a phrase, and is ranked as one.
          (words.length > 1 && inName.test(name)),
      )
        ? RANK.words
        : RANK.none;
  };
}

/** A nickname such as 마래푸: its letters come in order in 동 and name. */
function nicknameMatcher(spelling: string): Matcher {
  const letters = spelling.match(/ \d+ ?|./g) ?? [];
  const lastLetter = letters.at(-1) ?? '';
  return ({ dongName }) =>
    name => {
      if (!name.includes(lastLetter)) return RANK.none;
      const text = dongName + name;
      let from = 0;
      for (const letter of letters) {
        const at = text.indexOf(letter, from);
        if (at < 0) return RANK.none;
        from = at + letter.length;
      }
      return name[0] === spelling[0] ? RANK.start : RANK.inside;
    };
}

/** Best rank first, then the shortest name, then by address. */
function findAll(index: Neighborhood[], matchers: Matcher[]): Complex[] {
  // Piles instead of a sort: two letters can match a third of the country.
  const byRankAndLength: Complex[][][] = [];
  for (const neighborhood of index) {
    const rankers = matchers.map(matcher => matcher(neighborhood));
    for (const { complex, names } of neighborhood.entries) {
      let rank = RANK.none;
      for (const name of names) {
        for (const ranker of rankers) rank = Math.min(rank, ranker(name));
      }
      if (rank === RANK.none) continue;
      ((byRankAndLength[rank] ??= [])[names[0]!.length] ??= []).push(complex);
    }
  }
  return byRankAndLength.flat(2);
}

export function searchComplexes(
  index: Neighborhood[],
  query: string,
): SearchResult {
  const typed = query.normalize('NFC');
  const spellings = typedSpellings(typed);
  const stem = withoutUnfinishedSuffix(typed);
  const stemSpellings =
    stem !== typed && stem.length >= MIN_SEARCH_LENGTH
      ? typedSpellings(stem)
      : [];
  const matches = findAll(index, [
    ...spellings.map(spelling => phraseMatcher(spelling, 0)),
    ...stemSpellings.map(spelling => phraseMatcher(spelling, GUESS)),
    wordMatcher(typed),
  ]);
  const complexes = matches.length
    ? matches
    : findAll(index, spellings.map(nicknameMatcher));
  return {
    complexes: complexes.slice(0, MAX_RESULTS),
    hasMore: complexes.length > MAX_RESULTS,
  };
}
