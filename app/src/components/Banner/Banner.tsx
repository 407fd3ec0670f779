import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Tone, TONES, useToneGrounds } from '../../styles/tones';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  onPress?(): void;
  /** Hints at what a tap does. */
  actionIcon?: IconName;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  onPress,
  actionIcon = 'chevron-right',
}: BannerProps): ReactNode {
  const style = [styles.banner, useToneGrounds()[tone]];
  const content = (
    <>
      <Icon name={icon} color={TONES[tone].text} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="caption" color="muted">
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name={actionIcon} color="muted" />
    </Touchable>
  ) : (
    <View role="status" style={style}>
      {content}
    </View>
  );
}
