import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, TONES, useToneGrounds } from '../../styles/tones';
import { Icon, type IconName } from '../Icon';
import { styles } from './styles';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export function IconDisc({
  icon,
  tone = 'neutral',
  large,
}: IconDiscProps): ReactNode {
  const grounds = useToneGrounds();
  return (
    <View style={[styles.disc, large && styles.large, grounds[tone]]}>
      <Icon name={icon} size={large ? 34 : 20} color={TONES[tone].text} />
    </View>
  );
}
