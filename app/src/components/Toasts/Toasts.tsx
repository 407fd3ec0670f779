import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { space, TAB_BAR_HEIGHT } from '../../styles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface ToastAction {
  label: string;
  onPress(): void;
}

type BubbleProps = ToastConfigParams<{ action?: ToastAction }>;

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function Bubble({ text1, isVisible, hide, props: { action } }: BubbleProps) {
  const styles = useStyles();
  // The library only slides a toast away, where screen readers still find it.
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.bubble}>
      <Text variant="label" color="onInk" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}>
          <Text variant="label" color="onInk" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config = { bubble: (props: BubbleProps) => <Bubble {...props} /> };

export function Toasts(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="bubble"
      position="bottom"
      bottomOffset={bottom + TAB_BAR_HEIGHT + space.md}
    />
  );
}
