import type { Report } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { joinFacts } from '../../../i18n/format';
import { DealRow } from '../../DealRow';
import { RowCard } from '../../RowCard';
import { SectionTitle } from '../../SectionTitle';
import { Text } from '../../Text';
import { styles } from './styles';

interface CorrectionsProps {
  report: Report;
}

export function Corrections({ report }: CorrectionsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useRegionNames();
  const { corrections, correctionCount } = report;
  if (corrections.length === 0) return null;
  const rest = correctionCount - corrections.length;
  return (
    <>
      <SectionTitle
        title={t('report.corrections.title')}
        note={t('report.corrections.note')}
      />
      <RowCard>
        {corrections.map(deal => (
          <DealRow
            key={deal.id}
            deal={deal}
            subtitle={names.fullName(deal.regionCode)}
            footnote={joinFacts(
              format.flat(deal),
              t('report.records.contract', {
                date: format.shortDate(deal.dealDate),
              }),
            )}
          />
        ))}
        {rest > 0 && (
          <Text variant="caption" color="muted" centered style={styles.rest}>
            {t('report.corrections.more', { count: rest })}
          </Text>
        )}
      </RowCard>
    </>
  );
}
