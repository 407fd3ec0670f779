import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

interface FailedStateProps {
  offline: boolean;
  onRetry(): void;
}

/** For when a request failed and nothing is saved to show instead. */
export function FailedState({ offline, onRetry }: FailedStateProps): ReactNode {
  const { t } = useTranslation();
  const cause = offline ? 'offline' : 'failed';
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'cloud-alert-outline'}
      tone={offline ? 'accent' : 'caution'}
      title={t(`common.${cause}.title`)}
      message={t(`common.${cause}.message`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
