import { type EvidencedDeal, formatPrice, type Peak } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { joinFacts } from '../../i18n/format';
import { PeakChangeLabel } from '../PeakChangeLabel';
import { Text } from '../Text';
import { styles } from './styles';

interface PeakEvidenceProps {
  deal: EvidencedDeal;
}

/** The earlier peaks that a deal is measured against, and how far back. */
export function PeakEvidence({ deal }: PeakEvidenceProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { prevPeak, sameSizePeak, historySince } = deal;
  const depth = deal.isRecord ? 'highestSince' : 'comparedSince';

  const line = (label: string, peak: Peak, change?: ReactNode) => (
    <View>
      <Text variant="caption" color="muted">
        {label}{' '}
        <Text variant="captionStrong">{formatPrice(peak.priceManwon)}</Text>{' '}
        {change}
      </Text>
      <Text variant="small" color="muted">
        {joinFacts(format.date(peak.dealDate), format.flat(peak))}
      </Text>
    </View>
  );

  return (
    <View style={styles.evidence}>
      {historySince && (
        <Text variant="tag" color="muted">
          {t(`common.evidence.${depth}`, { month: format.month(historySince) })}
        </Text>
      )}
      {prevPeak && line(t('common.evidence.previousPeak'), prevPeak)}
      {sameSizePeak &&
        line(
          t('common.evidence.sameSizePeak'),
          sameSizePeak,
          <>
            · {t('common.evidence.thisDeal')}{' '}
            <PeakChangeLabel
              priceManwon={deal.priceManwon}
              peakManwon={sameSizePeak.priceManwon}
            />
          </>,
        )}
    </View>
  );
}
