import { regionNames } from '@jipkkachi/core';
import type { Address } from './addresses.ts';
import {
  isLikeName,
  isSameName,
  numbersConflict,
  reduceName,
  shareNumber,
  type Name,
} from './names.ts';

interface Described {
  name: string;
  address: Address;
  yearBuilt: number | null;
}

export interface FeedComplex extends Described {
  id: string;
}

/** Two files may each list one code, in their own words. */
export interface Listing extends Described {
  code: string;
  rental: boolean;
}

interface Match {
  complexId: string;
  code: string;
  /** False if it is one of several readings, none of which is used. */
  certain: boolean;
}

interface Candidate extends Omit<Match, 'certain'> {
  foundBy: AddressPart;
  rental: boolean;
  sameName: boolean;
  likeName: boolean;
  sharesNumber: boolean;
}

/** In order of trust. Sharing only a dong takes the same name as well. */
const ADDRESS_PARTS = ['lots', 'roads', 'dongs'] as const;
type AddressPart = (typeof ADDRESS_PARTS)[number];

/** Final approval, which K-apt dates by, can come years after people move in. */
const LATE_APPROVAL_YEARS = 10;

const regionName = regionNames('ko').name;

function groupBy<Item>(
  items: Item[],
  keysOf: (item: Item) => string[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const group = groups.get(key) ?? [];
      group.push(item);
      groups.set(key, group);
    }
  }
  return groups;
}

const addressKeys = ({ address }: Described, part: AddressPart): string[] =>
  address.districts.flatMap(district =>
    address[part].map(text => `${part} ${district} ${text}`),
  );

const reducedNames = new WeakMap<Described, Name>();

function nameOf(described: Described): Name {
  let name = reducedNames.get(described);
  if (!name) {
    const { dongs, districts } = described.address;
    const places = [...dongs, ...districts.map(regionName)].flatMap(place =>
      place.split(' '),
    );
    name = reduceName(described.name, [...new Set(places)]);
    reducedNames.set(described, name);
  }
  return name;
}

/** Null if something about the two says that they are not one complex. */
function compare(
  complex: FeedComplex,
  listing: Listing,
  foundBy: AddressPart,
): Candidate | null {
  const yearsApart =
    complex.yearBuilt && listing.yearBuilt
      ? Math.abs(complex.yearBuilt - listing.yearBuilt)
      : null;
  const sameYear = yearsApart !== null && yearsApart <= 1;
  if (foundBy === 'dongs' && !sameYear) return null;

  const [ours, theirs] = [nameOf(complex), nameOf(listing)];
  const sameName = isSameName(ours, theirs);
  const likeName = sameName || isLikeName(ours, theirs);

  // A rental block often shares its address with the flats that are sold.
  if ((foundBy === 'dongs' || listing.rental) && !sameName) return null;
  // A rebuilt complex stands on the lot of the one that it replaced.
  if (!sameYear && !(likeName && (yearsApart ?? 0) <= LATE_APPROVAL_YEARS)) {
    return null;
  }
  if (numbersConflict(ours, theirs)) return null;
  const { code, rental } = listing;
  return {
    complexId: complex.id,
    code,
    foundBy,
    rental,
    sameName,
    likeName,
    sharesNumber: shareNumber(ours, theirs),
  };
}

const isOneListing = (candidates: Candidate[]): boolean =>
  new Set(candidates.map(({ code }) => code)).size === 1;

/** By the first part of the address that finds any; the name breaks a tie. */
function candidatesFor(
  complex: FeedComplex,
  listingsAt: Map<string, Listing[]>,
): Candidate[] {
  for (const part of ADDRESS_PARTS) {
    const found = addressKeys(complex, part)
      .flatMap(key => listingsAt.get(key) ?? [])
      .flatMap(listing => compare(complex, listing, part) ?? []);
    if (found.length === 0) continue;
    const forSale = found.filter(({ rental }) => !rental);
    const narrowed = [
      forSale.filter(({ sameName }) => sameName),
      forSale.filter(({ likeName }) => likeName),
    ];
    return narrowed.find(isOneListing) ?? found;
  }
  return [];
}

/**
 * 현대1,2차 may serve both 현대1차 and 현대2차. 현대우성 serves neither 현대 nor
 * 우성, since it would give one of them the other's builder.
 */
function holdsAgainst(claim: Candidate, claims: Candidate[]): boolean {
  const rivals = claims.filter(rival => rival.complexId !== claim.complexId);
  if (claim.foundBy === 'dongs') return rivals.length === 0;
  if (claim.sameName || (claim.likeName && claim.sharesNumber)) return true;
  return rivals.every(
    rival => rival.foundBy === 'dongs' || (claim.likeName && !rival.likeName),
  );
}

export function matchComplexes(
  complexes: FeedComplex[],
  listings: Listing[],
): Match[] {
  const listingsAt = groupBy(listings, listing =>
    ADDRESS_PARTS.flatMap(part => addressKeys(listing, part)),
  );
  const found = complexes.map(complex => candidatesFor(complex, listingsAt));
  const claimsOn = groupBy(found.filter(isOneListing).flat(), ({ code }) => [
    code,
  ]);
  return found.flatMap(candidates => {
    const certain =
      isOneListing(candidates) &&
      candidates.some(claim =>
        holdsAgainst(claim, claimsOn.get(claim.code) ?? []),
      );
    const byCode = new Map(
      candidates.map(({ complexId, code }) => [
        code,
        { complexId, code, certain },
      ]),
    );
    return [...byCode.values()];
  });
}
