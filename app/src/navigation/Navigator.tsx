import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo, useState } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { usePushTaps } from '../hooks/usePushTaps';
import { DistrictReportScreen } from '../screens/DistrictReportScreen';
import { useTheme } from '../styles';
import { navigationTheme } from '../styles/libraryThemes';
import { lazyScreens, usePreloadedScreens } from './lazyScreens';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}

export function Navigator(): ReactNode {
  const theme = useTheme();
  const themed = useMemo(() => navigationTheme(theme), [theme]);
  const container = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  usePushTaps(container, ready);
  usePreloadedScreens();
  return (
    <NavigationContainer
      ref={container}
      onReady={() => setReady(true)}
      theme={themed}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group
          screenLayout={({ children }) => (
            <CrashBoundary back>{children}</CrashBoundary>
          )}>
          <Stack.Screen
            name="DistrictReport"
            component={DistrictReportScreen}
          />
          <Stack.Screen name="Districts" component={lazyScreens.Districts} />
          <Stack.Screen name="RegionDay" component={lazyScreens.RegionDay} />
          <Stack.Screen name="Complex" component={lazyScreens.Complex} />
          <Stack.Screen
            name="ComplexDeals"
            component={lazyScreens.ComplexDeals}
          />
          <Stack.Screen name="Inbox" component={lazyScreens.Inbox} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
