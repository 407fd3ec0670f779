import type { ComplexDetail, ComplexQuery } from '@jipkkachi/core';
import { useState } from 'react';
import { useResource, type Resource } from './useResource';

interface ComplexPage extends Resource<ComplexDetail> {
  /** `data` is of this complex, but of another deal or filter than was asked. */
  isSubstitute: boolean;
}

export function useComplex(
  complexId: string,
  query: ComplexQuery,
): ComplexPage {
  const { isExact, ...page } = useResource({
    name: 'complex',
    arg: { complexId, ...query },
  });

  // A change of filter keeps the page on screen until the right one is here.
  const [shown, setShown] = useState(page);
  const isReplaceable = isExact || shown.data?.id !== complexId;
  if (isReplaceable && shown.data !== page.data) setShown(page);
  const { data, savedAt } = isReplaceable ? page : shown;

  const isOnAskedDeal =
    !query.band && Boolean(query.dealId) && data?.focus?.id === query.dealId;
  return {
    ...page,
    data,
    savedAt,
    isLoading: page.isLoading && !data,
    isSubstitute: Boolean(data) && !isExact && !isOnAskedDeal,
  };
}
