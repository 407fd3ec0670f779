import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../styles/tones';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';
import { styles } from './styles';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} large />
      <View role="status" style={styles.words}>
        <Text variant="section" centered>
          {title}
        </Text>
        {message ? (
          <Text color="muted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
