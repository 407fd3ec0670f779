import type { ComplexFacts } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { Card } from '../../Card';
import { SectionTitle } from '../../SectionTitle';
import { Text } from '../../Text';
import { styles } from './styles';

interface ManagementProps {
  facts: ComplexFacts;
}

export function Management({ facts }: ManagementProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { heating, parkingPerUnit, feePerM2, feeMonth } = facts;
  const heatings: Record<string, string> = t('complex.management.heatings', {
    returnObjects: true,
  });

  const fact = (label: string, value: string | false | undefined) => (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong">{value || '—'}</Text>
    </View>
  );

  return (
    <>
      <SectionTitle
        title={t('complex.management.title')}
        note={
          feeMonth && feePerM2 !== null
            ? t('complex.management.feeMonth', {
                month: format.month(feeMonth),
              })
            : undefined
        }
      />
      <Card style={styles.facts}>
        {fact(
          t('complex.management.heating'),
          heating?.replace(/[가-힣]+/g, kind => heatings[kind] ?? kind),
        )}
        {fact(
          t('complex.management.parking'),
          parkingPerUnit !== null &&
            t('complex.management.spaces', { spaces: parkingPerUnit }),
        )}
        {fact(
          t('complex.management.fee'),
          feePerM2 !== null && t('complex.management.won', { count: feePerM2 }),
        )}
      </Card>
    </>
  );
}
