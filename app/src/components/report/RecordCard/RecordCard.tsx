import { type EvidencedDeal, formatPrice } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenDeal } from '../../../hooks/useOpenDeal';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { joinFacts } from '../../../i18n/format';
import { Card } from '../../Card';
import { DealTags } from '../../DealTags';
import { ListRow } from '../../ListRow';
import { PeakChangeLabel } from '../../PeakChangeLabel';
import { PeakEvidence } from '../../PeakEvidence';
import { RankBadge } from '../../RankBadge';
import { Text } from '../../Text';
import { styles } from './styles';

const NO_BREAK_SPACE = '\u00a0';

interface RecordCardProps {
  deal: EvidencedDeal;
  rank: number;
}

export function RecordCard({ deal, rank }: RecordCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useRegionNames();
  const openDeal = useOpenDeal();
  const contract = t('report.records.contract', {
    date: format.shortDate(deal.dealDate),
  }).replace(/ /g, NO_BREAK_SPACE);
  return (
    <Card onPress={() => openDeal(deal)} style={styles.card}>
      <ListRow
        leading={<RankBadge rank={rank} />}
        title={deal.complexName}
        tags={
          <DealTags deal={{ direct: deal.direct, liveRows: deal.liveRows }} />
        }
        subtitle={joinFacts(names.fullName(deal.regionCode), deal.dongName)}
      />
      <View style={styles.price}>
        <Text variant="figure">{formatPrice(deal.priceManwon)}</Text>
        <PeakChangeLabel
          priceManwon={deal.priceManwon}
          peakManwon={deal.prevPeakManwon}
          withAmount
          pill
        />
      </View>
      <Text variant="caption">{joinFacts(format.flat(deal), contract)}</Text>
      <Divider bold style={styles.divider} />
      <PeakEvidence deal={deal} />
    </Card>
  );
}
