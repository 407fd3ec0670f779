import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../styles';
import { useStyles } from './styles';

/** Gutters, the home bar, the keyboard and pull to refresh, for any list. */
export function useScrollProps(onRefresh?: () => unknown): ScrollViewProps {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return {
    contentContainerStyle: [
      styles.content,
      { paddingBottom: insets.bottom + space.xl },
    ],
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.muted}
        colors={[colors.ink]}
        progressBackgroundColor={colors.surface}
        progressViewOffset={insets.top}
      />
    ),
  };
}
