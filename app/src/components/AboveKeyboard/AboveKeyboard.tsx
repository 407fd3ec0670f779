import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { styles } from './styles';

interface AboveKeyboardProps {
  children: ReactNode;
}

/** An edge-to-edge Android window is not resized. On iOS, lists inset themselves. */
export function AboveKeyboard({ children }: AboveKeyboardProps): ReactNode {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.area}>
      {children}
    </KeyboardAvoidingView>
  );
}
