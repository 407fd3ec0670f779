import type { ComplexQuery, SizeBand } from '@jipkkachi/core';
import { useEffect, useRef } from 'react';
import type { StackProps } from '../navigation/routes';
import { useComplex } from './useComplex';

interface ComplexPage extends ReturnType<typeof useComplex> {
  query: ComplexQuery;
  filterBy(filter: Pick<ComplexQuery, 'band' | 'size'>): void;
  focusOn(dealId: string): void;
}

/**
 * The deal and the filter live in the route, so a tapped push resets them. The
 * band is left out where the deal implies it: one page, one saved copy.
 */
export function useComplexPage({
  route,
  navigation,
}: StackProps<'Complex'>): ComplexPage {
  const { complexId, ...query } = route.params;
  const page = useComplex(complexId, query);

  const impliedBands = useRef(new Map<string, SizeBand>());
  const opening = query.dealId ?? complexId;
  useEffect(() => {
    if (page.data && !page.isSubstitute && !query.band) {
      impliedBands.current.set(opening, page.data.filter.band);
    }
  });

  return {
    ...page,
    query,
    filterBy({ band, size }) {
      const isImplied =
        size === undefined && band === impliedBands.current.get(opening);
      navigation.setParams({ band: isImplied ? undefined : band, size });
    },
    focusOn(dealId) {
      const band = query.size === undefined ? undefined : query.band;
      navigation.setParams({ dealId, band });
    },
  };
}
