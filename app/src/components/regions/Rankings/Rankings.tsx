import type { RegionDay } from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDealPlace } from '../../../hooks/useDealPlace';
import { useOpenDeal } from '../../../hooks/useOpenDeal';
import { Card } from '../../Card';
import { ListRow } from '../../ListRow';
import { MoreRow } from '../../MoreRow';
import { RankBadge } from '../../RankBadge';
import { Text } from '../../Text';
import { UnderlineToggle } from '../../UnderlineToggle';
import { DayDealRow } from '../DayDealRow';
import { styles } from './styles';

export type Ranking = 'volume' | 'price';

const RANKINGS: Ranking[] = ['volume', 'price'];
const SHOWN_AT_FIRST = 3;

interface RankingsProps {
  day: RegionDay;
  ranking: Ranking;
  onChange(ranking: Ranking): void;
}

export function Rankings({ day, ranking, onChange }: RankingsProps): ReactNode {
  const { t } = useTranslation();
  const placeOf = useDealPlace(day.regionCode);
  const openDeal = useOpenDeal();
  const [isOpen, setOpen] = useState(false);

  const rows =
    ranking === 'volume'
      ? day.byVolume.map(({ dealCount, dearestDeal }, index) => (
          <ListRow
            key={dearestDeal.id}
            leading={<RankBadge rank={index + 1} />}
            title={dearestDeal.complexName}
            subtitle={placeOf(dearestDeal)}
            trailing={
              <Text variant="strong">
                {t('common.deals', { count: dealCount })}
              </Text>
            }
            onPress={() => openDeal(dearestDeal)}
          />
        ))
      : day.byPrice.map((deal, index) => (
          <DayDealRow
            key={deal.id}
            deal={deal}
            place={placeOf(deal)}
            rank={index + 1}
          />
        ));

  return (
    <Card style={styles.card}>
      <UnderlineToggle
        options={RANKINGS.map(value => ({
          value,
          label: t(`regions.rankings.${value}`),
        }))}
        value={ranking}
        onChange={onChange}
      />
      <View role="tabpanel" aria-label={t(`regions.rankings.${ranking}`)}>
        {rows
          .slice(0, isOpen ? rows.length : SHOWN_AT_FIRST)
          .map((row, index) => (
            <View key={row.key}>
              {index > 0 && <Divider bold />}
              {row}
            </View>
          ))}
      </View>
      {rows.length > SHOWN_AT_FIRST && (
        <>
          <Divider bold />
          <MoreRow
            label={t(`regions.rankings.${isOpen ? 'showFewer' : 'showAll'}`, {
              count: rows.length,
            })}
            icon={isOpen ? 'chevron-up' : 'chevron-down'}
            onPress={() => setOpen(!isOpen)}
          />
        </>
      )}
    </Card>
  );
}
