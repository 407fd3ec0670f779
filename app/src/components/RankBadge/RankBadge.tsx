import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useStyles } from './styles';

interface RankBadgeProps {
  rank: number;
}

export function RankBadge({ rank }: RankBadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="onInk" maxFontSizeMultiplier={1.4}>
        {rank}
      </Text>
    </View>
  );
}
