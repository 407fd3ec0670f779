import type { EvidencedDeal } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../Card';
import { SectionTitle } from '../../SectionTitle';
import { Text } from '../../Text';
import { RecordCard } from '../RecordCard';
import { styles } from './styles';

interface TopRecordsProps {
  records: EvidencedDeal[];
  /** Draws only this many cards for now. */
  limit?: number;
}

export function TopRecords({ records, limit }: TopRecordsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle
        title={t(
          `report.records.${records.length === 10 ? 'titleTen' : 'title'}`,
        )}
        note={records.length > 1 ? t('report.records.order') : undefined}
      />
      <View style={styles.cards}>
        {records.slice(0, limit).map((deal, index) => (
          <RecordCard key={deal.id} deal={deal} rank={index + 1} />
        ))}
        {records.length === 0 && (
          <Card>
            <Text color="muted">{t('report.records.none')}</Text>
          </Card>
        )}
      </View>
    </>
  );
}
