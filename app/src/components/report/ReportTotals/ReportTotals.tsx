import { NATIONWIDE, type Report } from '@jipkkachi/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { styles } from './styles';

interface ReportTotalsProps {
  report: Report;
}

export function ReportTotals({ report }: ReportTotalsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { regionCode, date, dealCount, recordCount } = report;
  const openDeals =
    regionCode === NATIONWIDE
      ? undefined
      : () => navigation.navigate('RegionDay', { regionCode, date });

  return (
    <View style={styles.totals}>
      <Card onPress={openDeals} style={styles.total}>
        <View style={styles.label}>
          <Text variant="caption" color="muted">
            {t('report.newDeals')}
          </Text>
          {openDeals && <Icon name="chevron-right" size={16} color="muted" />}
        </View>
        <Text variant="figure">{t('report.figure', { count: dealCount })}</Text>
      </Card>
      <Card style={styles.total}>
        <Text variant="caption" color="muted">
          {t('report.recordHighs')}
        </Text>
        <Text variant="figure" color={recordCount > 0 ? 'up' : 'ink'}>
          {t('report.figure', { count: recordCount })}
        </Text>
      </Card>
    </View>
  );
}
