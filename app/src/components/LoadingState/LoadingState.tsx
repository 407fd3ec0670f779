import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../Card';
import { Shimmer } from '../Shimmer';
import { styles } from './styles';

interface LoadingStateProps {
  cards?: number;
}

export function LoadingState({ cards = 3 }: LoadingStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.stack}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <Shimmer width={140} height={18} />
          <Shimmer width={230} />
          <Shimmer width={100} height={22} />
        </Card>
      ))}
    </View>
  );
}
