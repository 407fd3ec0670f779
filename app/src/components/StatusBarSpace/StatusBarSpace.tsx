import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function StatusBarSpace(): ReactNode {
  const size = { height: useSafeAreaInsets().top };
  return <View style={size} />;
}
