import type { ReactNode } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { useTheme } from '../../styles';
import { styles } from './styles';

const PAPER_MODES = {
  primary: 'contained',
  danger: 'contained',
  secondary: 'contained-tonal',
  text: 'text',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof PAPER_MODES;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  disabled,
  busy,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperButton
      mode={PAPER_MODES[kind]}
      buttonColor={kind === 'danger' ? colors.up : undefined}
      disabled={disabled || busy}
      loading={busy}
      maxFontSizeMultiplier={1.5}
      onPress={() => onPress()}
      style={styles.button}
      contentStyle={styles.content}
      labelStyle={styles.label}>
      {label}
    </PaperButton>
  );
}
