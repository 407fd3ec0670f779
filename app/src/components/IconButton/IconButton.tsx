import type { ReactNode } from 'react';
import { Badge } from 'react-native-paper';
import type { ColorName } from '../../styles';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

const LARGEST_BADGE = 99;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader calls it; it should include any badge. */
  label: string;
  onPress(): void;
  ground?: 'none' | 'surface' | 'glass';
  color?: ColorName;
  size?: number;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  ground = 'none',
  color,
  size,
  badge = 0,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[ground], disabled && styles.disabled]}>
      <Icon name={icon} color={color} size={size} />
      {badge > 0 && (
        <Badge
          aria-hidden
          size={18}
          maxFontSizeMultiplier={1}
          style={styles.badge}>
          {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
        </Badge>
      )}
    </Touchable>
  );
}
