import { type EvidencedDeal, formatPrice } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { joinFacts } from '../../../i18n/format';
import { comparedPeak } from '../../../utils/comparedPeak';
import { DealTags } from '../../DealTags';
import { PeakChangeLabel } from '../../PeakChangeLabel';
import { PeakEvidence } from '../../PeakEvidence';
import { Text } from '../../Text';
import { useStyles } from './styles';

interface FocusDealProps {
  deal: EvidencedDeal | null;
  /** The one size that the page is narrowed to. */
  size: number | null;
  /** Why this deal is the one shown, if that is known. */
  reason: 'tapped' | 'latest' | undefined;
}

export function FocusDeal({ deal, size, reason }: FocusDealProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  if (!deal) return <Text color="muted">{t('complex.focus.none')}</Text>;

  const peak = comparedPeak(deal, size);
  const withdrawal = deal.unlisted ? 'unlisted' : 'cancelled';
  return (
    <View testID="focus-deal" style={styles.deal}>
      <View style={styles.line}>
        <Text variant="caption" color="muted" style={styles.words}>
          {joinFacts(
            reason && t(`complex.focus.${reason}`),
            t('complex.focus.signed', {
              date: format.shortDate(deal.dealDate),
            }),
          )}
        </Text>
        <DealTags deal={deal} />
      </View>
      <Text
        variant="display"
        color={deal.cancelled ? 'muted' : 'ink'}
        struck={deal.cancelled}>
        {formatPrice(deal.priceManwon)}
      </Text>
      <Text>{format.flat(deal)}</Text>
      {peak ? (
        <View style={styles.line}>
          <Text color="muted" style={styles.words}>
            {size === null
              ? t('complex.focus.againstPeak')
              : t('complex.focus.againstSizePeak', { size })}
          </Text>
          <PeakChangeLabel
            priceManwon={deal.priceManwon}
            peakManwon={peak.priceManwon}
            variant="strong"
            withAmount
          />
        </View>
      ) : (
        <Text color="muted">
          {t(`complex.focus.${deal.cancelled ? withdrawal : 'noPeak'}`)}
        </Text>
      )}
      {!deal.cancelled && (
        <View style={deal.prevPeak && styles.evidence}>
          <PeakEvidence deal={deal} />
        </View>
      )}
    </View>
  );
}
