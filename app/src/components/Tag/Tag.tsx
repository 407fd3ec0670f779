import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, TONES, useToneGrounds } from '../../styles/tones';
import { Text } from '../Text';
import { styles } from './styles';

interface TagProps {
  label: string;
  tone?: Tone;
  large?: boolean;
}

export function Tag({ label, tone = 'neutral', large }: TagProps): ReactNode {
  const grounds = useToneGrounds();
  return (
    <View style={[styles.tag, large && styles.large, grounds[tone]]}>
      <Text variant={large ? 'captionStrong' : 'tag'} color={TONES[tone].text}>
        {label}
      </Text>
    </View>
  );
}
