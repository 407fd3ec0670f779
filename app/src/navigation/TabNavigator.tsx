import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/CrashBoundary';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { ReportScreen } from '../screens/ReportScreen';
import { space, TAB_BAR_HEIGHT } from '../styles';
import { lazyScreens } from './lazyScreens';
import type { TabParams } from './routes';

const Tabs = createBottomTabNavigator<TabParams>();

const ICONS: Record<keyof TabParams, [idle: IconName, focused: IconName]> = {
  Report: ['weather-sunset-up', 'weather-sunset-up'],
  Regions: ['map-outline', 'map'],
  Favorites: ['heart-outline', 'heart'],
  Settings: ['cog-outline', 'cog'],
};

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={({ route }) => ({
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: space.xs,
          borderTopWidth: 0,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={ICONS[route.name][focused ? 1 : 0]}
            size={24}
            color={focused ? 'ink' : 'muted'}
          />
        ),
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant={focused ? 'tag' : 'small'}
            color={focused ? 'ink' : 'muted'}
            maxFontSizeMultiplier={1.2}>
            {children}
          </Text>
        ),
      })}>
      <Tabs.Screen name="Report" component={ReportScreen} />
      <Tabs.Screen name="Regions" component={lazyScreens.Regions} />
      <Tabs.Screen name="Favorites" component={lazyScreens.Favorites} />
      <Tabs.Screen name="Settings" component={lazyScreens.Settings} />
    </Tabs.Navigator>
  );
}
