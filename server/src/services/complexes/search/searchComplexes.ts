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
const RANK = { whole: 0, start: 1, inside: 2, words: 3, none: Infinity };
/** Added where the match guesses at keys that are not typed yet. */
const GUESS = 4;

/** Prepares, once for each 동, the ranking of the names in it. */
type Matcher = (neighborhood: Neighborhood) => (name: string) => number;

function rankOf(pattern: RegExp, name: string): number {
  const match = pattern.exec(name);
  if (!match) return RANK.none;
  const [found, guessed] = match;
  // Nothing but places was typed.
  if (!found) return RANK.words;
  const partial = match.index === 0 ? RANK.start : RANK.inside;
  return (found === name ? RANK.whole : partial) + (guessed ? GUESS : 0);
}

function best<Item>(items: Item[], rank: (item: Item) => number): number {
  let lowest = RANK.none;
  for (const item of items) lowest = Math.min(lowest, rank(item));
  return lowest;
}

/** One stretch of the name, with any places before or after it. */
function phraseMatcher(spelling: string, penalty: number): Matcher {
  const patterns = new Map<string, RegExp>();
  const patternOf = (rest: string): RegExp => {
    const pattern = patterns.get(rest) ?? new RegExp(typedPattern(rest));
    patterns.set(rest, pattern);
    return pattern;
  };
  return ({ placeNames }) => {
    const rests = [...withoutPlaces(spelling, placeNames)].map(patternOf);
    return name => best(rests, rest => rankOf(rest, name)) + penalty;
  };
}

/** Every word is in the name or begins a place, in any order. */
function wordMatcher(typed: string): Matcher {
  const words = [...new Set(typed.split(/\s+/))]
    .map(word => typedSpellings(word).map(typedPattern).join('|'))
    .filter(Boolean)
    .map(source => ({
      inName: new RegExp(source),
      asPlace: new RegExp(`^(?:${source})`),
    }));
  return ({ placeNames }) => {
    const isPlace: boolean[] = [];
    return name =>
      words.length > 0 &&
      words.every(
        ({ inName, asPlace }, index) =>
          (isPlace[index] ??= placeNames.some(place => asPlace.test(place))) ||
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
  return ({ dongName }) =>
    name => {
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
  const found: { complex: Complex; rank: number; length: number }[] = [];
  for (const neighborhood of index) {
    const rankers = matchers.map(matcher => matcher(neighborhood));
    const rankName = (name: string): number =>
      best(rankers, ranker => ranker(name));
    for (const { complex, names } of neighborhood.entries) {
      const rank = best(names, rankName);
      if (rank === RANK.none) continue;
      found.push({ complex, rank, length: best(names, name => name.length) });
    }
  }
  return found
    .sort((a, b) => a.rank - b.rank || a.length - b.length)
    .map(({ complex }) => complex);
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
