import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TabRoutes } from '@/lib/routes';
import { NearbyScreen } from '@/screens/dogs/NearbyScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { MapScreen } from '@/screens/places/MapScreen';
import { AlertsScreen } from '@/screens/reports/AlertsScreen';
import { StandingWork } from './StandingWork';

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 54;

const ICONS = {
  Nearby: 'paw',
  Map: 'map',
  Events: 'calendar',
  Alerts: 'megaphone',
  More: 'ellipsis-horizontal-circle',
} as const;

export function HomeTabs(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <>
      <StandingWork />
      <Tabs.Navigator
        screenOptions={({ route: { name } }) => ({
          headerShown: false,
          title: t(`common.tabs.${name}`),
          tabBarStyle: { height: BAR_HEIGHT + bottom },
          tabBarLabel: ({ focused, children }) => (
            <Text
              color={focused ? 'brand' : 'muted'}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {children}
            </Text>
          ),
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
              color={focused ? 'brand' : 'muted'}
              size={25}
            />
          ),
        })}
      >
        <Tabs.Screen name="Nearby" component={NearbyScreen} />
        <Tabs.Screen name="Map" component={MapScreen} />
        <Tabs.Screen name="Events" component={EventsScreen} />
        <Tabs.Screen name="Alerts" component={AlertsScreen} />
        <Tabs.Screen name="More" component={MoreScreen} />
      </Tabs.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});
