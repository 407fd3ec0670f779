import type { ReactNode } from 'react';
import type { Resource } from '../../hooks/useResource';
import { FailedState } from '../FailedState';
import { LoadingState } from '../LoadingState';
import { SavedStamp } from '../SavedStamp';

interface ResourceStatusProps {
  resource: Resource<unknown>;
}

/** Goes above a resource's content, and stands in for it while there is none. */
export function ResourceStatus({ resource }: ResourceStatusProps): ReactNode {
  const { isLoading, failure, savedAt, refresh } = resource;
  if (isLoading) return <LoadingState />;
  if (!failure) return null;
  return savedAt ? (
    <SavedStamp savedAt={savedAt} onRetry={refresh} />
  ) : (
    <FailedState offline={failure === 'offline'} onRetry={refresh} />
  );
}
