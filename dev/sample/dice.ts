import {
  randomExponential,
  randomInt,
  randomLcg,
  randomNormal,
  randomPoisson,
} from 'd3-random';
import { createHash } from 'node:crypto';

export interface Dice {
  chance(probability: number): boolean;
  /** Both ends included. */
  between(least: number, most: number): number;
  pick<Item>(items: readonly Item[]): Item;
  around(mean: number, deviation: number): number;
  count(mean: number): number;
  wait(mean: number): number;
}

/** The same seed always throws the same. */
export function diceFor(seed: string): Dice {
  const source = randomLcg(
    createHash('md5').update(seed).digest().readUInt32LE(),
  );
  const [int, normal] = [
    randomInt.source(source),
    randomNormal.source(source)(),
  ];
  return {
    chance: probability => source() < probability,
    between: (least, most) => int(least, most + 1)(),
    pick: items => items[int(items.length)()]!,
    around: (mean, deviation) => mean + deviation * normal(),
    count: mean => randomPoisson.source(source)(mean)(),
    wait: mean => Math.floor(randomExponential.source(source)(1 / mean)()),
  };
}
