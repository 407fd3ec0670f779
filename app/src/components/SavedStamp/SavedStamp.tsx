import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../Banner';

interface SavedStampProps {
  savedAt: Date | string;
  onRetry(): void;
}

/** Goes above saved data that could not be refreshed. */
export function SavedStamp({ savedAt, onRetry }: SavedStampProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Banner
      icon="cloud-off-outline"
      tone="neutral"
      title={t('common.lastUpdated', { moment: format.moment(savedAt) })}
      actionIcon="refresh"
      onPress={onRetry}
    />
  );
}
