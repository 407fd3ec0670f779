import type { AlertPage } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resource } from '../../../hooks/useResource';
import { EmptyState } from '../../EmptyState';
import { FailedState } from '../../FailedState';
import { LoadingState } from '../../LoadingState';

interface NoAlertsProps {
  firstPage: Resource<AlertPage>;
}

export function NoAlerts({ firstPage }: NoAlertsProps): ReactNode {
  const { t } = useTranslation();
  const { data, failure, isLoading, refresh } = firstPage;
  if (isLoading) return <LoadingState />;
  if (!data)
    return <FailedState offline={failure === 'offline'} onRetry={refresh} />;
  return (
    <EmptyState
      icon="bell-outline"
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
    />
  );
}
