import type { Report } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { reportShareText } from '../../../utils/reportShareText';
import { IconButton } from '../../IconButton';
import { showToast } from '../../Toasts';

interface ShareButtonProps {
  report: Report;
}

export function ShareButton({ report }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const platform = usePlatform();
  const format = useFormat();
  const names = useRegionNames();

  const share = () =>
    platform
      .share(reportShareText(report, { t, format, names }))
      .catch(() => showToast(t('report.share.failed')));

  return (
    <IconButton
      icon="share-variant-outline"
      ground="glass"
      label={t('report.share.button')}
      onPress={share}
    />
  );
}
